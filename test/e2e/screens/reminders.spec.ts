import {
  checkScreen,
  expect,
  getPastTimestamp,
  getReminderCard,
  openReminder,
  openReminders,
  pickDate,
  pressButton,
  test,
  type Rider,
} from '../support';

const LONG_LABEL = 'Rear, sintered compound with cooling fins, for winter riding';
const LONG_NICKNAME = 'Alex from the Tuesday evening chain gang';

async function createBikeWithReminders({ api }: Rider) {
  const bike = await api.createBike({ odometerM: 8_002_000 });
  await api.logEvent(bike.id, { kind: 'ride', distanceM: 246_000, at: getPastTimestamp(12) });
  await api.logEvent(bike.id, { kind: 'ride', distanceM: 164_000, at: getPastTimestamp(3) });
  const lastDoneAt = getPastTimestamp(18);
  await api.addReminder(bike.id, { type: 'brake_pads', distanceM: 500_000, days: 90, lastDoneAt });
  await api.addReminder(bike.id, { type: 'tires', distanceM: 1_000_000, lastDoneAt });
  await api.addReminder(bike.id, { type: 'sealant', days: 60, lastDoneAt: getPastTimestamp(61) });
  await api.addReminder(bike.id, { type: 'degrease', distanceM: 500_000 });
  return bike;
}

test('empty reminders and the new reminder editor', async ({ page, rider }) => {
  await rider.api.createBike();
  await openReminders(page, rider);
  await checkScreen(page, 'reminders-empty');

  await pressButton(page, 'Add reminder');
  await checkScreen(page, 'reminder-new');

  await page.getByLabel('Time limit').fill('0');
  await pickDate(page, 'Last done', getPastTimestamp(40));
  await pressButton(page, 'Save reminder');
  await expect(page.getByText(/whole number of days/)).toBeVisible();
  await checkScreen(page, 'reminder-invalid');

  await page.getByRole('radio', { name: 'Degrease' }).click();
  await page.getByRole('switch', { name: 'By distance' }).click();
  await page.getByRole('switch', { name: 'By time' }).click();
  await expect(page.getByText('Switch on distance, time or both')).toBeVisible();
  await checkScreen(page, 'reminder-no-limit');
});

test('reminders of the owner', async ({ page, rider }) => {
  await createBikeWithReminders(rider);
  await openReminders(page, rider);
  await checkScreen(page, 'reminders');

  await openReminder(page, 'Brake pads');
  await checkScreen(page, 'reminder-editor');

  await pressButton(page, 'Delete reminder');
  await checkScreen(page, 'reminder-delete');
  await pressButton(page, 'Delete');
  await expect(getReminderCard(page, 'Brake pads')).toBeHidden();

  await page.context().setOffline(true);
  await pressButton(page, 'Tick off with a date or note: Tire wear');
  await checkScreen(page, 'reminder-check');

  await pressButton(page, 'Save as done');
  await expect(getReminderCard(page, 'Tire wear')).toContainText('Pending');
  await page.getByText('Adding a reminder needs a connection').scrollIntoViewIfNeeded();
  await checkScreen(page, 'reminders-offline');
});

test('reminders of a helper', async ({ page, rider, secondRider }) => {
  const bike = await rider.api.createBike({ odometerM: 123_456_000 });
  await secondRider.api.joinBike(bike);
  await secondRider.api.setNickname('user', bike.ownerId, LONG_NICKNAME);
  await openReminders(page, secondRider);
  await checkScreen(page, 'reminders-helper-empty');

  await rider.api.addReminder(bike.id, {
    type: 'brake_pads',
    label: LONG_LABEL,
    distanceM: 100_000_000,
    days: 1000,
    lastDoneAt: getPastTimestamp(1200),
    distanceSinceDoneM: 123_456_000,
  });
  await expect(getReminderCard(page, 'Brake pads')).toBeVisible();
  await checkScreen(page, 'reminders-helper-long');

  await openReminder(page, 'Brake pads');
  await checkScreen(page, 'reminder-details');
});
