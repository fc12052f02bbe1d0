import { expect, type Page } from '@playwright/test';

import type { NotificationPermission } from '@/services/notifications';

import {
  INITIAL_STATE,
  STORAGE_KEY,
  type StoredNotification,
} from '../../../dev/stand-ins/notifications/state';

/** Everything that was ever shown on this page's phone, oldest first. */
export function listDeliveredNotifications(page: Page): Promise<StoredNotification[]> {
  return page.evaluate(() => window.notificationCentre.state.delivered);
}

/** Earliest first. */
export function listScheduledNotifications(page: Page): Promise<StoredNotification[]> {
  return page.evaluate(() => window.notificationCentre.state.scheduled);
}

/** Waits until exactly these titles have been delivered, in this order. */
export async function expectDeliveredTitles(page: Page, titles: string[]): Promise<void> {
  await expect
    .poll(async () => (await listDeliveredNotifications(page)).map(({ title }) => title))
    .toEqual(titles);
}

/** Restarts the app as a tap does when the app is closed. */
export async function launchFromNotification(
  page: Page,
  { target }: StoredNotification,
): Promise<void> {
  await page.evaluate((tapped) => window.notificationCentre.storeTap(tapped), target);
  await page.goto('/');
}

/** Changes the permission as system settings do. Works before and after the app is opened. */
export async function setNotificationPermission(
  page: Page,
  permission: NotificationPermission,
): Promise<void> {
  if (page.url() !== 'about:blank') {
    await page.evaluate((value) => window.notificationCentre.setPermission(value), permission);
    return;
  }
  await page.addInitScript(
    ({ key, state }) => localStorage.setItem(key, localStorage.getItem(key) ?? state),
    { key: STORAGE_KEY, state: JSON.stringify({ ...INITIAL_STATE, permission }) },
  );
}
