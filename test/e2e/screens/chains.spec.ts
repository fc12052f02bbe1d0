import {
  checkScreen,
  chooseChainAction,
  closeSheetWith,
  expect,
  getButton,
  getChainCard,
  getPastTimestamp,
  LONG_BIKE_NAME,
  LONG_BIKE_NICKNAME,
  openChainsTab,
  pressButton,
  test,
  type Rider,
} from '../support';

const WEEKLY_DISTANCES_KM = [142, 186, 96, 230, 204, 60, 172, 248, 188, 120];
const LONG_CHAIN_LABEL = 'Shimano Dura-Ace CN-M9100 12-speed, 116 links, race day only';

async function createRotation({ api }: Rider) {
  const { id: presetId } = await api.createPreset();
  const bike = await api.createBike({ odometerM: 6_500_000, chain: { presetId } });
  const chainId = bike.chains[0]?.id;
  const logRide = (distanceKm: number, daysAgo: number) =>
    api.logEvent(bike.id, {
      kind: 'ride',
      distanceM: distanceKm * 1000,
      at: getPastTimestamp(daysAgo, 8, 30),
    });
  for (const [index, distanceKm] of WEEKLY_DISTANCES_KM.entries()) {
    await logRide(distanceKm, 77 - index * 7);
  }
  for (const daysAgo of [39, 25, 11]) {
    await api.logEvent(bike.id, {
      kind: 'wax',
      chainId,
      presetId,
      quickLinkSplit: true,
      at: getPastTimestamp(daysAgo),
    });
  }
  await api.logEvent(bike.id, {
    kind: 'measure_wear',
    chainId,
    wearPercent: 0.25,
    at: getPastTimestamp(11),
  });
  await logRide(111, 7);
  await logRide(62.5, 3);
  await logRide(101.5, 1);
  await api.addChain(bike.id, { label: 'Chain B', presetId, quickLinkSplits: 2 });
  await api.addChain(bike.id, {
    label: 'Chain C',
    presetId,
    distanceSinceApplyM: 292_000,
    quickLinkSplits: 5,
  });
}

test('a rotation of waxed chains', async ({ page, rider }) => {
  await createRotation(rider);
  await openChainsTab(page, rider);
  await checkScreen(page, 'chains-rotation');

  await pressButton(page, 'Log wax');
  await checkScreen(page, 'chains-log-wax');
  await closeSheetWith(page, 'Cancel');

  await pressButton(page, 'More for Chain B');
  await checkScreen(page, 'chains-menu');
  await closeSheetWith(page, /^Fit on an earlier date/);
  await checkScreen(page, 'chains-fit-earlier');
  await closeSheetWith(page, 'Cancel');

  await chooseChainAction(page, 'Chain A', /^Swap for another chain/);
  await checkScreen(page, 'chains-fit');
  await closeSheetWith(page, 'Cancel');

  await pressButton(page, 'Move to shelf');
  await checkScreen(page, 'chains-shelve');
  await closeSheetWith(page, 'Move to shelf');
  await checkScreen(page, 'chains-none-fitted');

  await pressButton(page, 'Wax 2 used chains');
  await checkScreen(page, 'chains-log-several');
});

test('adding, editing and deleting a chain', async ({ page, rider }) => {
  const bike = await rider.api.createBike();
  await rider.api.addChain(bike.id);
  await openChainsTab(page, rider);
  await checkScreen(page, 'chains-no-preset');

  await pressButton(page, 'Set a preset');
  await checkScreen(page, 'chains-set-preset');
  await closeSheetWith(page, /^Hot wax/);
  await expect(getChainCard(page, 'Chain A')).toContainText('0 / 300 km');

  await chooseChainAction(page, 'Chain A', /^Edit chain/);
  await checkScreen(page, 'chains-edit');
  await closeSheetWith(page, 'Cancel');

  await chooseChainAction(page, 'Chain B', /^Delete chain/);
  await checkScreen(page, 'chains-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Add chain');
  await checkScreen(page, 'chains-add');
  await pressButton(page, /^Already ridden/);
  await page.getByLabel('Distance since last wax').fill('120');
  await page.getByLabel('Total distance on this chain').fill('80');
  await pressButton(page, 'Save chain');
  await checkScreen(page, 'chains-add-invalid');
});

