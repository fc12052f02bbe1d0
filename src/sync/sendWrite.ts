import type { ApiClient } from '@/api/client';
import { readBike, readUser } from '@/api/responses';
import type { Bike } from '@/api/types';
import type { PendingWrite } from '@/domain/pendingWrites/types';

import { removeWrite, storeBikes, type CacheState } from './cacheState';

/** Sends a write, and returns the transition that stores its result and dequeues it. */
export async function sendWrite(
  api: ApiClient,
  write: PendingWrite,
): Promise<(state: CacheState) => CacheState> {
  if (write.type === 'set_unit') {
    const user = await readUser(api.PATCH('/v1/me', { body: { unit: write.unit } }));
    return (state) => ({
      ...removeWrite(state, write.id),
      lastSync: state.lastSync && {
        ...state.lastSync,
        account: { ...state.lastSync.account, user },
      },
    });
  }
  const bike = await readBike(sendBikeWrite(api, write));
  return (state) => storeBikes(removeWrite(state, write.id), [bike]);
}

function sendBikeWrite(
  api: ApiClient,
  write: Exclude<PendingWrite, { type: 'set_unit' }>,
): Promise<{ data?: Bike }> {
  const { id, bikeId, createdAt } = write;
  switch (write.type) {
    case 'create_event':
      return api.POST('/v1/bikes/{bikeId}/events', {
        params: { path: { bikeId } },
        body: { ...write.event, id, createdAt, at: write.event.at ?? createdAt },
      });
    case 'remove_event':
      return api.DELETE('/v1/bikes/{bikeId}/events/{id}', {
        params: { path: { bikeId, id: write.eventId } },
      });
    case 'raise_flag':
      return api.POST('/v1/bikes/{bikeId}/flags', {
        params: { path: { bikeId } },
        body: { id, text: write.text, at: createdAt },
      });
    case 'resolve_flag':
      return api.POST('/v1/bikes/{bikeId}/flags/{flagId}/resolve', {
        params: { path: { bikeId, flagId: write.flagId } },
        body: { id, at: createdAt },
      });
    case 'edit_notes':
      return api.PUT('/v1/bikes/{bikeId}/notes', {
        params: { path: { bikeId } },
        body: { id, text: write.text },
      });
  }
}
