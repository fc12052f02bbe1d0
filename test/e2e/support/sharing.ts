import type { Locator, Page } from '@playwright/test';

import type { Bike, NewBike } from '../../../dev/sample-data/api-session';
import type { Rider } from './rider';

/** Returns the owner's copy of a bike that the helpers have joined. */
export async function createSharedBike(
  owner: Rider,
  helpers: Rider[],
  fields: NewBike = {},
): Promise<Bike> {
  const bike = await owner.api.createBike(fields);
  for (const helper of helpers) await helper.api.joinBike(bike);
  return bike;
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** The Garage, hidden beneath a bike's screen, has a tag of its own. */
export function getPendingTag(page: Page): Locator {
  return page.getByText('Pending', { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
