import {
  createSharedBike,
  expect,
  getPendingTag,
  openApp,
  openBike,
  openTab,
  pressButton,
  test,
} from './support';

async function saveNotesOffline(page, rider, text) {
  await openApp(page, rider);
  await openBike(page);
  await openTab(page, 'Notes');
  await page.context().setOffline(true);
  await page.getByLabel('Bike notes').fill(text);
  await pressButton(page, 'Save notes');
  await expect(getPendingTag(page)).toBeVisible();
}

test('of two offline notes edits the last to arrive wins, and the other can be read', async ({
  page,
  secondPage,
  rider,
  secondRider,
}) => {
  await createSharedBike(rider, [secondRider]);
  await saveNotesOffline(secondPage, secondRider, 'Seatpost 5 Nm');
  await saveNotesOffline(page, rider, 'Saddle 742 mm');

  await page.context().setOffline(false);
  await expect(getPendingTag(page)).toBeHidden();
  await secondPage.context().setOffline(false);

  await expect(page.getByLabel('Bike notes')).toHaveValue('Seatpost 5 Nm');
  await pressButton(page, 'Notes changed by Sam Okafor');
  await expect(page.getByRole('dialog')).toContainText('Saddle 742 mm');
  await expect(secondPage.getByLabel('Bike notes')).toHaveValue('Seatpost 5 Nm');
});
