import {
  checkScreen,
  expect,
  getButton,
  openConsentPage,
  pressButton,
  signIn,
  test,
} from '../support';

test('sign-in', async ({ page }) => {
  await page.goto('/');

  await expect(getButton(page, 'Continue with Strava')).toBeVisible();
  await checkScreen(page, 'sign-in');
});

test('sign-in after consent was denied', async ({ page }) => {
  await page.goto('/');
  const consentPage = await openConsentPage(page);

  await consentPage.getByRole('button', { name: /deny|cancel/i }).click({ noWaitAfter: true });

  await expect(page.getByText('Strava access is needed to sign in')).toBeVisible();
  await checkScreen(page, 'sign-in-denied');
});

test('sign-in with the server unreachable', async ({ page }) => {
  await page.route('**/health', (route) => route.abort());
  await page.goto('/');

  await pressButton(page, 'Continue with Strava');

  await expect(getButton(page, 'Try again')).toBeVisible();
  await checkScreen(page, 'sign-in-unreachable');
});

test('first sync in progress', async ({ page, rider }) => {
  // A route that is never fulfilled keeps the request pending.
  await page.route('**/v1/sync', () => {});

  await signIn(page, rider.athlete);

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await checkScreen(page, 'first-sync');
});

test('first sync with the server unreachable', async ({ page, rider }) => {
  await page.route('**/v1/sync', (route) => route.abort());

  await signIn(page, rider.athlete);

  await expect(page.getByText('Couldn’t load your garage')).toBeVisible();
  await checkScreen(page, 'first-sync-failed');
});

test('sign-in after the session expired', async ({ page, rider }) => {
  await signIn(page, rider.athlete);
  await page.route('**/v1/sync', (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
  );

  await page.reload();

  await expect(page.getByText(/Your session has ended/)).toBeVisible();
  await checkScreen(page, 'sign-in-expired');
});
