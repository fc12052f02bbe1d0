import type { Page } from '@playwright/test';

import {
  confirmRemoval,
  expect,
  getButton,
  getEntry,
  getPastTimestamp,
  openApp,
  openBike,
  openTab,
  openTimeline,
  pickDate,
  pressButton,
  requestRemoval,
  scrollUntilVisible,
  signIn,
  swipeEntry,
  test,
  type Rider,
} from './support';

async function importBike(rider: Rider, distanceSinceApplyM: number) {
  const { id: presetId } = await rider.api.createPreset();
  return rider.importBike({
    odometerM: 4_000_000,
    chain: { presetId, distanceSinceApplyM, quickLinkSplits: 3 },
  });
}

async function expectFittedChain(page: Page, counter: string, splitCount: number) {
  await openTab(page, 'Chains');
  await expect(page.getByText(counter, { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('group', { name: `Quick link splits: ${splitCount}` })).toBeVisible();
}

test('acceptance 6: removing a log restores the counter and the split count', async ({
  page,
  rider,
}) => {
  await importBike(rider, 275_000);
  await signIn(page, rider.athlete);
  await openBike(page);
  await pressButton(page, /^Log wax/);
  await page.getByRole('checkbox', { name: /Quick link split/ }).click();
  await pressButton(page, 'Save wax');
  await expectFittedChain(page, '0 / 300 km', 4);

  await openTab(page, 'Timeline');
  await expect(getButton(page, 'Undo')).toBeHidden();
  await swipeEntry(getEntry(page, 'Waxed Chain A'));
  await pressButton(page, 'Remove: Waxed Chain A');
  await confirmRemoval(page);

  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await expectFittedChain(page, '275 / 300 km', 3);
});

test('a backdated wax keeps the later rides and shows the odometer of its day', async ({
  page,
  rider,
}) => {
  const bike = await importBike(rider, 0);
  await rider.addRide(bike, { distanceM: 100_000, startAt: getPastTimestamp(4) });
  await rider.addRide(bike, { distanceM: 60_000, startAt: getPastTimestamp(2) });
  await rider.addRide(bike, { distanceM: 40_000, startAt: getPastTimestamp(1) });
  await openApp(page, rider);

  await pressButton(page, /^Log wax/);
  await pickDate(page, 'When', getPastTimestamp(3));
  await pressButton(page, 'Save wax');

  await openTimeline(page);
  await expect(getEntry(page, 'Waxed Chain A')).toContainText('4,100 km');
  await expectFittedChain(page, '100 / 300 km', 3);
});

test('a wax is removed after the later one that the app names, and leaves 315 km', async ({
  page,
  rider,
}) => {
  const bike = await importBike(rider, 275_000);
  const wax = { kind: 'wax', chainId: bike.chains[0].id } as const;
  await rider.api.logEvent(bike.id, { ...wax, at: getPastTimestamp(3) });
  await rider.addRide(bike, { distanceM: 40_000, startAt: getPastTimestamp(2) });
  await rider.api.logEvent(bike.id, { ...wax, at: getPastTimestamp(1, 18, 20) });
  await openApp(page, rider);
  await openTimeline(page);
  const waxEntries = getEntry(page, 'Waxed Chain A');

  await requestRemoval(waxEntries.last());
  await expect(page.getByRole('alertdialog')).toContainText(/“Waxed Chain A” \(.+, 18:20\)/);
  await pressButton(page, 'Go to that entry');
  await pressButton(page, 'Remove entry');
  await confirmRemoval(page);
  await expect(waxEntries).toHaveCount(1);
  await requestRemoval(waxEntries);
  await confirmRemoval(page);

  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await expectFittedChain(page, '315 / 300 km', 3);
  await expect(page.getByText('Overdue', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('scrolling loads older pages, and only the rows near the screen are mounted', async ({
  page,
  rider,
}) => {
  const bike = await rider.api.createBike();
  for (let distanceKm = 1; distanceKm <= 110; distanceKm += 1) {
    await rider.api.logEvent(bike.id, { kind: 'ride', distanceM: distanceKm * 1000 });
  }
  await openApp(page, rider);
  await openTimeline(page);

  await scrollUntilVisible(getEntry(page, 'Rode 1 km'));

  await expect(getEntry(page, 'Rode 90 km')).toHaveCount(0);
});
