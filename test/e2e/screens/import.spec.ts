import {
  checkScreen,
  endRateLimitPause,
  expect,
  getButton,
  LONG_BIKE_NAME,
  openApp,
  pressButton,
  signIn,
  test,
} from '../support';

test('import form', { tag: '@strava-faults' }, async ({ page, rider, strava }) => {
  await rider.api.createPreset();
  await strava.addBike(rider.athlete.id, { name: 'Road Bike', initialDistanceM: 8_412_000 });
  await strava.addBike(rider.athlete.id, { name: 'Commuter', initialDistanceM: 3_067_000 });
  await rider.importBike({ name: 'Hardtail', odometerM: 912_000 });
  await openApp(page, rider);
  await pressButton(page, /^Import/);
  await page.getByRole('checkbox', { name: 'Road Bike' }).click();
  await page.getByRole('radio', { name: 'Waxed' }).click();
  await pressButton(page, /^Wax:/);
  await page.getByRole('radio', { name: 'Hot wax' }).click();
  await page.getByLabel('Since last wax').fill('120');
  await page.getByRole('checkbox', { name: 'Commuter' }).click();
  await checkScreen(page, 'import');

  await page.getByRole('group', { name: 'Commuter' }).getByRole('radio', { name: 'Oiled' }).click();
  await strava.setFaults({ isRateLimited: true });
  await pressButton(page, 'Add 2 bikes');
  await expect(page.getByText('Couldn’t add Road Bike')).toBeVisible();
  await checkScreen(page, 'import-failed');
});

test('import form with a link target', async ({ page, rider, strava }) => {
  await rider.api.createBike({ name: 'Town Bike', odometerM: 1_930_000 });
  await strava.addBike(rider.athlete.id, { name: LONG_BIKE_NAME, initialDistanceM: 123_456_000 });
  await openApp(page, rider);
  await pressButton(page, /^Import/);
  await page.getByRole('checkbox', { name: LONG_BIKE_NAME }).click();
  await pressButton(page, /^Add as/);
  await checkScreen(page, 'import-target-sheet');

  await pressButton(page, /^Link to Town Bike/);
  await expect(page.getByText(/It keeps its chains/)).toBeVisible();
  await checkScreen(page, 'import-link');
});

test('import without a list', { tag: '@strava-faults' }, async ({ page, rider, strava }) => {
  await openApp(page, rider);
  await strava.setFaults({ isRateLimited: true });
  await pressButton(page, 'Import from Strava');
  await expect(page.getByText('Strava is busy')).toBeVisible();
  await checkScreen(page, 'import-busy');

  await strava.setFaults({ isApiUnavailable: true });
  await endRateLimitPause();
  await pressButton(page, 'Try again');
  await expect(page.getByText('Couldn’t load your Strava bikes')).toBeVisible();
  await checkScreen(page, 'import-error');

  await strava.setFaults({});
  await pressButton(page, 'Try again');
  await expect(page.getByText('No bikes on Strava')).toBeVisible();
  await checkScreen(page, 'import-empty');

  // The handler never responds, so the request stays pending.
  await page.route('**/v1/strava/bikes', () => {});
  await pressButton(page, 'Check again');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await checkScreen(page, 'import-loading');

  await page.context().setOffline(true);
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await checkScreen(page, 'import-offline');
});

test('first run without the profile permission', async ({ page, strava }) => {
  await signIn(page, await strava.createAthlete({ firstName: 'Jo' }), ['profile:read_all']);
  await expect(getButton(page, 'Ask again')).toBeVisible();
  await checkScreen(page, 'import-missing-permission');
});
