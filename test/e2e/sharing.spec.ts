import {
  createSharedBike,
  expect,
  getButton,
  listDeliveredNotifications,
  openApp,
  openBike,
  openTab,
  pressButton,
  signIn,
  test,
} from './support';

async function toggleMute(page, name) {
  await openTab(page, 'Settings');
  await Promise.all([
    page.waitForResponse('**/v1/mutes/*'),
    page.getByRole('switch', { name: `Mute ${name}` }).click(),
  ]);
}

async function raiseFlag(page, text) {
  await pressButton(page, 'Flag a problem');
  await page.getByLabel('What’s wrong?').fill(text);
  await Promise.all([page.waitForResponse('**/flags'), pressButton(page, 'Raise flag')]);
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

  await pressButton(secondPage, /Join with their code/);
  await secondPage
    .getByLabel('Share code')
    .pressSequentially(` ${code.slice(0, 3)}-${code.slice(3)} `);
  await pressButton(secondPage, 'Confirm');
  await expect(secondPage.getByRole('heading', { name: 'Road Bike' })).toBeVisible();
  await pressButton(secondPage, /^Log wax/);
  await pressButton(secondPage, 'Save wax');

  await signIn(page, rider.athlete);
  await openBike(page);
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
  await openBike(secondPage);
  await signIn(page, rider.athlete);
  await openBike(page);

  await pressButton(page, 'Share bike');
  await pressButton(page, 'Revoke Sam Okafor');
  await pressButton(page, 'Revoke access');

  await expect(secondPage.getByText('No bikes yet')).toBeVisible();
  await pressButton(page, 'Back');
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
  await openBike(page);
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
  await openBike(secondPage);

  await pressButton(secondPage, 'Set a nickname');
  await secondPage.getByRole('textbox', { name: 'Nickname' }).fill('Red one');
  await pressButton(secondPage, 'Save nickname');

  await expect(secondPage.getByRole('heading', { name: 'Red one (Road Bike)' })).toBeVisible();
  await signIn(page, rider.athlete);
  await openBike(page);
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
    openApp(page, rider),
  ]);
  await openBike(page);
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
  await openApp(page, rider);
  await openTab(page, 'Settings');
  const samRow = page.getByRole('group', { name: 'Sam Okafor, Helps with Road Bike' });
  const otherSamRow = page.getByRole('group', { name: 'Owns Town Bike' });

  await otherSamRow.getByRole('switch').click();
  await pressButton(otherSamRow, /^Nickname/);
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Shop');
  await pressButton(page, 'Save nickname');

  await expect(otherSamRow).toContainText('Shop (Sam Okafor)');
  await expect(otherSamRow.getByRole('switch')).toBeChecked();
  await expect(samRow.getByRole('switch')).not.toBeChecked();
  await openTab(page, 'Garage');
  await openBike(page);
  await openTab(page, 'Timeline');
  await expect(getButton(page, /42 km.*Shop \(Sam Okafor\)/)).toBeVisible();
  await expect(getButton(page, /Waxed.*Sam Okafor/)).not.toContainText('Shop');
  await pressButton(page, 'Share bike');
  await expect(getButton(page, 'Revoke Sam Okafor')).toBeVisible();
  await expect(getButton(page, 'Revoke Shop (Sam Okafor)')).toBeVisible();
});
