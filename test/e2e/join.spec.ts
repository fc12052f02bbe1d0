import { readFile } from 'node:fs/promises';

import {
  answerCameraPrompt,
  approveConsent,
  createSharedBike,
  decodeQrCode,
  expect,
  getButton,
  openApp,
  openBike,
  openConsentPage,
  pressButton,
  scanQrCode,
  test,
} from './support';

async function openShareScreen(page, owner) {
  await openApp(page, owner);
  await openBike(page);
  await pressButton(page, 'Share bike');
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
}

test('the rendered QR, decoded from a screenshot, joins the bike', async ({
  page,
  secondPage,
  rider,
  secondRider,
}) => {
  await rider.api.createBike();
  await openShareScreen(page, rider);
  await openApp(secondPage, secondRider);
  await pressButton(secondPage, /Join with their code/);
  await answerCameraPrompt(secondPage, 'accept');

  await scanQrCode(secondPage, await decodeQrCode(await page.screenshot()));
  await pressButton(secondPage, 'Confirm');

  await expect(secondPage.getByRole('heading', { name: 'Road Bike' })).toBeVisible();
  await expect(getButton(page, 'Revoke Sam Okafor')).toBeVisible();
});

test('the sent QR image holds the join link', async ({ page, rider }) => {
  const bike = await rider.api.createBike();
  await openShareScreen(page, rider);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Send QR image'),
  ]);

  const image = await readFile(await download.path());
  expect(await decodeQrCode(image)).toBe(`quietlink://join/${bike.shareCode}`);
});

test('the predecessor of a regenerated code matches no bike', async ({
  page,
  secondPage,
  rider,
  secondRider,
}) => {
  const bike = await rider.api.createBike();
  await openShareScreen(page, rider);
  await openApp(secondPage, secondRider);

  await pressButton(page, 'Regenerate');
  await pressButton(page, 'Regenerate code');
  await expect(page.getByText('New code ready')).toBeVisible();
  await secondPage.goto(`/#join/${bike.shareCode}`);

  await expect(secondPage.getByText('No bike matches that code')).toBeVisible();
});

test('the link of a joined bike leads to that bike', async ({ page, rider, secondRider }) => {
  const bike = await createSharedBike(secondRider, [rider]);
  await openApp(page, rider);

  await page.goto(`/#join/${bike.shareCode}`);
  await pressButton(page, 'Open bike');

  await expect(page.getByRole('heading', { name: 'Road Bike' })).toBeVisible();
});

test('a link opens Join after the first sign-in of a new user, and only once', async ({
  page,
  rider,
  strava,
}) => {
  const bike = await rider.api.createBike();
  const athlete = await strava.createAthlete({ firstName: 'Jo', lastName: 'Lindqvist' });

  await page.goto(`/#join/${bike.shareCode}`);
  await approveConsent(await openConsentPage(page), athlete);
  await pressButton(page, 'Confirm');
  await expect(page.getByRole('heading', { name: 'Road Bike' })).toBeVisible();
  await page.reload();

  await expect(getButton(page, /^Road Bike/)).toBeVisible();
});
