import { readFile } from 'node:fs/promises';

import { approveConsent, expect, openConsentPage, signIn, test } from './support';
import { answerCameraPrompt, decodeQrCode, scanQrCode } from './support/qr-code';
import { createSharedBike, getButton } from './support/sharing';

async function openShareScreen(page, owner) {
  await signIn(page, owner.athlete);
  await getButton(page, /^Road Bike/).click();
  await getButton(page, 'Share bike').click();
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
  await signIn(secondPage, secondRider.athlete);
  await getButton(secondPage, /Join with their code/).click();
  await answerCameraPrompt(secondPage, 'accept');

  await scanQrCode(secondPage, await decodeQrCode(await page.screenshot()));
  await getButton(secondPage, 'Confirm').click();

  await expect(secondPage.getByRole('heading', { name: 'Road Bike' })).toBeVisible();
  await expect(getButton(page, 'Revoke Sam Okafor')).toBeVisible();
});

test('the sent QR image holds the join link', async ({ page, rider }) => {
  const bike = await rider.api.createBike();
  await openShareScreen(page, rider);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Send QR image').click(),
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
  await signIn(secondPage, secondRider.athlete);

  await getButton(page, 'Regenerate').click();
  await getButton(page, 'Regenerate code').click();
  await expect(page.getByText('New code ready')).toBeVisible();
  await secondPage.goto(`/#join/${bike.shareCode}`);

  await expect(secondPage.getByText('No bike matches that code')).toBeVisible();
});

test('the link of a joined bike leads to that bike', async ({ page, rider, secondRider }) => {
  const bike = await createSharedBike(secondRider, [rider]);
  await signIn(page, rider.athlete);

  await page.goto(`/#join/${bike.shareCode}`);
  await getButton(page, 'Open bike').click();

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
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('heading', { name: 'Road Bike' })).toBeVisible();
  await page.reload();

  await expect(getButton(page, /^Road Bike/)).toBeVisible();
});
