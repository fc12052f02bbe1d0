import { act, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildBike,
  buildChain,
  buildFlag,
  buildReminder,
  buildSharedBike,
  getDaysAgo,
  SAM,
} from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { enterText, pressControl, renderApp } from '@test/renderApp';

const dueChain = buildChain({ distanceSinceApplyM: 275_000 });
const readyChain = buildChain({ id: 'chain-b', label: 'Chain B', state: 'shelf' });
const wornOutChain = buildChain({
  latestWear: { wearPercent: 0.5, at: getDaysAgo(1), totalDistanceM: 0 },
});

function getCard() {
  return screen.getByTestId('bike-card');
}

async function logWax() {
  await pressControl(/^Log wax/);
  await pressControl('Save wax');
}

test('a due chain shows its status, counter and remaining distance', async () => {
  await renderApp({ bikes: [buildBike({ chains: [dueChain] })] });

  expect(getCard()).toHaveTextContent(/Wax due.*Chain A · Hot wax.*275 \/ 300 km.*25 km left/);
});

test('a chain on track shows its expected due date', async () => {
  const chains = [buildChain({ distanceSinceApplyM: 170_000, rateMPerDay: 10_000 })];
  await renderApp({ bikes: [buildBike({ chains })] });

  expect(screen.getByText('130 km left · due around 18 Jan')).toBeOnTheScreen();
});

test('a shared bike shows its owner, and nicknames beside the real names', async () => {
  const nicknames = [
    { targetType: 'bike', targetId: 'bike-1', text: 'Red one' },
    { targetType: 'user', targetId: SAM.id, text: 'Neighbour' },
  ];
  await renderApp({ bikes: [buildSharedBike()], account: buildAccount({ nicknames }) });

  expect(screen.getByText('Red one (Road Bike)')).toBeOnTheScreen();
  expect(screen.getByText('Neighbour (Sam Okafor)')).toBeOnTheScreen();
});

test('an open flag shows a tag', async () => {
  await renderApp({ bikes: [buildBike({ flags: [buildFlag()] })] });

  expect(getCard()).toHaveTextContent(/1 open flag/);
});

test('a due reminder shows a tag', async () => {
  const reminders = [buildReminder({ distanceSinceDoneM: 500_000 })];
  await renderApp({ bikes: [buildBike({ reminders })] });

  expect(getCard()).toHaveTextContent(/Brake pads due/);
});

test('a worn-out chain shows a tag', async () => {
  await renderApp({ bikes: [buildBike({ chains: [wornOutChain] })] });

  expect(getCard()).toHaveTextContent(/Replace chain/);
});

test('two taps log a wax', async () => {
  await renderApp({ bikes: [buildBike({ chains: [dueChain] })] });

  await logWax();

  expect(screen.getByText('0 / 300 km')).toBeOnTheScreen();
});

test('a wax logged offline marks the card as pending', async () => {
  const { services } = await renderApp({ bikes: [buildBike({ chains: [dueChain] })] });
  act(() => services.network.setConnected(false));

  await logWax();

  expect(getCard()).toHaveTextContent(/Pending/);
});

test('a wax that the server refuses is reported on the card', async () => {
  const { server } = await renderApp({ bikes: [buildBike({ chains: [dueChain] })] });
  server.handlers['POST /v1/bikes/{bikeId}/events'] = () =>
    createErrorResponse(422, 'chain_retired');

  await logWax();

  expect(getCard()).toHaveTextContent(/275 \/ 300 km.*1 change not saved/);
});

test('a due chain is swapped for the Ready one in one tap', async () => {
  await renderApp({ bikes: [buildBike({ chains: [dueChain, readyChain] })] });

  await pressControl(/^Fit Chain B/);

  expect(screen.getByText('Chain B · Hot wax')).toBeOnTheScreen();
});

test('a worn-out chain offers a swap to the Ready one', async () => {
  await renderApp({ bikes: [buildBike({ chains: [wornOutChain, readyChain] })] });

  expect(screen.getByRole('button', { name: /^Fit Chain B/ })).toBeOnTheScreen();
});

test('a chain on track offers no swap', async () => {
  await renderApp({ bikes: [buildBike({ chains: [buildChain(), readyChain] })] });

  expect(screen.queryByText('Fit Chain B')).toBeNull();
});

test('a bike with no chain fitted offers to fit one', async () => {
  await renderApp({ bikes: [buildBike({ chains: [readyChain] })] });
  expect(screen.getByText('No chain fitted')).toBeOnTheScreen();

  await pressControl(/^Fit a chain/);
  await pressControl('Fit chain');

  expect(screen.getByText('Chain B · Hot wax')).toBeOnTheScreen();
});

test('a bike whose only chain is retired opens Add chain from its card', async () => {
  await renderApp({ bikes: [buildBike({ chains: [buildChain({ state: 'retired' })] })] });

  await pressControl(/^Add a chain/);

  expect(screen.getByRole('checkbox', { name: 'Fit it now' })).toBeChecked();
});

test('distance is added to an unlinked bike from its card', async () => {
  await renderApp({ bikes: [buildBike()] });

  await pressControl(/^Add distance/);
  await enterText('Distance', '40');
  await pressControl('Save distance');

  expect(screen.getByText('40 / 300 km')).toBeOnTheScreen();
});

test('a linked bike offers no typed distance', async () => {
  await renderApp({ bikes: [buildBike({ stravaLinkStatus: 'ok' })] });

  expect(screen.queryByRole('button', { name: /^Add distance/ })).toBeNull();
});

test('a helper is told when the owner’s Strava link has stopped', async () => {
  await renderApp({ bikes: [buildSharedBike({ stravaLinkStatus: 'reconnect_required' })] });

  expect(getCard()).toHaveTextContent(/Distance has stopped updating until the owner reconnects/);
});
