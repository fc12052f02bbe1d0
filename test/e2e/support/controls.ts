import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await getButton(scope, name).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Presses a button of the open sheet, and waits until that sheet has closed. */
export async function closeSheetWith(page: Page, name: string | RegExp): Promise<void> {
  const button = await getButton(page.getByRole('dialog'), name).elementHandle();
  await button?.click();
  await button?.waitForElementState('hidden');
}

export async function pickDate(page: Page, fieldLabel: string, timestamp: string): Promise<void> {
  const dateButton = page.getByRole('button', { name: `${fieldLabel}, date` });
  await dateButton.click();
  await page.getByLabel('Pick a date').fill(timestamp.slice(0, 'yyyy-MM-dd'.length));
  await dateButton.click();
}

/** The Garage, hidden beneath a bike's screen, has a tag of its own. */
export function getPendingTag(page: Page): Locator {
  return page.getByText('Pending', { exact: true }).filter({ visible: true });
}
