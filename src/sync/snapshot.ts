import type { Account, Bike, DistanceUnit } from '@/api/types';
import { listPendingChainIds } from '@/domain/pendingChains';
import { applyPendingWrites } from '@/domain/pendingWrites/applyPendingWrites';
import type { PendingWrite } from '@/domain/pendingWrites/types';

import type { CacheState, LostBike } from './cacheState';

/**
 * `unreachable`: the phone has a network, but the latest sync got no usable response.
 * `storage_failed`: it got one, but SQLite could not store it.
 */
export type Connection = 'online' | 'offline' | 'unreachable' | 'storage_failed';

/** What screens and alerts read: the cache with its pending writes applied. */
export interface Snapshot {
  account: Account;
  bikesById: Record<string, Bike>;
  pendingWrites: PendingWrite[];
  pendingChainIds: string[];
  lostBikes: LostBike[];
  syncedAt: string;
  connection: Connection;
  /** The next write got a retryable response, such as a 5xx, and the later ones wait for it. */
  isQueueBlocked: boolean;
}

/** Returns null until the first sync. */
export function createSnapshot(
  state: CacheState,
  connection: Connection,
  retriedWriteId?: string,
): Snapshot | null {
  const { lastSync, bikes, pendingWrites, lostBikes } = state;
  if (!lastSync) return null;
  const { account, syncedAt } = lastSync;
  const unit = pendingWrites.reduce(applyUnitWrite, account.user.unit);
  const bikesById: Record<string, Bike> = {};
  const pendingChainIds: string[] = [];
  for (const bike of bikes.values()) {
    const estimate = applyPendingWrites(bike, pendingWrites, account);
    bikesById[bike.id] = estimate;
    pendingChainIds.push(...listPendingChainIds(bike, estimate));
  }
  return {
    account: { ...account, user: { ...account.user, unit } },
    bikesById,
    pendingWrites,
    pendingChainIds,
    lostBikes,
    syncedAt,
    connection,
    isQueueBlocked: pendingWrites.some(
      ({ id, errorCode }) => id === retriedWriteId && errorCode === null,
    ),
  };
}

function applyUnitWrite(unit: DistanceUnit, write: PendingWrite): DistanceUnit {
  return write.type === 'set_unit' && write.errorCode === null ? write.unit : unit;
}
