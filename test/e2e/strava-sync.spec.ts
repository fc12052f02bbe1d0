import {
  approveConsent,
  endRateLimitPause,
  expect,
  getBikeCard,
  getButton,
  openApp,
  openConsentPage,
  pressSyncButton,
  signIn,
  test,
  type Rider,
} from './support';

/** Imports a bike whose chain has the 300 km preset. */
async function importWaxedBike(rider: Rider, distanceSinceApplyM: number, name = 'Road Bike') {
  const preset = await rider.api.createPreset();
  return rider.importBike({ name, chain: { presetId: preset.id, distanceSinceApplyM } });
}

test('a ride that is deleted on Strava leaves the counter', async ({ page, rider }) => {
  const ride = await rider.addRide(await importWaxedBike(rider, 230_000), { distanceM: 50_000 });
  await openApp(page, rider);
  await expect(getBikeCard(page)).toContainText(/Wax due.*280 \/\s300\skm/);

  await rider.deleteRide(ride);
  await pressSyncButton(page);

  await expect(getBikeCard(page)).toContainText(/On track.*230 \/\s300\skm/);
});

test('a cropped ride counts with its new distance', async ({ page, rider }) => {
  const ride = await rider.addRide(await importWaxedBike(rider, 100_000), { distanceM: 120_000 });
  await openApp(page, rider);
  await expect(getBikeCard(page)).toContainText('220 / 300 km');

  await rider.editRide(ride, { distanceM: 80_000 });
  await pressSyncButton(page);

  await expect(getBikeCard(page)).toContainText('180 / 300 km');
});

test('a ride that moves to another bike without a webhook counts there', async ({
  page,
  rider,
}) => {
  const ride = await rider.addRide(await importWaxedBike(rider, 170_000), { distanceM: 30_000 });
  const commuter = await importWaxedBike(rider, 50_000, 'Commuter');
  await openApp(page, rider);
  await expect(getBikeCard(page)).toContainText('200 / 300 km');

  await rider.editRide(ride, { gearId: commuter.stravaGearId });
  await pressSyncButton(page);

  await expect(getBikeCard(page)).toContainText('170 / 300 km');
  await expect(getBikeCard(page, 'Commuter')).toContainText('80 / 300 km');
});

test(
  'after a 429 the garage says that Strava is busy, and the ride arrives by itself',
  { tag: '@strava-faults' },
  async ({ page, rider, strava }) => {
    const bike = await importWaxedBike(rider, 100_000);
    await rider.addRide(bike, { distanceM: 30_000, sendWebhook: false });
    await openApp(page, rider);
    await strava.setFaults({ isRateLimited: true });
    await pressSyncButton(page);
    await expect(page.getByText('Strava busy, retrying', { exact: true })).toBeVisible();

    await strava.setFaults({});
    await endRateLimitPause();

    await expect(getBikeCard(page)).toContainText('130 / 300 km');
    await expect(page.getByText('Strava busy, retrying')).toBeHidden();
  },
);

test('a private ride counts once its permission is given', async ({ page, rider }) => {
  const bike = await importWaxedBike(rider, 100_000);
  await signIn(page, rider.athlete, ['activity:read_all']);
  await expect(page.getByText('No permission to see your Strava rides')).toBeVisible();
  await rider.addRide(bike, { distanceM: 30_000, isPrivate: true });

  const consentPage = await openConsentPage(page, getButton(page, 'Ask again'));
  await approveConsent(consentPage, rider.athlete);

  await expect(getBikeCard(page)).toContainText('130 / 300 km');
  await expect(page.getByText(/^No permission/)).toBeHidden();
});

test('import lists the bikes once the profile permission is given', async ({ page, strava }) => {
  const athlete = await strava.createAthlete({ bikes: [{ name: 'Commuter' }] });
  await signIn(page, athlete, ['profile:read_all']);
  await expect(page.getByText('No permission to see your Strava profile')).toBeVisible();

  const consentPage = await openConsentPage(page, getButton(page, 'Ask again'));
  await approveConsent(consentPage, athlete);

  await expect(page.getByRole('checkbox', { name: 'Commuter' })).toBeVisible();
});

test('Reconnect counts the rides since access was withdrawn', async ({ page, rider, strava }) => {
  const bike = await importWaxedBike(rider, 100_000);
  await openApp(page, rider);
  await strava.withdrawAccess(rider.athlete.id);
  await rider.addRide(bike, { distanceM: 30_000 });
  await pressSyncButton(page);
  await expect(getBikeCard(page)).toContainText('Distance has stopped updating');

  const consentPage = await openConsentPage(page, getButton(page, 'Reconnect'));
  await approveConsent(consentPage, rider.athlete);

  await expect(getBikeCard(page)).toContainText('130 / 300 km');
  await expect(getBikeCard(page)).not.toContainText('Distance has stopped updating');
});
