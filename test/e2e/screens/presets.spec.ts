import {
  checkScreen,
  expect,
  getButton,
  LONG_BIKE_NAME,
  LONG_BIKE_NICKNAME,
  openApp,
  openTab,
  pressButton,
  signIn,
  test,
} from '../support';

test('presets', async ({ page, rider: { api, athlete } }) => {
  const wax = await api.createPreset({ name: 'Silca Secret Chain Blend', intervalM: 320_000 });
  const oil = await api.createPreset({
    name: 'The very long name of the lube that I use all through winter',
    kind: 'oil',
    intervalM: 100_000_000,
  });
  await api.createPreset({ name: 'Drip wax', intervalM: 200_000 });
  const roadBike = await api.createBike({ chain: { presetId: wax.id } });
  await api.addChain(roadBike.id, { presetId: wax.id });
  await api.createBike({ name: 'Gravel Bike', chain: { presetId: wax.id } });
  const commuter = await api.createBike({
    name: LONG_BIKE_NAME,
    chain: { kind: 'oil', presetId: oil.id },
  });
  await api.setNickname('bike', commuter.id, LONG_BIKE_NICKNAME);
  await signIn(page, athlete);
  await openTab(page, 'Presets');
  await checkScreen(page, 'presets');

  await pressButton(page, /^Silca/);
  await checkScreen(page, 'preset-sheet');

  await page.getByRole('radio', { name: 'Oil' }).click();
  await page.getByLabel('Reapply every').fill('0');
  await pressButton(page, 'Save preset');
  await checkScreen(page, 'preset-sheet-invalid');

  await pressButton(page, 'Delete preset');
  await checkScreen(page, 'preset-delete-dialog');
});

test('catalogue', async ({ page, context, rider }) => {
  await openApp(page, rider);
  await openTab(page, 'Presets');
  await checkScreen(page, 'presets-empty');

  await pressButton(page, /^Search the catalogue/);
  await expect(getButton(page, /^Hot wax/)).toBeVisible();
  await checkScreen(page, 'catalog');

  await page.getByLabel('Brand or product').fill('silca');
  await pressButton(page, /^Hot Wax X/);
  await expect(page.getByText('Silca Hot Wax X saved as a preset')).toBeVisible();
  await pressButton(page, /^Search the catalogue/);
  await page.getByLabel('Brand or product').fill('silca');
  await checkScreen(page, 'catalog-search');

  await context.setOffline(true);
  await expect(page.getByText('Saving a new preset needs a connection')).toBeVisible();
  await checkScreen(page, 'catalog-offline');

  await page.getByLabel('Brand or product').fill('candle');
  await checkScreen(page, 'catalog-no-match');

  await page.getByRole('radio', { name: 'Oil' }).click();
  await page.getByLabel('Brand or product').fill('squirt chain lube');
  await checkScreen(page, 'catalog-other-kind');
});

test('catalogue that has not loaded', async ({ page, rider }) => {
  await page.route('**/v1/catalog', (route) => route.abort());
  await openApp(page, rider);
  await openTab(page, 'Presets');
  await pressButton(page, /^Search the catalogue/);
  await expect(page.getByText('Couldn’t load the catalogue')).toBeVisible();
  await checkScreen(page, 'catalog-error');
});

test('preset picker', async ({ page, rider }) => {
  await rider.api.createBike();
  await openApp(page, rider);
  await pressButton(page, /^Log wax/);
  await pressButton(page, 'Wax: Choose');
  await expect(getButton(page, /^Hot wax/)).toBeVisible();
  await checkScreen(page, 'preset-picker-first-use');

  await pressButton(page, /^Hot wax/);
  await pressButton(page, 'Wax: Hot wax');
  await checkScreen(page, 'preset-picker');

  await pressButton(page, /^Search the catalogue/);
  await expect(page.getByLabel('Brand or product')).toBeFocused();
  await page.getByLabel('Brand or product').fill('squirt');
  await checkScreen(page, 'preset-picker-catalog');

  await pressButton(page, 'Not listed? Make your own');
  await checkScreen(page, 'preset-picker-new');
});
