import { expect, signIn, test } from './support';

test('a returning rider signs in and sees the Garage', async ({ page, rider }) => {
  await signIn(page, rider.athlete);

  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
});
