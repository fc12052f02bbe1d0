import {
  checkScreen,
  createSharedBike,
  expect,
  getButton,
  openApp,
  openBike,
  pressButton,
  test,
} from '../support';

const LONG_TEXT =
  'The rear brake rubs when standing on the pedals, and the lever pulls almost to the bar after a long descent. It may need a bleed as well as new pads.';

test('flag sheet and open flags', async ({ page, rider, secondRider }) => {
  const bike = await createSharedBike(secondRider, [rider], { name: 'Town Bike' });
  for (const text of ['Bell is loose', 'Bar tape is torn', LONG_TEXT]) {
    await secondRider.api.raiseFlag(bike.id, text);
  }
  await openApp(page, rider);
  await openBike(page, 'Town Bike');
  await pressButton(page, 'Flag a problem');
  const field = page.getByLabel('What’s wrong?');
  await expect(field).toBeFocused();
  await checkScreen(page, 'flag-sheet');

  await field.fill(`${LONG_TEXT} ${LONG_TEXT}`);
  await pressButton(page, 'Raise flag');
  await expect(page.getByText('Use 280 characters or fewer')).toBeVisible();
  await checkScreen(page, 'flag-sheet-too-long');

  await page.context().setOffline(true);
  await field.fill('Front tire loses air');
  await pressButton(page, 'Raise flag');
  await expect(getButton(page, 'Resolve: Front tire loses air')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkScreen(page, 'open-flags');
});
