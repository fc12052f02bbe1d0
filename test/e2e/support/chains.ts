import { expect, type Locator, type Page } from '@playwright/test';

import { closeSheetWith, pressButton } from './controls';
import { openBike } from './garage';
import type { Rider } from './rider';
import { openApp } from './sign-in';

export async function openChainsTab(page: Page, rider: Rider, bikeName?: string): Promise<void> {
  await openApp(page, rider);
  await openBike(page, bikeName);
  await expect(page.getByRole('heading', { name: 'On the shelf' })).toBeVisible();
}

export function getChainCard(page: Page, label: string): Locator {
  return page.getByRole('group', { name: label, exact: true });
}

export async function chooseChainAction(page: Page, label: string, action: RegExp): Promise<void> {
  await pressButton(page, `More for ${label}`);
  await closeSheetWith(page, action);
}
