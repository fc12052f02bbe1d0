import type { PushChannel } from '@/services/pushChannel';
import type { Subscription } from '@/services/subscription';

import type { ActiveSession } from './SessionManager';

/** Registers the session for push. A message carries no data; it only triggers a sync. */
export function startPushSync(session: ActiveSession, pushChannel: PushChannel): Subscription {
  const messages = pushChannel.onMessage(() => void session.engine.requestSync());
  const registration = pushChannel.register(() => session.credentials.token);
  return {
    remove() {
      messages.remove();
      registration.remove();
    },
  };
}
