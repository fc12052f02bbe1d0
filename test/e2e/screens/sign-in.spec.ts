import { checkScreen, expect, openConsentPage, test } from '../support';

test('sign-in', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Continue with Strava' })).toBeVisible();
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

  await page.getByRole('button', { name: 'Continue with Strava' }).click();

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await checkScreen(page, 'sign-in-unreachable');
});
