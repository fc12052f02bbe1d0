import {
  expect,
  expectDeliveredTitles,
  getBikeCard,
  pressSyncButton,
  signIn,
  test,
} from './support';

test('acceptance 1: a new account’s garage is empty and offers both add actions', async ({
  page,
  strava,
}) => {
  await signIn(page, await strava.createAthlete({ firstName: 'Jo' }));

  await page.getByRole('button', { name: 'Skip' }).click();

  await expect(page.getByText('No bikes yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import from Strava' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a bike by hand' })).toBeVisible();
});

test('acceptance 3: a synced 15 km ride takes a chain from 260 km to due', async ({
  page,
  rider,
}) => {
  const preset = await rider.api.createPreset();
  const bike = await rider.importBike({
    chain: { presetId: preset.id, distanceSinceApplyM: 260_000 },
  });
  await signIn(page, rider.athlete);
  await expect(getBikeCard(page)).toContainText('On track');

  await rider.addRide(bike, { distanceM: 15_000, sendWebhook: false });
  await pressSyncButton(page);

  await expect(getBikeCard(page)).toContainText('275 / 300 km');
  await expect(getBikeCard(page)).toContainText('Wax due');
  await expectDeliveredTitles(page, ['Wax due: Road Bike']);
});

test('a wax is logged from the garage in two taps', async ({ page, rider }) => {
  const preset = await rider.api.createPreset();
  const bike = await rider.api.createBike({
    chain: { presetId: preset.id, distanceSinceApplyM: 275_000 },
  });
  await signIn(page, rider.athlete);

  await page.getByRole('button', { name: /^Log wax/ }).click();
  await page.getByRole('button', { name: 'Save wax' }).click();

  await expect(getBikeCard(page).getByText('0 / 300 km', { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await rider.api.getBike(bike.id)).events[0])
    .toMatchObject({ kind: 'wax', presetId: preset.id });
});

test('a bike is added by hand, renamed and deleted', async ({ page, rider }) => {
  await signIn(page, rider.athlete);
  await page.getByRole('button', { name: 'Add a bike by hand' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Tandem');
  await page.getByRole('radio', { name: 'Waxed' }).click();
  await page.getByRole('button', { name: 'Save bike' }).click();
  await page.getByRole('button', { name: /^Tandem/ }).click();

  await page.getByRole('button', { name: 'Bike options' }).click();
  await page.getByRole('button', { name: 'Rename bike' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Cargo Bike');
  await page.getByRole('button', { name: 'Save name' }).click();
  await expect(page.getByRole('heading', { name: 'Cargo Bike' })).toBeVisible();

  await page.getByRole('button', { name: 'Bike options' }).click();
  await page.getByRole('button', { name: 'Delete bike' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No bikes yet')).toBeVisible();
  expect((await rider.api.getAccount()).bikeIds).toEqual([]);
});
