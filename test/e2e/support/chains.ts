import { expect, type Locator, type Page } from '@playwright/test';

import type { Rider } from './rider';
import { signIn } from './sign-in';

export async function openChainsTab(
  page: Page,
  rider: Rider,
  bikeName = /^Road Bike/,
): Promise<void> {
  await signIn(page, rider.athlete);
  await page.getByRole('button', { name: bikeName }).click();
  await expect(page.getByRole('heading', { name: 'On the shelf' })).toBeVisible();
}

export function getChainCard(page: Page, label: string): Locator {
  return page.getByRole('group', { name: label, exact: true });
}

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

/** Presses a button of the open sheet, and waits until that sheet has closed. */
export async function closeSheetWith(page: Page, name: string | RegExp): Promise<void> {
  const button = await page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .elementHandle();
  await button?.click();
  await button?.waitForElementState('hidden');
}

export async function chooseChainAction(page: Page, label: string, action: RegExp): Promise<void> {
  await pressButton(page, `More for ${label}`);
  await closeSheetWith(page, action);
}
