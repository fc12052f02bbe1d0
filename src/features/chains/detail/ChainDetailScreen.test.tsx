import { screen } from '@testing-library/react-native';

import { buildBike, buildChain, buildSharedBike, getDaysAgo } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { advanceTime, enterText, pressControl, setConnected } from '@test/renderApp';
import { renderChainsTab } from '@test/renderChainsTab';

const BIKE_RIDES = 'GET /v1/bikes/{bikeId}/rides';
const CHAIN_RIDES = 'GET /v1/bikes/{bikeId}/chains/{chainId}/rides';
const ride = { startAt: getDaysAgo(1), distanceM: 30_000 };

function serveRides(server, handler) {
  server.handlers[BIKE_RIDES] = handler;
  server.handlers[CHAIN_RIDES] = handler;
}

async function openDetail(
  chainFields = {},
  ridesHandler = () => ({ rides: [ride], initialDistanceM: 0 }),
) {
  const app = await renderChainsTab(buildBike({ chains: [buildChain(chainFields)] }));
  serveRides(app.server, ridesHandler);
  await pressControl(/^Chain A/);
  return app;
}

test('a measurement at the limit shows "Replace chain"', async () => {
  await openDetail();
  await pressControl('Measure');

  await enterText('Wear', '0,5');
  await pressControl('Save measurement');

  expect(screen.getByText('Replace chain')).toBeOnTheScreen();
});

test('the chain’s own limit is one of the gauge readings', async () => {
  await openDetail({ wearLimitPercent: 0.8 });

  await pressControl('Measure');

  expect(screen.getByRole('radio', { name: '0.8%' })).toBeOnTheScreen();
});

test('a new link resets the split count', async () => {
  await openDetail({ quickLinkSplits: 5 });

  await pressControl('New link');
  await pressControl('Save new link');

  expect(screen.getByText('Not split yet')).toBeOnTheScreen();
});

test('the rides and the starting value add up to the counter', async () => {
  await openDetail({ distanceSinceApplyM: 150_500 }, () => ({
    rides: [ride],
    initialDistanceM: 120_500,
  }));

  expect(screen.getByLabelText('Yesterday · 12:00: 30 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Starting value: 120.5 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: 150.5 km')).toBeOnTheScreen();
});

test('a ride deleted since the last sync does not show as a starting value', async () => {
  await openDetail({ distanceSinceApplyM: 70_000 });

  expect(screen.getByLabelText('Total: 30 km')).toBeOnTheScreen();
  expect(screen.queryByText('Starting value')).toBeNull();
});

test('a synced ride reloads the chart', async () => {
  const { server, engine } = await openDetail();
  serveRides(server, () => ({ rides: [ride, ride] }));
  server.storeBike(buildBike({ odometerM: 60_000 }));

  void engine.requestSync();
  await advanceTime();

  expect(screen.getByLabelText(/Week of 4 Jan: 60 km$/)).toBeOnTheScreen();
});

test('the chain’s statistics show while its rides load', async () => {
  await openDetail({ averageApplicationGapM: 288_000 }, () => new Promise(() => {}));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average gap: 288 km')).toBeOnTheScreen();
});

test('a failed chart loads on retry', async () => {
  const { server } = await openDetail({}, () => createErrorResponse(500, 'internal'));
  serveRides(server, () => ({ rides: [ride] }));

  await pressControl('Try again');

  expect(screen.getByLabelText(/Week of 4 Jan: 30 km$/)).toBeOnTheScreen();
});

test('a loaded chart stays when the phone goes offline', async () => {
  const { services } = await openDetail();

  await setConnected(services, false);

  expect(screen.getByLabelText(/Week of 4 Jan: 30 km$/)).toBeOnTheScreen();
});

test('a helper is shown no rides and no owner actions', async () => {
  await renderChainsTab(buildSharedBike());

  await pressControl(/^Chain A/);

  expect(screen.getByRole('button', { name: 'Measure' })).toBeOnTheScreen();
  expect(screen.queryByText(/per week|Rides since/)).toBeNull();
  expect(screen.queryByRole('button', { name: /(Edit|Retire) chain/ })).toBeNull();
});

test('a retired chain stays reachable from the Chains tab', async () => {
  await openDetail({ totalDistanceM: 6_400_000 });
  await pressControl(/Retire chain/);
  await pressControl('Retire');
  await pressControl('Back');

  await pressControl('Show 1 retired chain');
  await pressControl(/Chain A/);

  expect(screen.getByLabelText('Chain total: 6,400 km')).toBeOnTheScreen();
});

test('deleting an unused chain returns to the Chains tab', async () => {
  const { server } = await openDetail({ hasHistory: false });
  server.handlers['DELETE /v1/bikes/{bikeId}/chains/{chainId}'] = () =>
    server.storeBike(buildBike({ chains: [] }));

  await pressControl(/Delete chain/);
  await pressControl('Delete');

  expect(screen.getByRole('button', { name: 'Add a chain' })).toBeOnTheScreen();
});
