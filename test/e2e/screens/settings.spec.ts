import {
  checkScreen,
  expect,
  openApp,
  openBike,
  openTab,
  pressButton,
  setNotificationPermission,
  signIn,
  test,
} from '../support';

test('settings', async ({ page, context, rider, secondRider }) => {
  await rider.importBike();
  await rider.api.joinBike(await secondRider.api.createBike({ name: 'Town Bike' }));
  await signIn(page, rider.athlete);
  await openBike(page);
  await openTab(page, 'Notes');
  await page.getByLabel('Bike notes').fill('Saddle height 742 mm');
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await checkScreen(page, 'settings');

  await page.getByText(/^Quietlink \d/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'settings-end');

  await pressButton(page, /^Export history/);
  await checkScreen(page, 'settings-export-sheet');
  await page.keyboard.press('Escape');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Miles' }).click();
  await checkScreen(page, 'settings-offline');

  await pressButton(page, 'Sign out');
  await expect(page.getByText('Notes you haven’t saved')).toBeVisible();
  await checkScreen(page, 'sign-out-dialog');
  await pressButton(page, 'Stay signed in');

  await context.setOffline(false);
  await pressButton(page, 'Delete everything');
  await checkScreen(page, 'delete-account-sheet');

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Your account and all its data have been deleted.')).toBeVisible();
  await checkScreen(page, 'sign-in-after-deletion');
});

test(
  'settings with a long name, a rate limit and alerts off',
  { tag: '@strava-faults' },
  async ({ page, createRider, strava }) => {
    const rider = await createRider({
      firstName: 'Maximiliana Wilhelmina Alexandra',
      lastName: 'Featherstonehaugh-Cholmonde',
    });
    await rider.importBike();
    await strava.setFaults({ isRateLimited: true });
    await rider.api.syncStrava();
    await setNotificationPermission(page, 'denied');
    await openApp(page, rider);
    await openTab(page, 'Settings');
    await checkScreen(page, 'settings-notices');
  },
);
