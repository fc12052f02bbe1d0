import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { subHours } from 'date-fns/subHours';

import type { NewChain } from '../../dev/sample-data/api-session';

import {
  chooseChainAction,
  closeSheetWith,
  expect,
  getChainCard,
  getPastTimestamp,
  listDeliveredNotifications,
  listScheduledNotifications,
  openChainsTab,
  pickDate,
  pressButton,
  test,
  type Rider,
} from './support';

/** A Strava bike with Chain A fitted and Chain B on the shelf, both on a 300 km preset. */
async function importRotation(rider: Rider, fittedChain: NewChain = {}, shelfChain: NewChain = {}) {
  const { id: presetId } = await rider.api.createPreset();
  const bike = await rider.importBike({ chain: { presetId, ...fittedChain } });
  await rider.api.addChain(bike.id, { presetId, ...shelfChain });
  return bike;
}

/** Waits until the write has its time, so that the next ride starts after it. */
async function fitChain(page: Page, label: string) {
  await pressButton(page, `Fit ${label}`);
  await expect(getChainCard(page, label)).toContainText('Fitted');
}

test('acceptance 4: a shelf chain past its interval never alerts', async ({ page, rider }) => {
  const bike = await importRotation(rider, { presetId: null }, { distanceSinceApplyM: 400_000 });
  await openChainsTab(page, rider);

  await rider.addRide(bike, { distanceM: 40_000 });

  await expect(getChainCard(page, 'Chain A')).toContainText('40 km since wax');
  await expect(getChainCard(page, 'Chain B')).toContainText(/Used.*400 \/\s300\skm/);
  await expect(page.getByText(/^(Overdue|Wax due)$/)).toHaveCount(0);
  expect(await listDeliveredNotifications(page)).toEqual([]);
  expect(await listScheduledNotifications(page)).toEqual([]);

  // The same chain alerts once it is fitted, so alerts were running.
  await pressButton(page, 'Fit Chain B');
  await expect.poll(() => listDeliveredNotifications(page)).toHaveLength(1);
});

test('acceptance 5: a wax resets the counter and counts the split', async ({ page, rider }) => {
  const bike = await importRotation(rider, { distanceSinceApplyM: 275_000, quickLinkSplits: 2 });
  await openChainsTab(page, rider);

  await pressButton(page, 'Log wax');
  await page.getByRole('checkbox', { name: 'Quick link split' }).click();
  await closeSheetWith(page, 'Save wax');

  await expect(
    getChainCard(page, 'Chain A').getByText('0 / 300 km', { exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: 'Quick link splits: 3' })).toBeVisible();
  await expect
    .poll(async () => (await rider.api.getBike(bike.id)).chains[0])
    .toMatchObject({ distanceSinceApplyM: 0, quickLinkSplits: 3 });
});

test('each chain of a rotation keeps its distance, and only the fitted one alerts', async ({
  page,
  rider,
}) => {
  const bike = await importRotation(rider);
  await openChainsTab(page, rider);

  await rider.addRide(bike, { distanceM: 250_000 });
  await fitChain(page, 'Chain B');
  await rider.addRide(bike, { distanceM: 280_000 });
  await fitChain(page, 'Chain A');
  await rider.addRide(bike, { distanceM: 40_000 });

  await expect(getChainCard(page, 'Chain A')).toContainText(/Wax due.*290 \/\s300\skm/);
  await expect(getChainCard(page, 'Chain B')).toContainText(/Used.*280 \/\s300\skm/);
  await expect(page.getByText('570 km · Strava')).toBeVisible();
  await expect
    .poll(async () => (await listDeliveredNotifications(page)).at(-1)?.body)
    .toMatch(/^Chain A is at 290 km/);
  expect(await listScheduledNotifications(page)).toEqual([]);
});

test('a late ride counts for the chain that was fitted before a backdated swap', async ({
  page,
  rider,
}) => {
  const bike = await importRotation(rider);
  await openChainsTab(page, rider);
  await chooseChainAction(page, 'Chain B', /^Fit on an earlier date/);
  await pickDate(page, 'When', getPastTimestamp(2));
  await closeSheetWith(page, 'Fit chain');

  await rider.addRide(bike, { distanceM: 40_000, startAt: getPastTimestamp(1) });
  await rider.addRide(bike, { distanceM: 60_000, startAt: getPastTimestamp(3) });

  await expect(getChainCard(page, 'Chain A')).toContainText('60 / 300 km');
  await expect(getChainCard(page, 'Chain B')).toContainText('40 / 300 km');
});

test('with no chain fitted, a ride adds to the odometer only', async ({ page, rider }) => {
  const bike = await importRotation(rider, { distanceSinceApplyM: 210_000 });
  await openChainsTab(page, rider);
  await pressButton(page, 'Move to shelf');
  await closeSheetWith(page, 'Move to shelf');

  await rider.addRide(bike, { distanceM: 50_000 });

  await expect(page.getByText('50 km · Strava')).toBeVisible();
  await expect(getChainCard(page, 'Chain A')).toContainText('210 / 300 km');
});

test('a wax leaves the chain’s total as it is', async ({ page, rider }) => {
  const bike = await importRotation(rider);
  await openChainsTab(page, rider);

  for (const distanceM of [280_000, 290_000]) {
    await rider.addRide(bike, { distanceM });
    await pressButton(page, 'Log wax');
    await closeSheetWith(page, 'Save wax');
  }
  await rider.addRide(bike, { distanceM: 50_000 });

  await expect(page.getByRole('group', { name: 'Chain total: 620 km' })).toBeVisible();
  await expect(
    getChainCard(page, 'Chain A').getByText('50 / 300 km', { exact: true }),
  ).toBeVisible();
});

test('a fresh chain fitted at 30 km a day is due in 9 days', async ({ page, rider }) => {
  const bike = await importRotation(rider);
  for (let daysAgo = 0; daysAgo < 30; daysAgo += 1) {
    const startAt = subHours(Date.now(), daysAgo * 24 + 2).toISOString();
    await rider.addRide(bike, { distanceM: 30_000, startAt, sendWebhook: false });
  }
  await rider.api.syncStrava();
  await openChainsTab(page, rider);

  await pressButton(page, 'Swap to Chain B');

  await expect(getChainCard(page, 'Chain B')).toContainText(
    `due around ${format(addDays(Date.now(), 9), 'd MMM')}`,
  );
});

test('a used chain is added and fitted in one save', async ({ page, rider }) => {
  const bike = await importRotation(rider);
  await openChainsTab(page, rider);

  await pressButton(page, 'Add chain');
  await page.getByRole('checkbox', { name: 'Fit it now' }).click();
  await pressButton(page, /^Already ridden/);
  await page.getByLabel('Distance since last wax').fill('120');
  await closeSheetWith(page, 'Save chain');
  await rider.addRide(bike, { distanceM: 30_000 });

  await expect(getChainCard(page, 'Chain C')).toContainText(/Fitted.*150 \/\s300\skm/);
});

test('changing a chain to oil clears its wax preset and shows a degrease counter', async ({
  page,
  rider,
}) => {
  await importRotation(rider, { distanceSinceApplyM: 100_000 });
  await openChainsTab(page, rider);

  await chooseChainAction(page, 'Chain A', /^Edit chain/);
  await page.getByRole('radio', { name: 'Oiled' }).click();
  await closeSheetWith(page, 'Save chain');

  await expect(getChainCard(page, 'Chain A')).toContainText('Set a preset');
  await expect(page.getByRole('group', { name: 'Since degrease: 0 km' })).toBeVisible();
});
