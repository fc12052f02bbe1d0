import { checkScreen, expect, signIn, test } from '../support';

test('distance sheet', async ({ page, rider }) => {
  await rider.api.createBike({ name: 'Road Bike' });
  await signIn(page, rider.athlete);
  await page.getByRole('button', { name: /^Road Bike/ }).click();
  await page.getByRole('button', { name: 'Add distance', exact: true }).click();
  const distanceField = page.getByLabel('Distance', { exact: true });
  await expect(distanceField).toBeFocused();
  await checkScreen(page, 'distance-sheet');

  await distanceField.fill('1,000');
  await page.getByRole('button', { name: 'Save distance' }).click();
  await expect(page.getByText(/could be read two ways/)).toBeVisible();
  await checkScreen(page, 'distance-sheet-invalid');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await checkScreen(page, 'discard-dialog');
});
