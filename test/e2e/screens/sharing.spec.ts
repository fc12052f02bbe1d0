import {
  answerCameraPrompt,
  checkScreen,
  createSharedBike,
  expect,
  getButton,
  LONG_BIKE_NAME,
  LONG_BIKE_NICKNAME,
  openApp,
  openBike,
  openTab,
  pressButton,
  scanQrCode,
  test,
} from '../support';

test('share screen', async ({ page, rider, secondRider, createRider }) => {
  const bike = await rider.importBike();
  await openApp(page, rider);
  await openBike(page);
  await pressButton(page, 'Share bike');
  await expect(page.getByText(/^Nobody else yet/)).toBeVisible();
  await checkScreen(page, 'share-empty');

  const mechanic = await createRider({ firstName: 'Jo', lastName: 'Lindqvist' });
  await secondRider.api.joinBike(bike);
  await mechanic.api.joinBike(bike);
  await expect(getButton(page, 'Revoke Jo Lindqvist')).toBeVisible();
  await checkScreen(page, 'share');

  await pressButton(page, 'Revoke Sam Okafor');
  await checkScreen(page, 'share-revoke');

  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await pressButton(page, 'Regenerate');
  await expect(getButton(page, 'Regenerate code')).toBeDisabled();
  await checkScreen(page, 'share-regenerate-offline');
});

test('join screen with the camera', async ({ page, rider, secondRider }) => {
  const bike = await secondRider.api.createBike({ name: 'Gravel Bike' });
  const longBike = await secondRider.api.createBike({ name: LONG_BIKE_NAME });
  await openApp(page, rider);
  await pressButton(page, /Join with their code/);
  await checkScreen(page, 'join-camera-not-asked');

  await answerCameraPrompt(page, 'accept');
  await page.getByLabel('Share code').fill(bike.shareCode);
  await expect(page.getByText('Owned by Sam Okafor')).toBeVisible();
  await checkScreen(page, 'join-preview');

  await page.getByLabel('Share code').fill('K7M');
  await scanQrCode(page, 'WIFI:S:Workshop;;');
  await expect(page.getByText('That isn’t a Quietlink QR code')).toBeVisible();
  await checkScreen(page, 'join-foreign-qr');

  await scanQrCode(page, `quietlink://join/${longBike.shareCode}`);
  await expect(page.getByText(LONG_BIKE_NAME)).toBeVisible();
  await checkScreen(page, 'join-scanned');
});

test('join screen without the camera', async ({ page, rider }) => {
  const bike = await rider.api.createBike();
  await openApp(page, rider);
  await pressButton(page, /^Join/);
  await answerCameraPrompt(page, 'dismiss');
  await page.getByLabel('Share code').fill('AAAAAA');
  await expect(page.getByText('No bike matches that code')).toBeVisible();
  await checkScreen(page, 'join-invalid-code');

  await page.context().setOffline(true);
  await expect(page.getByText('Joining needs a connection')).toBeVisible();
  await page.getByLabel('Share code').fill(bike.shareCode);
  await checkScreen(page, 'join-offline');

  await page.context().setOffline(false);
  await expect(page.getByText('That’s the code of your own bike.')).toBeVisible();
  await checkScreen(page, 'join-own-bike');
});

test('people, nicknames and leaving', async ({ page, rider, secondRider, createRider }) => {
  const otherSam = await createRider({ firstName: 'Sam', lastName: 'Okafor' });
  const mechanic = await createRider({ firstName: 'Jo', lastName: 'Lindqvist' });
  await createSharedBike(rider, [secondRider, otherSam]);
  const longBike = await createSharedBike(mechanic, [rider], {
    name: LONG_BIKE_NAME,
    odometerM: 123_456_000,
  });
  await rider.api.setNickname('bike', longBike.id, LONG_BIKE_NICKNAME);
  await rider.api.setNickname('user', longBike.ownerId, 'Shop');
  await openApp(page, rider);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Mute Shop (Jo Lindqvist)' }).click();
  await expect(page.getByText('Muted', { exact: true })).toBeVisible();
  await checkScreen(page, 'people');

  await pressButton(page, 'Nickname for Shop (Jo Lindqvist)');
  await checkScreen(page, 'nickname-person');

  await pressButton(page, 'Cancel');
  await openTab(page, 'Garage');
  await openBike(page, LONG_BIKE_NICKNAME);
  await pressButton(page, 'Set a nickname');
  await checkScreen(page, 'nickname-bike');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Bike options');
  await pressButton(page, /^Leave bike/);
  await expect(page.getByText('Leave this bike?')).toBeVisible();
  await checkScreen(page, 'leave-bike');
});

test('the people of a mechanic', async ({ page, rider, createRider }) => {
  for (const firstName of ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay', 'Zoë']) {
    await createSharedBike(await createRider({ firstName, lastName: 'Marsh' }), [rider]);
  }
  await openApp(page, rider);
  await openTab(page, 'Settings');
  await expect(getButton(page, 'Show 2 more people')).toBeVisible();
  await checkScreen(page, 'people-many');

  await page.getByLabel('Person or bike').fill('tandem');
  await expect(page.getByText(/^Nobody matches/)).toBeVisible();
  await checkScreen(page, 'people-no-match');
});
