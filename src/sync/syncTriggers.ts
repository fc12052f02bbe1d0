import type { AppServices } from '@/services/appServices';
import type { Subscription } from '@/services/subscription';

import type { SyncEngine } from './SyncEngine';

const SYNC_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2_000;
export const STRAVA_POLL_INTERVAL_MS = 3_000;
export const STRAVA_POLL_DURATION_MS = 20_000;

/** Syncs at once, on foreground, on reconnect, and on a timer while the app is active. */
export function startSyncTriggers(engine: SyncEngine, services: AppServices): Subscription {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let stravaPollCount = 0;

  function getNextDelayMs(): number {
    if (failureCount > 0) {
      return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), SYNC_INTERVAL_MS);
    }
    const isPollingStrava =
      stravaPollCount > 0 && stravaPollCount * STRAVA_POLL_INTERVAL_MS <= STRAVA_POLL_DURATION_MS;
    return isPollingStrava ? STRAVA_POLL_INTERVAL_MS : SYNC_INTERVAL_MS;
  }

  function scheduleNextSync(hasSucceeded: boolean) {
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    stravaPollCount =
      engine.snapshot?.account.strava.status === 'syncing' ? stravaPollCount + 1 : 0;
    clearTimeout(timeout);
    if (services.appState.isActive()) {
      timeout = setTimeout(() => engine.requestSync(), getNextDelayMs());
    }
  }

  const subscriptions = [
    engine.syncResults.subscribe(scheduleNextSync),
    services.appState.onChange((isActive) => {
      if (isActive) void engine.requestSync();
      else clearTimeout(timeout);
    }),
    services.network.onChange((isConnected) => {
      if (isConnected) void engine.requestSync();
      else engine.setConnection('offline');
    }),
  ];
  void engine.requestSync();

  return {
    remove() {
      clearTimeout(timeout);
      for (const subscription of subscriptions) subscription.remove();
    },
  };
}
