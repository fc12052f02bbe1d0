import { checkScreen, expect, openApp, openBike, pressButton, test } from '../support';

test('distance sheet', async ({ page, rider }) => {
  await rider.api.createBike({ name: 'Road Bike' });
  await openApp(page, rider);
  await openBike(page);
  await pressButton(page, 'Add distance');
  const distanceField = page.getByLabel('Distance', { exact: true });
  await expect(distanceField).toBeFocused();
  await checkScreen(page, 'distance-sheet');

  await distanceField.fill('1,000');
  await pressButton(page, 'Save distance');
  await expect(page.getByText(/without a separator/)).toBeVisible();
  await checkScreen(page, 'distance-sheet-invalid');

  await pressButton(page, 'Cancel');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await checkScreen(page, 'discard-dialog');
});
