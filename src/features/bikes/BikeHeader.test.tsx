import { act, screen } from '@testing-library/react-native';

import { ALEX, buildBike, buildMember, buildSharedBike, SAM } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { enterText, pressControl, renderApp } from '@test/renderApp';

async function openBike(bike) {
  const app = await renderApp({ bikes: [bike] });
  await pressControl(/^Road Bike/);
  return app;
}

async function chooseMenuAction(name) {
  await pressControl('Bike options');
  await pressControl(name);
}

test('a linked bike names Strava and offers no typed distance', async () => {
  await openBike(buildBike({ odometerM: 8_412_000, stravaLinkStatus: 'ok' }));

  expect(screen.getByText('8,412 km · Strava')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add distance' })).toBeNull();
});

test('a shared bike names its owner', async () => {
  await openBike(buildSharedBike({ odometerM: 1_930_000 }));

  expect(screen.getByText('Sam Okafor · 1,930 km')).toBeOnTheScreen();
});

test('a helper has no share button', async () => {
  await openBike(buildSharedBike());

  expect(screen.queryByRole('button', { name: 'Share bike' })).toBeNull();
});

test('a helper’s menu offers leaving and none of the owner’s actions', async () => {
  await openBike(buildSharedBike());

  await pressControl('Bike options');

  expect(screen.getByText('Leave bike')).toBeOnTheScreen();
  expect(screen.queryByText(/Rename bike|Link to Strava|Delete bike/)).toBeNull();
});

test('offline, the menu’s actions are disabled', async () => {
  const { services } = await openBike(buildBike());
  act(() => services.network.setConnected(false));

  await pressControl('Bike options');

  expect(screen.getByRole('button', { name: /Delete bike/ })).toBeDisabled();
});

test('renaming shows the new name', async () => {
  const { server } = await openBike(buildBike());
  server.handlers['PATCH /v1/bikes/{bikeId}'] = ({ body }) => server.storeBike(buildBike(body));

  await chooseMenuAction(/Rename bike/);
  await enterText('Name', 'Summer Bike');
  await pressControl('Save name');

  expect(screen.getByRole('heading', { name: 'Summer Bike' })).toBeOnTheScreen();
});

test('the delete dialog says that helpers lose access', async () => {
  await openBike(buildBike({ members: [buildMember(ALEX, 'owner'), buildMember(SAM, 'helper')] }));

  await chooseMenuAction(/Delete bike/);

  expect(screen.getByText('1 other person loses access.')).toBeOnTheScreen();
});

test('deleting returns to the garage without the bike', async () => {
  const { server } = await openBike(buildBike());
  server.handlers['DELETE /v1/bikes/{bikeId}'] = () => {
    server.bikes = [];
  };

  await chooseMenuAction(/Delete bike/);
  await pressControl('Delete');

  expect(screen.getByText('No bikes yet')).toBeOnTheScreen();
});

test('a failed deletion says why', async () => {
  const { server } = await openBike(buildBike());
  server.handlers['DELETE /v1/bikes/{bikeId}'] = () => createErrorResponse(500, 'internal');

  await chooseMenuAction(/Delete bike/);
  await pressControl('Delete');

  expect(screen.getByText(/server had a problem/)).toBeOnTheScreen();
});

test('linking sends the chosen Strava bike', async () => {
  const { server } = await openBike(buildBike());
  server.handlers['GET /v1/strava/bikes'] = () => ({
    bikes: [{ id: 'b1', name: 'Canyon', distanceM: 0, importedBikeId: null }],
  });
  server.handlers['PUT /v1/bikes/{bikeId}/strava-link'] = ({ body }) =>
    server.storeBike(buildBike({ ...body, stravaLinkStatus: 'ok' }));

  await chooseMenuAction(/Link to Strava/);
  await pressControl('Canyon', 'radio');
  await pressControl('Link bike');

  expect(server.bikes).toMatchObject([{ id: 'bike-1', stravaGearId: 'b1' }]);
  expect(screen.getByText('0 km · Strava')).toBeOnTheScreen();
});
