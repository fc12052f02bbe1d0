import type { Page } from '@playwright/test';

import {
  approveConsent,
  environment,
  expect,
  openApp,
  openTab,
  pressButton,
  test,
} from './support';

const DELETION_NOTICE = 'Your account and all its data have been deleted.';

async function deleteAccountInApp(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete everything');
  await page.getByLabel('Type DELETE to confirm').fill(' delete ');
  await pressButton(page, 'Delete for good');
}

test('Delete everything signs out, and the helper loses the bike', async ({
  page,
  rider,
  secondRider,
}) => {
  await secondRider.api.joinBike(await rider.api.createBike());
  await openApp(page, rider);

  await deleteAccountInApp(page);

  await expect(page.getByText(DELETION_NOTICE)).toBeVisible();
  await expect(rider.api.getAccount()).rejects.toThrow('401');
  expect((await secondRider.api.getAccount()).bikeIds).toEqual([]);
});

test('a deletion whose response is lost is still confirmed', async ({ page, rider }) => {
  await openApp(page, rider);
  await page.route('**/v1/me', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await deleteAccountInApp(page);

  await expect(page.getByText(DELETION_NOTICE)).toBeVisible();
});

test('a deletion elsewhere signs this phone out and says why', async ({ page, rider }) => {
  await openApp(page, rider);

  await rider.api.client.DELETE('/v1/me');
  await page.reload();

  await expect(page.getByText(DELETION_NOTICE)).toBeVisible();
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('/delete-account shows the name as text and deletes the account', async ({
    page,
    createRider,
  }) => {
    const rider = await createRider({ firstName: '<b>x</b>' });
    await rider.api.createBike();

    await page.goto(`${environment.apiUrl}/delete-account`);
    await page.getByRole('link', { name: 'Continue with Strava' }).click();
    await approveConsent(page, rider.athlete);
    await expect(page.getByText('You’re signed in as <b>x</b>')).toBeVisible();
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await pressButton(page, 'Delete everything');

    await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
    await expect(rider.api.getAccount()).rejects.toThrow('401');
  });
});
