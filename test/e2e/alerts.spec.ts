import type { Page } from '@playwright/test';

import {
  expect,
  expectDeliveredTitles,
  getPastTimestamp,
  launchFromNotification,
  listScheduledNotifications,
  openApp,
  test,
  type Rider,
} from './support';

const FORECAST_TITLE = 'Wax is probably due: Road Bike';

/** A linked bike at 260 of 300 km, with one recent ride. */
async function importRiddenBike(rider: Rider) {
  const preset = await rider.api.createPreset();
  const bike = await rider.importBike({
    chain: { presetId: preset.id, distanceSinceApplyM: 240_000 },
  });
  await rider.addRide(bike, { distanceM: 20_000 });
  return bike;
}

async function waitForScheduledNotification(page: Page, title: string) {
  await expect.poll(() => listScheduledNotifications(page)).toMatchObject([{ title }]);
  return (await listScheduledNotifications(page))[0];
}

test('a Strava ride that crosses 90% alerts once, and the alert opens the bike', async ({
  page,
  rider,
}) => {
  const bike = await importRiddenBike(rider);
  await page.setViewportSize({ width: 900, height: 844 });
  await openApp(page, rider);
  await waitForScheduledNotification(page, FORECAST_TITLE);

  await rider.addRide(bike, { distanceM: 15_000 });
  await expectDeliveredTitles(page, ['Wax due: Road Bike']);
  await page.reload();
  await page.getByRole('region', { name: 'Delivered' }).getByRole('button').click();

  await expect(page.getByRole('tab', { name: /^Chains/, selected: true })).toBeVisible();
  await expectDeliveredTitles(page, ['Wax due: Road Bike']);
  expect(await listScheduledNotifications(page)).toEqual([]);
});

test('the forecast is delivered at its time without a connection', async ({
  context,
  page,
  rider,
}) => {
  await importRiddenBike(rider);
  await openApp(page, rider);
  const forecast = await waitForScheduledNotification(page, FORECAST_TITLE);

  await context.setOffline(true);
  await page.clock.setSystemTime(forecast.fireAtMs);

  await expectDeliveredTitles(page, [FORECAST_TITLE]);
});

test('a reminder’s alert opens the Reminders tab from a cold start', async ({ page, rider }) => {
  const bike = await rider.api.createBike();
  await rider.api.addReminder(bike.id, {
    type: 'sealant',
    days: 60,
    lastDoneAt: getPastTimestamp(30),
  });
  await openApp(page, rider);
  const reminder = await waitForScheduledNotification(page, 'Tubeless sealant due: Road Bike');

  await launchFromNotification(page, reminder);

  await expect(page.getByRole('tab', { name: /^Reminders/, selected: true })).toBeVisible();
});
