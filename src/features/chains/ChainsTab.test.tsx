import { act, screen } from '@testing-library/react-native';

import { buildBike, buildChain, buildSharedBike, getDaysAgo } from '@test/factories';
import { pickDate, pressControl, setConnected } from '@test/renderApp';
import { buildShelfChain, getRegion, renderChainsTab } from '@test/renderChainsTab';

const oiledChain = buildChain({ kind: 'oil', presetId: null, distanceSinceDegreaseM: 412_000 });

function renderChains(...chains) {
  return renderChainsTab(buildBike({ chains }));
}

test('the fitted chain comes first, then Ready chains, then Used ones', async () => {
  await renderChains(
    buildShelfChain('B', { distanceSinceApplyM: 1 }),
    buildShelfChain('C'),
    buildChain(),
  );

  const labels = screen.getAllByText(/^Chain [A-C]$/).map((text) => text.props.children);

  expect(labels).toEqual(['Chain A', 'Chain C', 'Chain B']);
});

test('an oiled chain shows its degrease counter', async () => {
  await renderChains(oiledChain);

  expect(screen.getByLabelText('Since degrease: 412 km')).toBeOnTheScreen();
});

test('a waxed chain has no degrease counter', async () => {
  await renderChains(buildChain());

  expect(getRegion('Chain A').queryByText(/degrease/)).toBeNull();
});

test.each([
  [4, 0],
  [5, 1],
])('%d splits show %d quick-link warnings', async (quickLinkSplits, expectedCount) => {
  await renderChains(buildChain({ quickLinkSplits }));

  expect(getRegion('Chain A').queryAllByText('Quick link nearing its opening limit')).toHaveLength(
    expectedCount,
  );
});

test('Fit swaps the chains in one step', async () => {
  await renderChains(buildChain(), buildShelfChain('B'));

  await pressControl('Fit Chain B');

  expect(getRegion('Chain B').getByText('Fitted')).toBeOnTheScreen();
});

test('Undo fits the previous chain again', async () => {
  await renderChains(buildChain(), buildShelfChain('B'));
  await pressControl('Fit Chain B');

  await pressControl('Undo');

  expect(getRegion('Chain A').getByText('Fitted')).toBeOnTheScreen();
});

test('a fit can be backdated', async () => {
  const { listSentEvents } = await renderChains(
    buildChain(),
    buildShelfChain('B'),
    buildShelfChain('C'),
  );
  await pressControl('More for Chain C');
  await pressControl(/Fit on an earlier date/);

  await pickDate('When', new Date(2027, 0, 6));
  await pressControl('Fit chain');

  expect(listSentEvents()).toMatchObject([
    { kind: 'fit', chainId: 'chain-c', at: new Date(2027, 0, 6, 20).toISOString() },
  ]);
});

test('a chain fitted in one step can be backdated afterwards', async () => {
  const { listSentEvents } = await renderChains(buildChain(), buildShelfChain('B'));
  await pressControl('Fit Chain B');
  await pressControl('More for Chain B');
  await pressControl(/Fit on an earlier date/);

  await pickDate('When', new Date(2027, 0, 6));
  await pressControl('Fit chain');

  expect(listSentEvents()[1]).toMatchObject({
    kind: 'fit',
    chainId: 'chain-b',
    at: new Date(2027, 0, 6, 20).toISOString(),
  });
});

test('any of twelve chains can be swapped in from the fitted card', async () => {
  await renderChains(buildChain(), ...[...'BCDEFGHIJKL'].map((suffix) => buildShelfChain(suffix)));
  await pressControl('More for Chain A');
  await pressControl(/Swap for another chain/);

  await pressControl('Chain: Chain B');
  await pressControl('Chain L', 'radio');
  await pressControl('Fit chain');

  expect(getRegion('Chain L').getByText('Fitted')).toBeOnTheScreen();
});

test('a worn-out chain offers a swap to a Ready one', async () => {
  const latestWear = { wearPercent: 0.5, at: getDaysAgo(1), totalDistanceM: 0 };

  await renderChains(buildChain({ latestWear }), buildShelfChain('B'));

  expect(screen.getByRole('button', { name: 'Swap to Chain B' })).toBeOnTheScreen();
});

test('a due chain offers a swap to a Ready one', async () => {
  const { listSentEvents } = await renderChains(
    buildChain({ distanceSinceApplyM: 270_000 }),
    buildShelfChain('B'),
  );

  await pressControl('Swap to Chain B');

  expect(listSentEvents()).toMatchObject([{ kind: 'fit', chainId: 'chain-b' }]);
});

test('a chain on track offers no swap', async () => {
  await renderChains(buildChain({ distanceSinceApplyM: 100_000 }), buildShelfChain('B'));

  expect(screen.queryByRole('button', { name: 'Swap to Chain B' })).toBeNull();
});

test('moving the chain to the shelf leaves none fitted', async () => {
  await renderChains(oiledChain);
  await pressControl('More for Chain A');
  await pressControl(/Move to shelf/);

  await pressControl('Move to shelf');

  expect(
    getRegion('No chain fitted').getByRole('button', { name: 'Fit Chain A' }),
  ).toBeOnTheScreen();
});

test('a degrease can be logged alone', async () => {
  const { listSentEvents } = await renderChains(oiledChain);

  await pressControl('Log degrease');
  await pressControl('Save degrease');

  expect(listSentEvents()).toMatchObject([{ kind: 'degrease', chainId: 'chain-a' }]);
});

test('the Used chains of one kind are waxed together', async () => {
  const used = { distanceSinceApplyM: 280_000 };
  const { listSentEvents } = await renderChains(
    buildChain(used),
    buildShelfChain('B', used),
    buildShelfChain('C'),
    buildShelfChain('D', used),
    buildShelfChain('E', { ...used, kind: 'oil', presetId: null }),
  );

  await pressControl('Wax 2 used chains');
  await pressControl('Save wax');

  expect(listSentEvents()).toMatchObject([{ chainId: 'chain-b' }, { chainId: 'chain-d' }]);
});

test('a helper’s menu has no owner actions', async () => {
  await renderChainsTab(buildSharedBike());

  await pressControl('More for Chain A');

  expect(screen.getByText('Change preset')).toBeOnTheScreen();
  expect(screen.queryByText(/(Edit|Retire|Delete) chain/)).toBeNull();
});

describe('offline', () => {
  async function logWaxOffline() {
    const { services } = await renderChains(buildChain(), buildShelfChain('B'));
    act(() => services.network.setConnected(false));
    await pressControl('Log wax');
    await pressControl('Save wax');
    return services;
  }

  test('only the chain with an unsent write is marked pending', async () => {
    await logWaxOffline();

    expect(getRegion('Chain A').getByText('Pending')).toBeOnTheScreen();
    expect(getRegion('Chain B').queryByText('Pending')).toBeNull();
  });

  test('the pending mark is removed after reconnecting', async () => {
    const services = await logWaxOffline();

    await setConnected(services, true);

    expect(screen.queryByText('Pending')).toBeNull();
  });
});
