import { checkScreen, expect, signIn, test } from '../support';

const LONG_NAME = 'The very long name of the bike that I ride to work every day';
const LONG_NICKNAME = 'A nickname that is forty characters long';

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
    name: LONG_NAME,
    chain: { kind: 'oil', presetId: oil.id },
  });
  await api.setNickname('bike', commuter.id, LONG_NICKNAME);
  await signIn(page, athlete);
  await page.getByRole('tab', { name: 'Presets' }).click();
  await checkScreen(page, 'presets');

  await page.getByRole('button', { name: /^Silca/ }).click();
  await checkScreen(page, 'preset-sheet');

  await page.getByRole('radio', { name: 'Oil' }).click();
  await page.getByLabel('Reapply every').fill('0');
  await page.getByRole('button', { name: 'Save preset' }).click();
  await checkScreen(page, 'preset-sheet-invalid');

  await page.getByRole('button', { name: 'Delete preset' }).click();
  await checkScreen(page, 'preset-delete-dialog');
});

test('catalogue', async ({ page, context, rider }) => {
  await signIn(page, rider.athlete);
  await page.getByRole('tab', { name: 'Presets' }).click();
  await checkScreen(page, 'presets-empty');

  await page.getByRole('button', { name: 'Search the catalogue' }).click();
  await expect(page.getByRole('button', { name: /^Hot wax/ })).toBeVisible();
  await checkScreen(page, 'catalog');

  await page.getByLabel('Brand or product').fill('silca');
  await page.getByRole('button', { name: /^Hot Wax X/ }).click();
  // The toast covers the catalogue's row.
  const toast = page.getByText('Silca Hot Wax X saved as a preset');
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
  await page.getByRole('button', { name: 'Search the catalogue' }).click();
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
  await signIn(page, rider.athlete);
  await page.getByRole('tab', { name: 'Presets' }).click();
  await page.getByRole('button', { name: 'Search the catalogue' }).click();
  await expect(page.getByText('The catalogue hasn’t loaded')).toBeVisible();
  await checkScreen(page, 'catalog-error');
});

test('preset picker', async ({ page, rider }) => {
  await rider.api.createBike();
  await signIn(page, rider.athlete);
  await page.getByRole('button', { name: /^Log wax/ }).click();
  await page.getByRole('button', { name: 'Wax: Choose' }).click();
  await expect(page.getByRole('button', { name: /^Hot wax/ })).toBeVisible();
  await checkScreen(page, 'preset-picker-first-use');

  await page.getByRole('button', { name: /^Hot wax/ }).click();
  await page.getByRole('button', { name: 'Wax: Hot wax' }).click();
  await checkScreen(page, 'preset-picker');

  await page.getByRole('button', { name: 'Search the catalogue' }).click();
  await expect(page.getByLabel('Brand or product')).toBeFocused();
  await page.getByLabel('Brand or product').fill('squirt');
  await checkScreen(page, 'preset-picker-catalog');

  await page.getByRole('button', { name: 'Not listed? Make your own' }).click();
  await checkScreen(page, 'preset-picker-new');
});
