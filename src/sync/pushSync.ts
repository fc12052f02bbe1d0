import type { PushChannel } from '@/services/pushChannel';
import type { Subscription } from '@/services/subscription';

import type { ActiveSession } from './SessionManager';

const MIN_MESSAGE_SYNC_INTERVAL_MS = 500;
/** A socket that a proxy keeps closing connects again every second. */
const MIN_CONNECTION_SYNC_INTERVAL_MS = 10_000;

/** Registers the session for push. A message carries no data; it only triggers a sync. */
export function startPushSync(session: ActiveSession, pushChannel: PushChannel): Subscription {
  const { engine } = session;
  const requestSync = () => void engine.requestSync();
  const messageSync = createThrottle(requestSync, MIN_MESSAGE_SYNC_INTERVAL_MS);
  const connectionSync = createThrottle(requestSync, MIN_CONNECTION_SYNC_INTERVAL_MS);
  let isBackingOff = false;

  const subscriptions = [
    messageSync,
    connectionSync,
    engine.syncResults.subscribe((hasSucceeded) => (isBackingOff = !hasSucceeded)),
    pushChannel.onMessage((message) => {
      if (message === 'connected') connectionSync.requestCall();
      else if (!isBackingOff) messageSync.requestCall();
    }),
    pushChannel.register(() => session.credentials.token),
  ];
  return {
    remove() {
      for (const subscription of subscriptions) subscription.remove();
    },
  };
}

/** Calls `callback` at once, and once more after `intervalMs` if it was requested meanwhile. */
function createThrottle(callback: () => void, intervalMs: number) {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let hasDeferredCall = false;

  function requestCall() {
    hasDeferredCall = timeout !== undefined;
    if (hasDeferredCall) return;
    callback();
    timeout = setTimeout(() => {
      timeout = undefined;
      if (hasDeferredCall) requestCall();
    }, intervalMs);
  }

  return { requestCall, remove: () => clearTimeout(timeout) };
}
