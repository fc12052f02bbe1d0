import type { Write } from '@/domain/pendingWrites/types';
import { getSessionManager, type ActiveSession } from '@/sync/SessionManager';
import type { SyncEngine } from '@/sync/SyncEngine';

import { buildBike } from './factories';
import { createFakeServices, type FakeServices } from './fakes/services';
import { InMemoryServer } from './InMemoryServer';
import { startSession } from './startSession';

export const CREATE_EVENT_ROUTE = 'POST /v1/bikes/{bikeId}/events';
export const WAX_WRITE: Write = {
  type: 'create_event',
  bikeId: 'bike-1',
  event: { kind: 'wax', chainId: 'chain-a' },
};

/** A server, and a phone on which Alex is signed in and synced, with no component mounted. */
export async function startPhone(bikes = [buildBike()]) {
  const server = new InMemoryServer(bikes);
  const services = createFakeServices(server);
  return { server, services, ...(await startSession(services)) };
}

/** Stops `engine` and returns the next launch's, which has only the phone's storage. */
export async function restartApp(services: FakeServices, engine: SyncEngine): Promise<SyncEngine> {
  await engine.stopRequests();
  const { session } = await getSessionManager({ ...services });
  return (session as ActiveSession).engine;
}

/** Queues the writes and waits for one attempt to send them. */
export async function enqueueAndSync(engine: SyncEngine, ...writes: Write[]) {
  const syncResult = new Promise((resolve) => engine.syncResults.subscribe(resolve));
  const queuedWrites = await engine.enqueueWrites(writes);
  await syncResult;
  return queuedWrites;
}

export function buildRideWrite(distanceM: number, bikeId = 'bike-1'): Write {
  return { type: 'create_event', bikeId, event: { kind: 'ride', distanceM } };
}
