import type { Route } from '@playwright/test';

import {
  checkScreen,
  confirmRemoval,
  expect,
  getButton,
  getEntry,
  getPastTimestamp,
  openApp,
  openTimeline,
  pressButton,
  requestRemoval,
  scrollUntilVisible,
  swipeEntry,
  test,
  type Rider,
} from '../support';

async function createHistory({ api }: Rider, secondRider: Rider) {
  const { id: presetId } = await api.createPreset();
  const bike = await api.createBike({
    odometerM: 8_137_000,
    chain: { presetId, distanceSinceApplyM: 288_000, quickLinkSplits: 4 },
  });
  const chainId = bike.chains[0].id;
  const oiled = await api.addChain(bike.id, { label: 'Winter chain', kind: 'oil' });
  const reminder = await api.addReminder(bike.id, {
    type: 'battery',
    days: 30,
    lastDoneAt: getPastTimestamp(20, 9),
    distanceSinceDoneM: 0,
  });
  await secondRider.api.joinBike(bike);
  const history = [
    [12, { kind: 'fit', chainId: oiled.id }],
    [12, { kind: 'degrease', chainId: oiled.id }],
    [12, { kind: 'oil', chainId: oiled.id }],
    [11, { kind: 'shelve', chainId: oiled.id }],
    [11, { kind: 'retire', chainId: oiled.id }],
    [10, { kind: 'wax', chainId, presetId, quickLinkSplit: true }],
    [10, { kind: 'replace_quick_link', chainId }],
    [10, { kind: 'fit', chainId }],
    [6, { kind: 'ride', distanceM: 275_000 }],
    [6, { kind: 'measure_wear', chainId, wearPercent: 0.25, note: 'Measured in three places' }],
    [1, { kind: 'check', reminderId: reminder.id }],
  ] as const;
  for (const [index, [ageDays, fields]] of history.entries()) {
    await api.logEvent(bike.id, { ...fields, at: getPastTimestamp(ageDays, 8 + index) });
  }
  const flag = await api.raiseFlag(bike.id, 'Loose headset', getPastTimestamp(10, 7));
  await secondRider.api.resolveFlag(bike.id, flag.id, getPastTimestamp(6, 20));
  await secondRider.api.raiseFlag(bike.id, 'Rear brake rubs on climbs');
  await api.logEvent(bike.id, { kind: 'wax', chainId, presetId, quickLinkSplit: true });
}

test('timeline entries: synced, swiped and pending', async ({
  page,
  context,
  rider,
  secondRider,
}) => {
  await createHistory(rider, secondRider);
  await openApp(page, rider);
  await openTimeline(page);
  await checkScreen(page, 'timeline');

  await swipeEntry(getEntry(page, 'Checked battery'));
  await checkScreen(page, 'timeline-swiped');

  await context.setOffline(true);
  await pressButton(page, 'Remove: Checked battery');
  await confirmRemoval(page);
  await pressButton(page, /^Resolve: Rear brake/);
  await expect(page.getByText('Flag resolved')).toBeVisible();
  await expect(page.getByText('Flag resolved')).toBeHidden();
  await checkScreen(page, 'timeline-pending');

  const degreaseEntry = getEntry(page, 'Degreased Winter chain');
  await scrollUntilVisible(degreaseEntry);
  await swipeEntry(degreaseEntry);
  await checkScreen(page, 'timeline-end');
});

test('timeline entry sheet and removal dialogs', async ({ page, rider, secondRider }) => {
  await createHistory(rider, secondRider);
  await openApp(page, rider);
  await openTimeline(page);

  await getEntry(page, 'Waxed Chain A').first().click();
  await checkScreen(page, 'timeline-entry-sheet');
  await pressButton(page, 'Remove entry');
  await expect(page.getByText('Chain A goes back to 275 km')).toBeVisible();
  await checkScreen(page, 'timeline-remove-dialog');
  await pressButton(page, 'Cancel');

  await requestRemoval(getEntry(page, 'Waxed Chain A').last());
  await expect(page.getByText('Remove the later entry first')).toBeVisible();
  await checkScreen(page, 'timeline-blocked-dialog');
});

test('empty timeline, long names and a refused write', async ({
  page,
  context,
  rider,
  createRider,
}) => {
  const bike = await rider.api.createBike({
    odometerM: 123_456_000,
    chain: { label: 'Shimano Dura-Ace twelve speed race day chain, gold edition 2' },
  });
  const chainId = bike.chains[0].id;
  await openApp(page, rider);
  await openTimeline(page);
  await checkScreen(page, 'timeline-empty');

  const helper = await createRider({
    firstName: 'Maximiliana Wilhelmina Augusta',
    lastName: 'Featherstonehaugh-Cholmondley',
  });
  await helper.api.joinBike(bike);
  const { user } = await helper.api.getAccount();
  await rider.api.setNickname('user', user.id, 'The mechanic at the shop near the bridge');
  await helper.api.logEvent(bike.id, { kind: 'wax', chainId });
  await expect(getEntry(page, 'Waxed Shimano')).toBeVisible();

  await context.setOffline(true);
  await pressButton(page, 'Add distance');
  await page.getByLabel('Distance', { exact: true }).fill('42');
  await pressButton(page, 'Save distance');
  await page.route('**/v1/bikes/*/events', (route) =>
    route.fulfill({ status: 422, json: { code: 'bike_linked', message: '' } }),
  );
  await context.setOffline(false);
  await expect(getButton(page, 'Discard: Rode 42 km')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeHidden();
  await checkScreen(page, 'timeline-refused');

  await pressButton(page, 'Back');
  await expect(getButton(page, 'Review')).toBeVisible();
  await checkScreen(page, 'garage-refused-banner');
});

test('older entries: loading, failed and offline', async ({ page, context, rider }) => {
  const bike = await rider.api.createBike();
  for (let ageDays = 1; ageDays <= 51; ageDays += 1) {
    const at = getPastTimestamp(ageDays);
    await rider.api.logEvent(bike.id, { kind: 'ride', distanceM: ageDays * 1000, at });
  }
  const pageRequest = new Promise<Route>((resolve) => page.route('**/events?before=*', resolve));
  await openApp(page, rider);
  await openTimeline(page);

  await scrollUntilVisible(page.getByRole('progressbar', { name: 'Loading' }));
  await checkScreen(page, 'timeline-older-loading');

  await (await pageRequest).abort();
  await scrollUntilVisible(getButton(page, 'Try again'));
  await checkScreen(page, 'timeline-older-failed');

  await context.setOffline(true);
  await scrollUntilVisible(page.getByText('Older entries need a connection'));
  await checkScreen(page, 'timeline-older-offline');
});
