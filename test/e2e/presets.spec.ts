import { closeSheetWith, expect, openApp, openBike, openTab, pressButton, test } from './support';

test('a 200 mi preset stores 321,869 m, also after it is saved untouched in km', async ({
  page,
  rider,
}) => {
  await rider.api.client.PATCH('/v1/me', { body: { unit: 'mi' } });
  await openApp(page, rider);
  await openTab(page, 'Presets');

  await pressButton(page, 'New preset');
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  await page.getByLabel('Name', { exact: true }).fill('Race wax');
  await page.getByLabel('Reapply every').fill('200');
  await closeSheetWith(page, 'Save preset');
  expect((await rider.api.getAccount()).presets).toMatchObject([{ intervalM: 321_869 }]);

  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Kilometres' }).click();
  await openTab(page, 'Presets');
  await pressButton(page, /^Race wax.*322/);
  await closeSheetWith(page, 'Save preset');
  expect((await rider.api.getAccount()).presets).toMatchObject([{ intervalM: 321_869 }]);
});

test('a typed distance of 622 mi states the limit in miles, and 621 mi is stored', async ({
  page,
  rider,
}) => {
  await rider.api.client.PATCH('/v1/me', { body: { unit: 'mi' } });
  const bike = await rider.api.createBike();
  await openApp(page, rider);
  await openBike(page);
  await pressButton(page, 'Add distance');
  const sheet = page.getByRole('dialog', { name: 'Add distance' });

  await sheet.getByLabel('Distance', { exact: true }).fill('622');
  await pressButton(sheet, 'Save distance');
  await expect(sheet.getByText('Enter a distance up to 621 mi')).toBeVisible();

  await sheet.getByLabel('Distance', { exact: true }).fill('621');
  await pressButton(sheet, 'Save distance');
  await expect.poll(async () => (await rider.api.getBike(bike.id)).odometerM).toBe(999_403);
});

test('changing a preset from 300 to 250 km makes a chain at 240 km due, for its helper too', async ({
  page,
  secondPage,
  rider,
  secondRider,
}) => {
  const preset = await rider.api.createPreset({ intervalM: 300_000 });
  const chain = { presetId: preset.id, distanceSinceApplyM: 240_000 };
  await secondRider.api.joinBike(await rider.api.createBike({ chain }));
  await openApp(secondPage, secondRider);
  await expect(secondPage.getByText('240 / 300 km')).toBeVisible();
  await openApp(page, rider);

  await openTab(page, 'Presets');
  await pressButton(page, /^Hot wax/);
  await page.getByLabel('Reapply every').fill('250');
  await closeSheetWith(page, 'Save preset');

  await openTab(page, 'Garage');
  await expect(page.getByText('Wax due', { exact: true })).toBeVisible();
  await expect(secondPage.getByText('Wax due', { exact: true })).toBeVisible();
});

test('a product found from the Log sheet becomes the chain’s preset', async ({ page, rider }) => {
  await rider.api.createBike({ chain: { kind: 'oil' } });
  await openApp(page, rider);
  await pressButton(page, /^Log oil/);

  await pressButton(page, 'Oil: Choose');
  await pressButton(page, /^Search the catalogue/);
  await page.getByLabel('Brand or product').fill('Zéfal');
  await pressButton(page, /^Dry Lube Zefal/);
  await pressButton(page, 'Save oil');

  await expect(page.getByText('0 / 150 km')).toBeVisible();
  expect((await rider.api.getAccount()).presets).toMatchObject([
    { name: 'Zefal Dry Lube', kind: 'oil', intervalM: 150_000, catalogId: 'zefal-dry-lube' },
  ]);
});
