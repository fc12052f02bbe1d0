import { expect, type Page } from '@playwright/test';

import type { Athlete } from '../../../dev/fake-strava/state';

import { getButton } from './controls';
import { environment } from './fixtures';
import type { Rider } from './rider';

/** Opens the app with the rider's session already stored, which is faster than `signIn`. */
export async function openApp(page: Page, rider: Rider): Promise<void> {
  const session = { name: 'session', value: JSON.stringify(rider.api.credentials) };
  await page.context().setStorageState({
    cookies: [],
    origins: [{ origin: environment.appUrl, localStorage: [session] }],
  });
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Garage' })).toBeVisible();
}

/** Opens the app and signs in through its Sign-in screen and the consent page. */
export async function signIn(
  page: Page,
  athlete: Athlete,
  deniedScopes: string[] = [],
): Promise<void> {
  await page.goto('/');
  await approveConsent(await openConsentPage(page), athlete, deniedScopes);
  await expect(getSignInButton(page)).toBeHidden();
}

/** Presses a button that starts the Strava flow, and returns the popup that it opens. */
export async function openConsentPage(page: Page, button = getSignInButton(page)): Promise<Page> {
  const [consentPage] = await Promise.all([page.waitForEvent('popup'), button.click()]);
  return consentPage;
}

export async function approveConsent(
  consentPage: Page,
  athlete: Athlete,
  deniedScopes: string[] = [],
): Promise<void> {
  for (const scope of deniedScopes) await consentPage.locator(`input[value="${scope}"]`).uncheck();
  // Selected by id, because athletes of different tests share names.
  await consentPage.locator(`button[value="${athlete.id}"]`).click({ noWaitAfter: true });
}

function getSignInButton(page: Page) {
  return getButton(page, 'Continue with Strava');
}
