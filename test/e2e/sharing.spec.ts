import { expect, listDeliveredNotifications, signIn, test } from './support';
import { createSharedBike, getButton, openTab } from './support/sharing';

async function toggleMute(page, name) {
  await openTab(page, 'Settings');
  await Promise.all([
    page.waitForResponse('**/v1/mutes/*'),
    page.getByRole('switch', { name: `Mute ${name}` }).click(),
  ]);
}

async function raiseFlag(page, text) {
  await getButton(page, 'Flag a problem').click();
  await page.getByLabel('What’s wrong?').fill(text);
  await Promise.all([page.waitForResponse('**/flags'), getButton(page, 'Raise flag').click()]);
}

test('acceptance 7: a helper joins with a lowercase code, and their wax shows under their name', async ({
  page,
  secondPage,
  rider,
  secondRider,
}) => {
  const bike = await rider.api.createBike();
  const code = bike.shareCode.toLowerCase();
  await signIn(secondPage, secondRider.athlete);

  await getButton(secondPage, /Join with their code/).click();
  await secondPage
    .getByLabel('Share code')
    .pressSequentially(` ${code.slice(0, 3)}-${code.slice(3)} `);
  await getButton(secondPage, 'Confirm').click();
  await expect(secondPage.getByRole('heading', { name: 'Road Bike' })).toBeVisible();
  await getButton(secondPage, /^Log wax/).click();
  await getButton(secondPage, 'Save wax').click();

  await signIn(page, rider.athlete);
  await getButton(page, /^Road Bike/).click();
  await openTab(page, 'Timeline');
  await expect(getButton(page, /Waxed.*Sam Okafor/)).toBeVisible();
});

test('acceptance 8: a revoked helper loses the bike, and their entries keep their name', async ({
  page,
  secondPage,
  rider,
  secondRider,
}) => {
  const bike = await createSharedBike(rider, [secondRider]);
  await secondRider.api.logEvent(bike.id, { kind: 'wax', chainId: bike.chains[0].id });
  await signIn(secondPage, secondRider.athlete);
  await getButton(secondPage, /^Road Bike/).click();
  await signIn(page, rider.athlete);
  await getButton(page, /^Road Bike/).click();

  await getButton(page, 'Share bike').click();
  await getButton(page, 'Revoke Sam Okafor').click();
  await getButton(page, 'Revoke access').click();

  await expect(secondPage.getByText('No bikes yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Timeline');
  await expect(getButton(page, /Waxed.*Sam Okafor/)).toBeVisible();
});

test('acceptance 9: a muted person’s flag shows on the card, and never alerts', async ({
  secondPage,
  page,
  rider,
  secondRider,
}) => {
  await createSharedBike(rider, [secondRider]);
  await signIn(page, rider.athlete);
  await getButton(page, /^Road Bike/).click();
  await signIn(secondPage, secondRider.athlete);

  await toggleMute(secondPage, 'Alex Rivera');
  await raiseFlag(page, 'Rear brake rubs');
  // No push is sent during a mute, so the next launch brings the flag.
  await secondPage.reload();
  await expect(secondPage.getByText('1 open flag')).toBeVisible();
  await toggleMute(secondPage, 'Alex Rivera');
  // This alert shows that alerts work, and that a replayed one would have arrived.
  await raiseFlag(page, 'Bell is loose');

  await expect
    .poll(() => listDeliveredNotifications(secondPage))
    .toMatchObject([{ body: expect.stringContaining('Bell is loose') }]);
});

test('acceptance 10: a nickname shows only to the person who set it', async ({
  page,
  secondPage,
  rider,
  secondRider,
}) => {
  await createSharedBike(rider, [secondRider]);
  await signIn(secondPage, secondRider.athlete);
  await getButton(secondPage, /^Road Bike/).click();

  await getButton(secondPage, 'Set a nickname').click();
  await secondPage.getByRole('textbox', { name: 'Nickname' }).fill('Red one');
  await getButton(secondPage, 'Save nickname').click();

  await expect(secondPage.getByRole('heading', { name: 'Red one (Road Bike)' })).toBeVisible();
  await signIn(page, rider.athlete);
  await getButton(page, /^Road Bike/).click();
  await expect(page.getByRole('heading', { name: 'Road Bike', exact: true })).toBeVisible();
  await expect(page.getByText('Red one')).toHaveCount(0);
});

test('a helper’s wax appears on the owner’s open screen without a refresh', async ({
  page,
  rider,
  secondRider,
}) => {
  const bike = await createSharedBike(rider, [secondRider]);
  await Promise.all([
    page.waitForEvent('console', (message) => message.text() === 'push: connected'),
    signIn(page, rider.athlete),
  ]);
  await getButton(page, /^Road Bike/).click();
  await openTab(page, 'Timeline');

  await secondRider.api.logEvent(bike.id, { kind: 'wax', chainId: bike.chains[0].id });

  await expect(getButton(page, /Waxed.*Sam Okafor/)).toBeVisible();
});

test('two people with the same name stay separate in mutes, the timeline and members', async ({
  page,
  rider,
  secondRider,
  createRider,
}) => {
  const otherSam = await createRider({ firstName: 'Sam', lastName: 'Okafor' });
  const bike = await createSharedBike(rider, [secondRider, otherSam]);
  await createSharedBike(otherSam, [rider], { name: 'Town Bike' });
  await secondRider.api.logEvent(bike.id, { kind: 'wax', chainId: bike.chains[0].id });
  await otherSam.api.logEvent(bike.id, { kind: 'ride', distanceM: 42_000 });
  await signIn(page, rider.athlete);
  await openTab(page, 'Settings');
  const samRow = page.getByRole('group', { name: 'Sam Okafor, Helps with Road Bike' });
  const otherSamRow = page.getByRole('group', { name: 'Owns Town Bike' });

  await otherSamRow.getByRole('switch').click();
  await getButton(otherSamRow, /^Nickname/).click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Shop');
  await getButton(page, 'Save nickname').click();

  await expect(otherSamRow).toContainText('Shop (Sam Okafor)');
  await expect(otherSamRow.getByRole('switch')).toBeChecked();
  await expect(samRow.getByRole('switch')).not.toBeChecked();
  await openTab(page, 'Garage');
  await getButton(page, /^Road Bike/).click();
  await openTab(page, 'Timeline');
  await expect(getButton(page, /42 km.*Shop \(Sam Okafor\)/)).toBeVisible();
  await expect(getButton(page, /Waxed.*Sam Okafor/)).not.toContainText('Shop');
  await getButton(page, 'Share bike').click();
  await expect(getButton(page, 'Revoke Sam Okafor')).toBeVisible();
  await expect(getButton(page, 'Revoke Shop (Sam Okafor)')).toBeVisible();
});
