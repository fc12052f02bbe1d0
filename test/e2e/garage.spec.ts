import {
  expect,
  expectDeliveredTitles,
  getBikeCard,
  getButton,
  openApp,
  openBike,
  pressButton,
  pressSyncButton,
  signIn,
  test,
} from './support';

test('acceptance 1: a new account’s garage is empty and offers both add actions', async ({
  page,
  strava,
}) => {
  await signIn(page, await strava.createAthlete({ firstName: 'Jo' }));

  await pressButton(page, 'Skip');

  await expect(page.getByText('No bikes yet')).toBeVisible();
  await expect(getButton(page, 'Import from Strava')).toBeVisible();
  await expect(getButton(page, 'Add a bike by hand')).toBeVisible();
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
  await openApp(page, rider);

  await pressButton(page, /^Log wax/);
  await pressButton(page, 'Save wax');

  await expect(getBikeCard(page).getByText('0 / 300 km', { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await rider.api.getBike(bike.id)).events[0])
    .toMatchObject({ kind: 'wax', presetId: preset.id });
});

test('a bike is added by hand, renamed and deleted', async ({ page, rider }) => {
  await openApp(page, rider);
  await pressButton(page, 'Add a bike by hand');
  await page.getByLabel('Name', { exact: true }).fill('Tandem');
  await page.getByRole('radio', { name: 'Waxed' }).click();
  await pressButton(page, 'Save bike');
  await openBike(page, 'Tandem');

  await pressButton(page, 'Bike options');
  await pressButton(page, 'Rename bike');
  await page.getByLabel('Name', { exact: true }).fill('Cargo Bike');
  await pressButton(page, 'Save name');
  await expect(page.getByRole('heading', { name: 'Cargo Bike' })).toBeVisible();

  await pressButton(page, 'Bike options');
  await pressButton(page, 'Delete bike');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No bikes yet')).toBeVisible();
  expect((await rider.api.getAccount()).bikeIds).toEqual([]);
});
