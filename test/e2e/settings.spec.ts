import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

import { expect, getButton, openApp, openTab, signIn, test } from './support';

/** The browser's stand-in for the share sheet downloads the file. */
async function readSharedFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return readFile(await download.path(), 'utf8');
}

test('acceptance 12: after switching to miles, a 16.09 km counter shows 10.0 mi', async ({
  page,
  rider,
}) => {
  await rider.api.createBike({ chain: { distanceSinceApplyM: 16_090 } });
  await signIn(page, rider.athlete);
  await expect(page.getByText('16.1 km since wax')).toBeVisible();

  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Miles' }).click();

  await openTab(page, 'Garage');
  await expect(page.getByText('10.0 mi since wax')).toBeVisible();
  await expect.poll(async () => (await rider.api.getAccount()).user.unit).toBe('mi');
});

test('Export my data shares the account as JSON', async ({ page, rider }) => {
  await rider.api.createBike({ name: 'Road Bike' });
  await openApp(page, rider);
  await openTab(page, 'Settings');

  const json = await readSharedFile(getButton(page, /^Export my data/));

  expect(JSON.parse(json)).toMatchObject({
    user: { displayName: 'Alex Rivera' },
    bikes: [{ name: 'Road Bike' }],
  });
});

test('the service history is CSV in which a formula stays text', async ({ page, rider }) => {
  const bike = await rider.api.createBike({ name: 'Road Bike' });
  await rider.api.raiseFlag(bike.id, '=1+1');
  await openApp(page, rider);
  await openTab(page, 'Settings');

  const csv = await readSharedFile(getButton(page, /^Export history/));

  expect(csv).toContain("'=1+1");
});
