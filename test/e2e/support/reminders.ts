import type { Locator, Page } from '@playwright/test';

import { openTab } from './controls';
import { openBike } from './garage';
import type { Rider } from './rider';
import { openApp } from './sign-in';

/** Signs in and opens the Reminders tab of "Road Bike". */
export async function openReminders(page: Page, rider: Rider): Promise<void> {
  await openApp(page, rider);
  await openBike(page);
  await openTab(page, 'Reminders');
}

export function getReminderCard(page: Page, name: string): Locator {
  return page.getByTestId('reminder-card').filter({ hasText: name });
}

/** Opens the editor, or the details for a helper. */
export async function openReminder(page: Page, name: string): Promise<void> {
  await getReminderCard(page, name).getByRole('button').first().click();
}
