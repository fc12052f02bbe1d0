import {
  checkScreen,
  expect,
  getBikeCard,
  getButton,
  getPastTimestamp,
  LONG_BIKE_NAME,
  LONG_BIKE_NICKNAME,
  openApp,
  openBike,
  pressButton,
  pressSyncButton,
  signIn,
  test,
} from '../support';

test('garage with own and shared bikes', async ({ page, rider, secondRider }) => {
  const wax = await rider.api.createPreset();
  const oil = await rider.api.createPreset({ name: 'Wet lube', kind: 'oil', intervalM: 250_000 });
  const roadBike = await rider.importBike({
    odometerM: 8_412_000,
    chain: { presetId: wax.id, distanceSinceApplyM: 275_000 },
  });
  await rider.api.addReminder(roadBike.id, {
    type: 'sealant',
    days: 60,
    lastDoneAt: getPastTimestamp(61),
  });
  const commuter = await rider.api.createBike({
    name: 'Commuter',
    chain: { kind: 'oil', presetId: oil.id },
  });
  await rider.api.logEvent(commuter.id, { kind: 'ride', distanceM: 96_000 });
  const dripWax = await secondRider.api.createPreset({ name: 'Drip wax', intervalM: 200_000 });
  const gravelBike = await secondRider.importBike({
    name: 'Gravel Bike',
    chain: { presetId: dripWax.id, distanceSinceApplyM: 218_000 },
  });
  await secondRider.api.raiseFlag(gravelBike.id, 'Front tire loses air');
  await rider.api.joinBike(gravelBike);
  await rider.api.setNickname('bike', gravelBike.id, 'Red one');
  await openApp(page, rider);
  await expect(getBikeCard(page)).toBeVisible();
  await checkScreen(page, 'garage');

  await rider.api.addChain(roadBike.id, { presetId: wax.id });
  await pressSyncButton(page);
  await expect(getButton(page, /^Fit Chain B/)).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, /^Log oil/);
  await pressButton(page, 'Save oil');
  await expect(getBikeCard(page, 'Commuter')).toContainText('Pending');
  await checkScreen(page, 'garage-offline');
});

test('garage with long names, no preset and no chain', async ({ page, rider }) => {
  const longBike = await rider.api.createBike({
    name: LONG_BIKE_NAME,
    odometerM: 123_456_000,
    chain: { distanceSinceApplyM: 123_456_000 },
  });
  await rider.api.setNickname('bike', longBike.id, LONG_BIKE_NICKNAME);
  const bareBike = await rider.api.createBike({ name: 'Winter Bike', odometerM: 912_000 });
  await rider.api.logEvent(bareBike.id, { kind: 'shelve', chainId: bareBike.chains[0]?.id });
  await openApp(page, rider);
  await expect(page.getByText('No chain fitted')).toBeVisible();
  await checkScreen(page, 'garage-long-names');

  await openBike(page, LONG_BIKE_NICKNAME);
  await checkScreen(page, 'bike-header-long-names');
});

test('garage with many bikes', async ({ page, rider, secondRider }) => {
  for (const name of ['Racer', 'Gravel', 'Tourer', 'Tandem', 'Cargo', 'Folder', 'Hardtail']) {
    await rider.api.joinBike(await secondRider.api.createBike({ name }));
  }
  await openApp(page, rider);
  await expect(page.getByText('Shared with me')).toBeVisible();
  await checkScreen(page, 'garage-many-bikes');

  await page.getByRole('radio', { name: /^Needs attention/ }).click();
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  await checkScreen(page, 'garage-nothing-due');

  await page.getByLabel('Bike or owner').fill('unicycle');
  await expect(page.getByText('No bike matches')).toBeVisible();
  await checkScreen(page, 'garage-no-match');
});

test('garage with Strava notices', async ({ page, rider, strava }) => {
  await rider.importBike({ chain: { presetId: (await rider.api.createPreset()).id } });
  await signIn(page, rider.athlete, ['activity:read_all']);
  await expect(getButton(page, 'Ask again')).toBeVisible();
  await checkScreen(page, 'garage-missing-permission');

  await strava.withdrawAccess(rider.athlete.id);
  await pressSyncButton(page);
  await expect(getButton(page, 'Reconnect')).toBeVisible();
  await checkScreen(page, 'garage-reconnect');
});

test('empty garage and Add bike', async ({ page, rider }) => {
  await openApp(page, rider);
  await expect(page.getByText('No bikes yet')).toBeVisible();
  await checkScreen(page, 'garage-empty');

  await pressButton(page, 'Add a bike by hand');
  await checkScreen(page, 'add-bike');

  await page.getByRole('radio', { name: 'Oiled' }).click();
  await page.getByLabel('Since last oil').fill('1,000');
  await pressButton(page, 'Save bike');
  await expect(page.getByText('Give the bike a name')).toBeVisible();
  await checkScreen(page, 'add-bike-invalid');
});

test('bike menu and its sheets', async ({ page, rider, strava }) => {
  await rider.api.createBike({ name: 'Town Bike', odometerM: 1_930_000 });
  await rider.importBike({ odometerM: 8_412_000 });
  await strava.addBike(rider.athlete.id, { name: 'Commuter', initialDistanceM: 3_067_000 });
  await openApp(page, rider);
  await openBike(page, 'Town Bike');
  const menuButton = getButton(page, 'Bike options');
  await menuButton.click();
  await checkScreen(page, 'bike-menu');

  await pressButton(page, 'Rename bike');
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  await checkScreen(page, 'rename-bike');

  await pressButton(page, 'Cancel');
  await menuButton.click();
  await pressButton(page, /^Link to Strava/);
  await expect(page.getByRole('radio', { name: 'Commuter' })).toBeVisible();
  await checkScreen(page, 'link-bike');

  await pressButton(page, 'Cancel');
  await menuButton.click();
  await pressButton(page, 'Delete bike');
  await expect(page.getByText('Delete Town Bike?')).toBeVisible();
  await checkScreen(page, 'delete-bike');
});
