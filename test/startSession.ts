import type { AppServices } from '@/services/appServices';
import { getSessionManager, type ActiveSession } from '@/sync/SessionManager';

import { ALEX } from './factories';

/** Signs in and syncs once, with no component mounted. */
export async function startSession(services: AppServices, userId = ALEX.id) {
  const manager = await getSessionManager(services);
  await manager.signIn({ userId, token: `token-of-${userId}` }, false);
  const { engine } = manager.session as ActiveSession;
  await engine.requestSync();
  return { manager, engine };
}
