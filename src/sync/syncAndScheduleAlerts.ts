import type { AppServices } from '@/services/appServices';

import { getAlertCoordinator } from './AlertCoordinator';
import { getSessionManager } from './SessionManager';
import { STRAVA_POLL_DURATION_MS, STRAVA_POLL_INTERVAL_MS } from './syncTriggers';

/**
 * Sends queued writes, syncs and schedules alerts, with no component mounted. Resolves with false
 * when the sync failed; alerts are then planned from the cache.
 */
export async function syncAndScheduleAlerts(services: AppServices): Promise<boolean> {
  const manager = await getSessionManager(services);
  if (manager.session.status !== 'active') return true;
  const { engine } = manager.session;
  const coordinator = getAlertCoordinator(manager, services);
  coordinator.invalidatePermission();

  async function syncAndReplan(): Promise<boolean> {
    const hasSucceeded = await engine.requestSync();
    // The sync can start erasing a deleted account, and the system suspends the app after the task.
    await manager.waitForTransitions();
    await coordinator.requestReplan();
    return hasSucceeded;
  }

  // A sync can make the server read Strava; those rides arrive only with a later sync.
  const deadlineMs = Date.now() + STRAVA_POLL_DURATION_MS - STRAVA_POLL_INTERVAL_MS;
  let hasSynced = await syncAndReplan();
  while (
    hasSynced &&
    engine.snapshot?.account.strava.status === 'syncing' &&
    Date.now() <= deadlineMs
  ) {
    await new Promise((resolve) => setTimeout(resolve, STRAVA_POLL_INTERVAL_MS));
    hasSynced = await syncAndReplan();
  }
  return hasSynced;
}
