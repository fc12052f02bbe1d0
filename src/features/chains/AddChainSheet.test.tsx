import { screen } from '@testing-library/react-native';

import { buildBike, buildChain } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { enterText, pressControl } from '@test/renderApp';
import { getRegion, renderChainsTab } from '@test/renderChainsTab';

const ROUTE = 'POST /v1/bikes/{bikeId}/chains';

async function openAddSheet(chain = buildChain()) {
  const bike = buildBike({ chains: [chain] });
  const { server } = await renderChainsTab(bike);
  server.handlers[ROUTE] = ({ body: { id, label } }) =>
    server.storeBike({ ...bike, chains: [chain, buildChain({ id, label, state: 'shelf' })] });
  await pressControl('Add chain');
  return { server, listSentChains: () => server.listRequestBodies(ROUTE) };
}

test('a new chain gets the next label and the settings of the fitted one', async () => {
  const { listSentChains } = await openAddSheet(buildChain({ wearLimitPercent: 0.8 }));

  await pressControl('Save chain');

  expect(listSentChains()).toMatchObject([
    { label: 'Chain B', kind: 'wax', presetId: 'preset-wax', wearLimitPercent: 0.8 },
  ]);
});

test('choosing oil clears the wax preset', async () => {
  const { listSentChains } = await openAddSheet();

  await pressControl('Oiled', 'radio');
  await pressControl('Save chain');

  expect(listSentChains()).toMatchObject([{ kind: 'oil', presetId: null }]);
});

test('a used chain is saved with its initial values', async () => {
  const { listSentChains } = await openAddSheet();
  await pressControl(/^Already ridden/);

  await enterText('Distance since last wax', '120,5');
  await enterText('Total distance on this chain', '2400');
  await enterText('Quick link splits so far', '3');
  await pressControl('Save chain');

  expect(listSentChains()).toMatchObject([
    { distanceSinceApplyM: 120_500, totalDistanceM: 2_400_000, quickLinkSplits: 3 },
  ]);
});

test('with no chain fitted, the new one is fitted at once', async () => {
  await openAddSheet(buildChain({ state: 'retired' }));

  await pressControl('Save chain');

  expect(getRegion('Chain B').getByText('Fitted')).toBeOnTheScreen();
});

test('a retry after a failure sends the same id', async () => {
  const { server, listSentChains } = await openAddSheet();
  server.handlers[ROUTE] = () => createErrorResponse(500, 'internal');
  await pressControl('Save chain');

  await pressControl('Save chain');

  const [firstAttempt, secondAttempt] = listSentChains();
  expect(secondAttempt.id).toBe(firstAttempt.id);
});

test('a label in use is refused beside its field', async () => {
  await openAddSheet();

  await enterText('Name', 'chain a');
  await pressControl('Save chain');

  expect(screen.getByText('Another chain on this bike has that name')).toBeOnTheScreen();
});
