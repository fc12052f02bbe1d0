import type { Locator, Page } from '@playwright/test';

import { pressButton } from './controls';

export function getBikeCard(page: Page, bikeName = 'Road Bike'): Locator {
  return page.getByTestId('bike-card').filter({ hasText: bikeName });
}

export function pressSyncButton(page: Page): Promise<void> {
  return pressButton(page, 'Sync now');
}

/** Presses the garage card whose name starts with `bikeName`. */
export function openBike(page: Page, bikeName = 'Road Bike'): Promise<void> {
  return pressButton(page, new RegExp(`^${bikeName}`));
}