test('chain detail', async ({ page, rider }) => {
  await createRotation(rider);
  await openChainsTab(page, rider);
  await pressButton(page, /^Chain A/);
  await expect(page.getByText('This week')).toBeVisible();
  await checkScreen(page, 'chain-detail');

  await page.getByRole('group', { name: 'Total: 275 km' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'chain-detail-rides');

  await pressButton(page, 'Measure');
  await checkScreen(page, 'chain-measure');
  await page.getByRole('radio', { name: '0.5%' }).click();
  await closeSheetWith(page, 'Save measurement');
  await checkScreen(page, 'chain-detail-worn');

  await pressButton(page, /^Retire chain/);
  await checkScreen(page, 'chain-retire');
});

test('chain detail without its rides', async ({ page, context, rider }) => {
  await rider.api.createBike({ chain: { distanceSinceApplyM: 120_000 } });
  await openChainsTab(page, rider);
  let releaseResponses = () => {};
  const release = new Promise<void>((resolve) => (releaseResponses = resolve));
  await page.route(/\/rides/, async (route) => {
    await release;
    await route.fulfill({ status: 500, json: { code: 'internal', message: 'injected fault' } });
  });
  await pressButton(page, /^Chain A/);
  await checkScreen(page, 'chain-detail-loading');

  releaseResponses();
  await expect(page.getByText('Couldn’t load the rides')).toHaveCount(2);
  await checkScreen(page, 'chain-detail-error');

  await page.unrouteAll();
  await context.setOffline(true);
  await expect(page.getByText('Rides load when you’re back online.')).toHaveCount(2);
  await checkScreen(page, 'chain-detail-offline');

  await context.setOffline(false);
  await expect(page.getByText('No rides in the last 12 weeks.')).toBeVisible();
  await checkScreen(page, 'chain-detail-empty');
});

test('a helper’s view of an oiled chain', async ({ page, context, rider, secondRider }) => {
  const { api } = secondRider;
  const { id: presetId } = await api.createPreset({
    name: 'Wet lube',
    kind: 'oil',
    intervalM: 250_000,
  });
  const bike = await api.createBike({
    name: 'Town Bike',
    chain: {
      label: 'Chain 1',
      kind: 'oil',
      distanceSinceDegreaseM: 316_000,
      totalDistanceM: 1_834_000,
    },
  });
  await api.logEvent(bike.id, {
    kind: 'oil',
    chainId: bike.chains[0]?.id,
    presetId,
    at: getPastTimestamp(9),
  });
  await api.logEvent(bike.id, { kind: 'ride', distanceM: 96_000, at: getPastTimestamp(2) });
  await api.raiseFlag(bike.id, 'Front tire loses air');
  await rider.api.joinBike(bike);
  await openChainsTab(page, rider, 'Town Bike');
  await checkScreen(page, 'chains-oiled');

  await pressButton(page, 'Log degrease');
  await checkScreen(page, 'chains-degrease');
  await closeSheetWith(page, 'Cancel');

  await context.setOffline(true);
  await pressButton(page, 'Log oil');
  await checkScreen(page, 'chains-log-oil');
  await closeSheetWith(page, 'Save oil');
  await expect(getChainCard(page, 'Chain 1')).toContainText('Pending');
  await checkScreen(page, 'chains-pending');
});

test('twelve chains with long names', async ({ page, rider }) => {
  const { api } = rider;
  const { id: presetId } = await api.createPreset();
  const chain = {
    label: LONG_CHAIN_LABEL,
    presetId,
    distanceSinceApplyM: 123_456_000,
    quickLinkSplits: 12,
  };
  const bike = await api.createBike({ name: LONG_BIKE_NAME, odometerM: 123_456_000, chain });
  await api.setNickname('bike', bike.id, LONG_BIKE_NICKNAME);
  await api.logEvent(bike.id, {
    kind: 'measure_wear',
    chainId: bike.chains[0]?.id,
    wearPercent: 0.75,
  });
  for (let number = 2; number <= 10; number += 1) {
    await api.addChain(bike.id, {
      label: `Chain ${number}`,
      presetId,
      distanceSinceApplyM: (number % 3) * 140_000,
    });
  }
  await api.addChain(bike.id, { label: 'Winter chain', kind: 'oil', distanceSinceApplyM: 80_000 });
  await api.addChain(bike.id, chain);
  const retiredChain = await api.addChain(bike.id, {
    label: 'First chain',
    totalDistanceM: 6_400_000,
  });
  await api.logEvent(bike.id, { kind: 'retire', chainId: retiredChain.id });
  await openChainsTab(page, rider, LONG_BIKE_NICKNAME);
  await checkScreen(page, 'chains-long');

  await pressButton(page, 'Log wax');
  await checkScreen(page, 'chains-log-long');
  await pressButton(page, /^Chain: /);
  await checkScreen(page, 'chains-log-list');
  await closeSheetWith(page, 'Cancel');

  await pressButton(page, 'Show 1 retired chain');
  await getButton(page, /^First chain/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'chains-long-shelf');

  await pressButton(page, /^First chain/);
  await checkScreen(page, 'chain-detail-retired');
});
