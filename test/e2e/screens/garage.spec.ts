import {
  checkScreen,
  expect,
  getBikeCard,
  getPastTimestamp,
  pressSyncButton,
  signIn,
  test,
} from '../support';

const LONG_NAME = 'Specialized S-Works Tarmac SL8 Dura-Ace Di2 Team Replica 56c';
const LONG_NICKNAME = 'The very fast one for Sunday group rides';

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
  await signIn(page, rider.athlete);
  await expect(getBikeCard(page)).toBeVisible();
  await checkScreen(page, 'garage');

  await rider.api.addChain(roadBike.id, { presetId: wax.id });
  await pressSyncButton(page);
  await expect(page.getByRole('button', { name: /^Fit Chain B/ })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Log oil/ }).click();
  await page.getByRole('button', { name: 'Save oil' }).click();
  await expect(getBikeCard(page, 'Commuter')).toContainText('Pending');
  await checkScreen(page, 'garage-offline');
});

test('garage with long names, no preset and no chain', async ({ page, rider }) => {
  const longBike = await rider.api.createBike({
    name: LONG_NAME,
    odometerM: 123_456_000,
    chain: { distanceSinceApplyM: 123_456_000 },
  });
  await rider.api.setNickname('bike', longBike.id, LONG_NICKNAME);
  const bareBike = await rider.api.createBike({ name: 'Winter Bike', odometerM: 912_000 });
  await rider.api.logEvent(bareBike.id, { kind: 'shelve', chainId: bareBike.chains[0]?.id });
  await signIn(page, rider.athlete);
  await expect(page.getByText('No chain fitted')).toBeVisible();
  await checkScreen(page, 'garage-long-names');

  await page.getByRole('button', { name: /^The very fast one/ }).click();
  await checkScreen(page, 'bike-header-long-names');
});

test('garage with many bikes', async ({ page, rider, secondRider }) => {
  for (const name of ['Racer', 'Gravel', 'Tourer', 'Tandem', 'Cargo', 'Folder', 'Hardtail']) {
    await rider.api.joinBike(await secondRider.api.createBike({ name }));
  }
  await signIn(page, rider.athlete);
  await expect(page.getByText('Shared with me')).toBeVisible();
  await checkScreen(page, 'garage-many-bikes');

  await page.getByRole('radio', { name: /^Need attention/ }).click();
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  await checkScreen(page, 'garage-nothing-due');

  await page.getByLabel('Search by bike or owner').fill('unicycle');
  await expect(page.getByText('No bike matches')).toBeVisible();
  await checkScreen(page, 'garage-no-match');
});

test('garage with Strava notices', async ({ page, rider, strava }) => {
  await rider.importBike({ chain: { presetId: (await rider.api.createPreset()).id } });
  await signIn(page, rider.athlete, ['activity:read_all']);
  await expect(page.getByRole('button', { name: 'Ask again' })).toBeVisible();
  await checkScreen(page, 'garage-missing-permission');

  await strava.withdrawAccess(rider.athlete.id);
  await pressSyncButton(page);
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
  await checkScreen(page, 'garage-reconnect');
});

test('empty garage and Add bike', async ({ page, rider }) => {
  await signIn(page, rider.athlete);
  await expect(page.getByText('No bikes yet')).toBeVisible();
  await checkScreen(page, 'garage-empty');

  await page.getByRole('button', { name: 'Add a bike by hand' }).click();
  await checkScreen(page, 'add-bike');

  await page.getByRole('radio', { name: 'Oiled' }).click();
  await page.getByLabel('Since last oil').fill('1,000');
  await page.getByRole('button', { name: 'Save bike' }).click();
  await expect(page.getByText('Give the bike a name')).toBeVisible();
  await checkScreen(page, 'add-bike-invalid');
});

test('bike menu and its sheets', async ({ page, rider, strava }) => {
  await rider.api.createBike({ name: 'Town Bike', odometerM: 1_930_000 });
  await rider.importBike({ odometerM: 8_412_000 });
  await strava.addBike(rider.athlete.id, { name: 'Commuter', initialDistanceM: 3_067_000 });
  await signIn(page, rider.athlete);
  await page.getByRole('button', { name: /^Town Bike/ }).click();
  const menuButton = page.getByRole('button', { name: 'Bike options' });
  await menuButton.click();
  await checkScreen(page, 'bike-menu');

  await page.getByRole('button', { name: 'Rename bike' }).click();
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  await checkScreen(page, 'rename-bike');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await menuButton.click();
  await page.getByRole('button', { name: 'Link to Strava' }).click();
  await expect(page.getByRole('radio', { name: 'Commuter' })).toBeVisible();
  await checkScreen(page, 'link-bike');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await menuButton.click();
  await page.getByRole('button', { name: 'Delete bike' }).click();
  await expect(page.getByText('Delete Town Bike?')).toBeVisible();
  await checkScreen(page, 'delete-bike');
});
