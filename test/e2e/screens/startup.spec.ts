import { checkScreen, expect, getButton, openApp, openTab, pressButton, test } from '../support';

test('startup failure', async ({ page, context, pageErrors, rider }) => {
  await openApp(page, rider);
  // The first tab holds the lock on the database.
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Quietlink couldn’t start')).toBeVisible();
  await checkScreen(secondTab, 'startup-failure');
  expect(pageErrors.splice(0)).toHaveLength(1);
});

test('crash screen', async ({ page, pageErrors, rider }) => {
  await page.route('**/v1/catalog', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { products: [null] } }),
  );
  await openApp(page, rider);
  await openTab(page, 'Presets');
  await pressButton(page, /^Search the catalogue/);
  await expect(getButton(page, 'Restart')).toBeVisible();
  await checkScreen(page, 'crash');
  expect(pageErrors.splice(0)).toHaveLength(1);
});
