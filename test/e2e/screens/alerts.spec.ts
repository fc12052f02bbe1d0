import {
  checkScreen,
  expect,
  openApp,
  openTab,
  pressButton,
  setNotificationPermission,
  test,
} from '../support';

test('notification permission', async ({ page, rider }) => {
  await rider.api.createBike();
  await setNotificationPermission(page, 'requestable');
  await openApp(page, rider);
  await expect(page.getByRole('alertdialog', { name: 'Get warned in time' })).toBeVisible();
  await checkScreen(page, 'alerts-permission');

  await pressButton(page, 'Not now');
  await openTab(page, 'Settings');
  await expect(page.getByText('Alerts are off', { exact: true })).toBeVisible();
  await checkScreen(page, 'alerts-not-requested');

  page.once('dialog', (systemDialog) => systemDialog.dismiss());
  await pressButton(page, 'Turn on');
  await expect(page.getByText('Alerts are off in system settings')).toBeVisible();
  await checkScreen(page, 'alerts-denied');

  await setNotificationPermission(page, 'granted');
  await expect(page.getByText(/^Alerts are off/)).toBeHidden();
});
