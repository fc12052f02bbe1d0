import { expect, getButton, openReminders, pressButton, test } from './support';

/** A browser has no on-screen keyboard, but a shorter window shrinks a sheet in the same way. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 360 };

test.use({ viewport: { width: 320, height: 640 } });

test('the last field of a tall sheet stays above its buttons when the keyboard opens', async ({
  page,
  rider,
}) => {
  await rider.api.createBike();
  await openReminders(page, rider);
  await pressButton(page, 'Add reminder');
  const field = page.getByRole('dialog').getByRole('textbox').last();
  await field.click();

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  const saveButton = getButton(page, 'Save reminder');
  await expect(saveButton).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const fieldBox = await field.boundingBox();
    expect(fieldBox.y).toBeGreaterThan(0);
    expect(fieldBox.y + fieldBox.height).toBeLessThan((await saveButton.boundingBox()).y);
  }).toPass({ timeout: 10_000 });
});
