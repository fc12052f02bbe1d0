import type { Locator, Page } from '@playwright/test';

import type { Rider } from './rider';
import { signIn } from './sign-in';

/** Signs in and opens the Reminders tab of "Road Bike". */
export async function openReminders(page: Page, rider: Rider): Promise<void> {
  await signIn(page, rider.athlete);
  await page.getByRole('button', { name: /^Road Bike/ }).click();
  await page.getByRole('tab', { name: /^Reminders/ }).click();
}

export function getReminderCard(page: Page, name: string): Locator {
  return page.getByTestId('reminder-card').filter({ hasText: name });
}

/** Opens the editor, or the details for a helper. */
export async function openReminder(page: Page, name: string): Promise<void> {
  await getReminderCard(page, name).getByRole('button').first().click();
}

export async function pickDate(page: Page, fieldLabel: string, timestamp: string): Promise<void> {
  const dateButton = page.getByRole('button', { name: `${fieldLabel}, date` });
  await dateButton.click();
  await page.getByLabel('Pick a date').fill(timestamp.slice(0, 'yyyy-MM-dd'.length));
  await dateButton.click();
}
