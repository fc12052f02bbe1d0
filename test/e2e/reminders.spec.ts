import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import {
  expect,
  expectDeliveredTitles,
  getBikeCard,
  getButton,
  getPastTimestamp,
  getReminderCard,
  listScheduledNotifications,
  openReminder,
  openReminders,
  openTab,
  pickDate,
  pressButton,
  test,
  type Rider,
} from './support';

/** Presses a button that queues a write, and waits for the server's response to it. */
async function submitWrite(page: Page, buttonName: string) {
  const response = page.waitForResponse(
    (candidate) =>
      candidate.url().includes('/events') && candidate.request().method() !== 'OPTIONS',
  );
  await pressButton(page, buttonName);
  expect((await response).ok()).toBe(true);
}

/** 1,200 km on a 1,000 km limit. */
async function createBikeWithDueTires({ api }: Rider) {
  const bike = await api.createBike();
  await api.addReminder(bike.id, {
    type: 'tires',
    distanceM: 1_000_000,
    lastDoneAt: getPastTimestamp(30),
    distanceSinceDoneM: 1_200_000,
  });
  return bike;
}

test('acceptance 11: a 60-day sealant reminder last done 61 days ago is due with no rides', async ({
  page,
  rider,
}) => {
  await rider.api.createBike();
  await openReminders(page, rider);

  await pressButton(page, 'Add reminder');
  await page.getByRole('radio', { name: 'Sealant' }).click();
  await expect(page.getByRole('switch', { name: 'By distance' })).not.toBeChecked();
  await page.getByLabel('Time limit').fill('60');
  await pickDate(page, 'Last done', getPastTimestamp(61));
  await pressButton(page, 'Save reminder');

  const card = getReminderCard(page, 'Tubeless sealant');
  await expect(card.getByText('Due', { exact: true })).toBeVisible();
  await expect(card).toContainText('61 / 60 days');
  await expect(page.getByRole('tab', { name: 'Reminders, Sealant due' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getBikeCard(page)).toContainText('Sealant due');
});

test('a reminder stays 200 km over through syncs until its check', async ({ page, rider }) => {
  const bike = await rider.importBike();
  await rider.api.addReminder(bike.id, {
    type: 'tires',
    distanceM: 1_000_000,
    lastDoneAt: getPastTimestamp(5),
  });
  await rider.addRide(bike, { distanceM: 600_000, startAt: getPastTimestamp(3) });
  await rider.addRide(bike, { distanceM: 600_000, startAt: getPastTimestamp(2) });
  await rider.api.syncStrava();
  await rider.api.syncStrava();
  await openReminders(page, rider);
  await expect(
    getReminderCard(page, 'Tire wear').getByText('200 km over', { exact: true }),
  ).toBeVisible();

  await submitWrite(page, 'Done: Tire wear');

  await expect(getReminderCard(page, 'Tire wear')).toContainText('1,000 km left');
});

test('Undo restores a reminder after its check', async ({ page, rider }) => {
  await createBikeWithDueTires(rider);
  await openReminders(page, rider);
  await submitWrite(page, 'Done: Tire wear');

  await submitWrite(page, 'Undo');

  await expect(getReminderCard(page, 'Tire wear')).toContainText('1,200 / 1,000 km');
});

test('removing a check from the timeline restores its reminder', async ({ page, rider }) => {
  await createBikeWithDueTires(rider);
  await openReminders(page, rider);
  await submitWrite(page, 'Done: Tire wear');

  await openTab(page, 'Timeline');
  await pressButton(page, /^Checked tire wear/);
  await pressButton(page, 'Remove entry');
  await submitWrite(page, 'Remove');

  await openTab(page, 'Reminders');
  await expect(getReminderCard(page, 'Tire wear')).toContainText('1,200 / 1,000 km');
});

test('a deleted reminder’s check stays readable on the timeline', async ({ page, rider }) => {
  await createBikeWithDueTires(rider);
  await openReminders(page, rider);
  await pressButton(page, 'Tick off with a date or note: Tire wear');
  await page.getByLabel('Note (optional)').fill('New rear tire');
  await submitWrite(page, 'Save as done');

  await openReminder(page, 'Tire wear');
  await pressButton(page, 'Delete reminder');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No reminders yet')).toBeVisible();
  await openTab(page, 'Timeline');
  await expect(getButton(page, /^Checked tire wear/)).toContainText('New rear tire');
});

test('a check entered 19 days and 400 km late counts from its own date', async ({
  page,
  rider,
}) => {
  const checkedAt = getPastTimestamp(19);
  const bike = await rider.api.createBike({ odometerM: 3_700_000 });
  await rider.api.addReminder(bike.id, {
    type: 'brake_pads',
    distanceM: 1_500_000,
    days: 60,
    lastDoneAt: getPastTimestamp(50),
  });
  await rider.api.logEvent(bike.id, { kind: 'ride', distanceM: 300_000, at: checkedAt });
  await rider.api.logEvent(bike.id, { kind: 'ride', distanceM: 400_000, at: getPastTimestamp(9) });
  await openReminders(page, rider);

  await pressButton(page, 'Tick off with a date or note: Brake pads');
  await pickDate(page, 'When', checkedAt);
  await submitWrite(page, 'Save as done');

  // Checked at 4,000 km and now at 4,400 km, so it is next due at 5,500 km.
  await expect(getReminderCard(page, 'Brake pads')).toContainText('1,100 km or 41 days left');
});

test('a limit that was saved switched off keeps its value', async ({ page, rider }) => {
  await rider.api.createBike();
  await openReminders(page, rider);
  await pressButton(page, /^Add Battery/);
  await openReminder(page, 'Battery');
  await page.getByRole('switch', { name: 'By time' }).click();
  await pressButton(page, 'Save reminder');
  await expect(getReminderCard(page, 'Battery')).toContainText('500 km left');

  await openReminder(page, 'Battery');
  await page.getByRole('switch', { name: 'By time' }).click();

  await expect(page.getByLabel('Time limit')).toHaveValue('30');
});

test('a limit that is switched on without a value takes the focus', async ({ page, rider }) => {
  await createBikeWithDueTires(rider);
  await openReminders(page, rider);
  await openReminder(page, 'Tire wear');

  await page.getByRole('switch', { name: 'By time' }).click();

  await expect(page.getByLabel('Time limit')).toBeFocused();
});

test('the degrease reminder follows the fitted chain and resets only that one', async ({
  page,
  rider,
}) => {
  const bike = await rider.api.createBike({
    chain: { kind: 'oil', distanceSinceDegreaseM: 400_000 },
  });
  const chainB = await rider.api.addChain(bike.id, { kind: 'oil', distanceSinceDegreaseM: 50_000 });
  await openReminders(page, rider);
  await expect(getReminderCard(page, 'Degrease')).toContainText('400 / 500 km');
  await rider.api.logEvent(bike.id, { kind: 'fit', chainId: chainB.id });
  await expect(getReminderCard(page, 'Degrease')).toContainText('50 / 500 km');

  await submitWrite(page, 'Done: Degrease');

  expect((await rider.api.getBike(bike.id)).chains).toMatchObject([
    { label: 'Chain A', distanceSinceDegreaseM: 400_000 },
    { label: 'Chain B', distanceSinceDegreaseM: 0 },
  ]);
});

test('fitting a waxed chain pauses the degrease reminder and cancels its alert', async ({
  page,
  rider,
}) => {
  const bike = await rider.api.createBike({ chain: { kind: 'oil' } });
  await rider.api.addReminder(bike.id, { type: 'degrease', label: 'Monthly', days: 30 });
  const waxedChain = await rider.api.addChain(bike.id);
  await openReminders(page, rider);
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(1);

  await rider.api.logEvent(bike.id, { kind: 'fit', chainId: waxedChain.id });

  await expect(getReminderCard(page, 'Monthly')).toContainText('Chain B is waxed');
  await expect.poll(() => listScheduledNotifications(page)).toEqual([]);
  await expectDeliveredTitles(page, []);
});

test('a time limit schedules an alert for 08:00 on its day, with no rides', async ({
  page,
  rider,
}) => {
  await rider.api.createBike();
  await openReminders(page, rider);

  await pressButton(page, /^Add Tubeless sealant/);

  const expectedFireAtMs = addDays(new Date(), 90).setHours(8, 0, 0, 0);
  await expect
    .poll(() => listScheduledNotifications(page))
    .toMatchObject([{ title: 'Tubeless sealant due: Road Bike', fireAtMs: expectedFireAtMs }]);
});

test('a helper reads a reminder and logs its check, but cannot edit it', async ({
  page,
  rider,
  secondRider,
}) => {
  const bike = await createBikeWithDueTires(rider);
  await secondRider.api.joinBike(bike);
  await openReminders(page, secondRider);

  await openReminder(page, 'Tire wear');
  const details = page.getByRole('dialog', { name: 'Tire wear' });
  await expect(details).toContainText('Every 1,000 km');
  await expect(details.getByRole('textbox')).toHaveCount(0);
  await details.getByText('Close').click();
  await submitWrite(page, 'Done: Tire wear');

  const { events } = await rider.api.getBike(bike.id);
  expect(events[0]).toMatchObject({ kind: 'check', actorName: 'Sam Okafor' });
});
