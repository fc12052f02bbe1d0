import { screen } from '@testing-library/react-native';

import { buildBike } from '@test/factories';
import { enterText, pickDate, pressControl, renderApp } from '@test/renderApp';

async function openDistanceSheet() {
  const app = await renderApp({ bikes: [buildBike()] });
  await pressControl(/^Road Bike/);
  await pressControl('Add distance');
  return app;
}

test('a decimal comma is stored as metres', async () => {
  const { listSentEvents } = await openDistanceSheet();

  await enterText('Distance', '12,5');
  await pressControl('Save distance');

  expect(listSentEvents()).toMatchObject([{ kind: 'ride', distanceM: 12_500 }]);
});

test('saving closes the sheet', async () => {
  await openDistanceSheet();

  await enterText('Distance', '40');
  await pressControl('Save distance');

  expect(screen.queryByText('Save distance')).toBeNull();
});

test('a distance over the limit shows the limit and stores nothing', async () => {
  const { listSentEvents } = await openDistanceSheet();

  await enterText('Distance', '1001');
  await pressControl('Save distance');

  expect(screen.getByText('Enter a distance up to 1,000 km')).toBeOnTheScreen();
  expect(listSentEvents()).toEqual([]);
});

test('a distance on an earlier day is dated 12:00', async () => {
  const { listSentEvents } = await openDistanceSheet();
  await enterText('Distance', '40');

  await pickDate('When', new Date(2027, 0, 5));
  await pressControl('Save distance');

  expect(listSentEvents()).toMatchObject([{ at: new Date(2027, 0, 5, 12).toISOString() }]);
});

test('cancelling asks before typed text is discarded', async () => {
  await openDistanceSheet();
  await enterText('Distance', '40');

  await pressControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
