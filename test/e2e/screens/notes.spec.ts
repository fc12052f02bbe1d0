import {
  checkScreen,
  createSharedBike,
  expect,
  getPendingTag,
  openApp,
  openBike,
  openTab,
  pressButton,
  test,
} from '../support';

const NOTES = 'Saddle height 742 mm\nTires 30 mm: 58 front, 61 rear\nChain length 114 links';
const HELPER_NOTES = `${NOTES}\n\nSeatpost clamp is 5 Nm, no more.\nSpare hanger is in the blue drawer.`;

test('notes tab', async ({ page, rider, secondRider }) => {
  const bike = await createSharedBike(rider, [secondRider], { odometerM: 8_412_000 });
  await openApp(page, rider);
  await openBike(page);
  await openTab(page, 'Notes');
  const field = page.getByLabel('Bike notes');
  await expect(field).toBeVisible();
  await checkScreen(page, 'notes-empty');

  await rider.api.saveNotes(bike.id, NOTES);
  await secondRider.api.saveNotes(bike.id, HELPER_NOTES);
  await expect(field).toHaveValue(HELPER_NOTES);
  await checkScreen(page, 'notes-changed');

  await field.fill(`${HELPER_NOTES}\n\n`.repeat(28));
  await expect(page.getByText(/^Remove \d+ characters to save/)).toBeVisible();
  await checkScreen(page, 'notes-too-long');

  await pressButton(page, /^Notes changed by Sam Okafor/);
  await checkScreen(page, 'notes-previous');

  await pressButton(page, 'Dismiss notice');
  await page.route('**/notes', (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid_input', message: 'text is invalid' } }),
  );
  await field.fill(NOTES);
  await page.context().setOffline(true);
  await pressButton(page, 'Save notes');
  await expect(getPendingTag(page)).toBeVisible();
  await checkScreen(page, 'notes-pending');

  await page.context().setOffline(false);
  await expect(page.getByText(/^Your edit wasn’t saved/)).toBeVisible();
  await checkScreen(page, 'notes-refused');
});
