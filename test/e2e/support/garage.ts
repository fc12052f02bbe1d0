import type { Locator, Page } from '@playwright/test';

export function getBikeCard(page: Page, bikeName = 'Road Bike'): Locator {
  return page.getByTestId('bike-card').filter({ hasText: bikeName });
}

export function pressSyncButton(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Sync now' }).click();
}
