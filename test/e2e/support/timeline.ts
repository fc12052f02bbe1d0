import { expect, type Locator, type Page } from '@playwright/test';

import { openTab, pressButton } from './controls';
import { openBike } from './garage';

export async function openTimeline(page: Page): Promise<void> {
  await openBike(page);
  await openTab(page, 'Timeline');
}

/** The rows whose text starts with `title`, newest first. */
export function getEntry(page: Page, title: string): Locator {
  return page.getByTestId('timeline').getByRole('button', { name: new RegExp(`^${title}`) });
}

/** Drags the row to the left, which reveals its Remove button. */
export async function swipeEntry(entry: Locator): Promise<void> {
  const { mouse } = entry.page();
  await entry.hover();
  const box = await entry.boundingBox();
  if (!box) throw new Error('the entry is not visible');
  await mouse.down();
  await mouse.move(box.x, box.y + box.height / 2, { steps: 8 });
  await mouse.up();
}

/** Opens the dialog that confirms or refuses the removal, without swiping. */
export async function requestRemoval(entry: Locator): Promise<void> {
  await entry.click();
  await entry.page().getByRole('button', { name: 'Remove entry' }).click();
}

export async function confirmRemoval(page: Page): Promise<void> {
  const dialog = page.getByRole('alertdialog', { name: 'Remove this entry?' });
  await pressButton(dialog, 'Remove');
  await expect(dialog).toBeHidden();
}

/** Scrolls down until `target` is on screen; a virtualised row is not mounted before that. */
export async function scrollUntilVisible(target: Locator): Promise<void> {
  const page = target.page();
  await page.getByTestId('timeline').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}
