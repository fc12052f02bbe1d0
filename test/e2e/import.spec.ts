import {
  expect,
  getBikeCard,
  getButton,
  getPastTimestamp,
  openApp,
  openBike,
  pressButton,
  pressSyncButton,
  signIn,
  test,
} from './support';

test('acceptance 2: import needs a chain kind, and an oiled chain has a degrease counter', async ({
  page,
  strava,
}) => {
  await signIn(page, await strava.createAthlete({ bikes: [{ name: 'Commuter' }] }));
  await page.getByRole('checkbox', { name: 'Commuter' }).click();
  const saveButton = getButton(page, 'Add 1 bike');
  await expect(saveButton).toBeDisabled();

  await page.getByRole('radio', { name: 'Oiled' }).click();
  await saveButton.click();
  await openBike(page, 'Commuter');

  await expect(page.getByRole('group', { name: 'Since degrease: 0 km' })).toBeVisible();
});

test('rides from before an import are not added to its initial values', async ({
  page,
  rider,
  strava,
}) => {
  const athleteId = rider.athlete.id;
  const { id: gearId } = await strava.addBike(athleteId, {
    name: 'Road Bike',
    initialDistanceM: 3_400_000,
  });
  for (const ageDays of [20, 10, 3]) {
    await strava.addRide(athleteId, {
      gearId,
      distanceM: 200_000,
      startAt: getPastTimestamp(ageDays),
    });
  }
  await rider.api.createPreset();
  await openApp(page, rider);
  await pressButton(page, 'Import from Strava');
  await page.getByRole('checkbox', { name: 'Road Bike' }).click();
  await page.getByRole('radio', { name: 'Waxed' }).click();
  await pressButton(page, /^Wax:/);
  await page.getByRole('radio', { name: 'Hot wax' }).click();
  await page.getByLabel('Since last wax').fill('120');
  await pressButton(page, 'Add 1 bike');
  await expect(getBikeCard(page)).toContainText('120 / 300 km');
  await rider.api.waitForStravaSync();

  await strava.addRide(athleteId, { gearId, distanceM: 30_000 });
  await pressSyncButton(page);

  await expect(getBikeCard(page)).toContainText('150 / 300 km');
  await openBike(page);
  await expect(page.getByText('4,030 km · Strava')).toBeVisible();
});

test('a bike that is linked during import keeps its counter and gains Strava rides', async ({
  page,
  rider,
  strava,
}) => {
  const bike = await rider.api.createBike({ chain: { distanceSinceApplyM: 100_000 } });
  await strava.addBike(rider.athlete.id, { name: 'Canyon', initialDistanceM: 900_000 });
  await openApp(page, rider);
  await pressButton(page, /^Import/);
  await page.getByRole('checkbox', { name: 'Canyon' }).click();
  await pressButton(page, /^Add as/);
  await pressButton(page, /^Link to Road Bike/);
  await pressButton(page, 'Add 1 bike');
  await expect(page.getByText('Imported 1 bike')).toBeVisible();

  await rider.addRide(await rider.api.getBike(bike.id), { distanceM: 30_000 });
  await pressSyncButton(page);

  await expect(page.getByTestId('bike-card')).toContainText('130 km since wax');
});
