import { buildBike } from '@test/factories';
import { enterText, pressControl } from '@test/renderApp';
import { renderChainsTab } from '@test/renderChainsTab';

const ROUTE = 'PATCH /v1/bikes/{bikeId}/chains/{chainId}';

async function openEditSheet() {
  const { server } = await renderChainsTab(buildBike());
  server.handlers[ROUTE] = () => server.storeBike(buildBike());
  await pressControl('More for Chain A');
  await pressControl(/Edit chain/);
  return server;
}

async function saveChanges(server) {
  await pressControl('Save chain');
  return server.listRequests(ROUTE)[0].body;
}

test('renaming sends only the label', async () => {
  const server = await openEditSheet();

  await enterText('Name', ' Race chain ');

  expect(await saveChanges(server)).toEqual({ label: 'Race chain' });
});

test('changing the kind clears the preset', async () => {
  const server = await openEditSheet();

  await pressControl('Oiled', 'radio');

  expect(await saveChanges(server)).toEqual({ kind: 'oil', presetId: null });
});

test('changing the kind and back changes nothing', async () => {
  const server = await openEditSheet();

  await pressControl('Oiled', 'radio');
  await pressControl('Waxed', 'radio');

  expect(await saveChanges(server)).toEqual({});
});

test.each([
  ['Up to 10 speed', 0.75],
  ['SRAM Flattop', 0.8],
  ['Single speed', 1],
])('%s sets the wear limit to %d', async (drivetrain, wearLimitPercent) => {
  const server = await openEditSheet();

  await pressControl(drivetrain, 'radio');

  expect(await saveChanges(server)).toEqual({ wearLimitPercent });
});
