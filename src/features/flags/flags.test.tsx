import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFlag, buildSharedBike } from '@test/factories';
import { advanceTime, enterText, pressControl, renderApp } from '@test/renderApp';

async function openBike(flags = []) {
  const { server, services } = await renderApp({ bikes: [buildSharedBike({ flags })] });
  await pressControl(/^Road Bike/);
  const listSentTexts = () =>
    server.listRequests('POST /v1/bikes/{bikeId}/flags').map(({ body }) => body.text);
  return { services, listSentTexts };
}

async function raiseFlag(text) {
  await pressControl('Flag a problem');
  await enterText('What’s wrong?', text);
  await pressControl('Raise flag');
}

test('a raised flag shows on the bike with its author', async () => {
  const { listSentTexts } = await openBike();

  await raiseFlag(' Front tire loses air\n');

  expect(listSentTexts()).toEqual(['Front tire loses air']);
  expect(screen.getByText('Alex Rivera · Today')).toBeOnTheScreen();
});

test('the limit counts an emoji as one character', async () => {
  const { listSentTexts } = await openBike();

  await raiseFlag('🚲'.repeat(280));

  expect(listSentTexts()).toEqual(['🚲'.repeat(280)]);
});

test.each([
  ['blank text', '  ', 'Say what’s wrong'],
  ['text of 281 characters', 'x'.repeat(281), 'Use 280 characters or fewer'],
])('%s is refused', async (_title, text, expectedMessage) => {
  const { listSentTexts } = await openBike();

  await raiseFlag(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listSentTexts()).toEqual([]);
});

test('a flag raised offline is marked as pending', async () => {
  const { services } = await openBike();
  act(() => services.network.setConnected(false));

  await raiseFlag('Front tire loses air');

  expect(screen.getByText('Front tire loses air')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('Resolve closes the flag', async () => {
  await openBike([buildFlag()]);

  await pressControl('Resolve: Rear brake rubs');

  expect(screen.queryByText('Rear brake rubs')).toBeNull();
});

test('a double tap on Resolve does not resolve the next flag', async () => {
  await openBike(['Brake', 'Tire'].map((text) => buildFlag({ id: text, text })));

  fireEvent.press(screen.getByRole('button', { name: 'Resolve: Brake' }));
  await advanceTime(150);
  await pressControl('Resolve: Tire');

  expect(screen.getByText('Tire')).toBeOnTheScreen();
});

test('Undo reopens a resolved flag', async () => {
  await openBike();
  await raiseFlag('Rear brake rubs');
  await pressControl('Resolve: Rear brake rubs');

  await pressControl('Undo');

  expect(screen.getByText('Rear brake rubs')).toBeOnTheScreen();
});

test('flags after the second are shown on request', async () => {
  await openBike(['Brake', 'Tire', 'Bell'].map((text) => buildFlag({ id: text, text })));
  expect(screen.queryByText('Bell')).toBeNull();

  await pressControl('Show 1 more flag');

  expect(screen.getByText('Bell')).toBeOnTheScreen();
});
