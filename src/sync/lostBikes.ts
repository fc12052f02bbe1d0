import { formatBikeName, formatOwnerName } from '@/domain/displayNames';
import { formatWriteTitle } from '@/domain/eventTitles';
import { applyPendingWrites } from '@/domain/pendingWrites/applyPendingWrites';

import { removeBikes, type CacheState, type LostBike } from './cacheState';

/** Removes bikes that the user can no longer see, and keeps a notice of each until it is read. */
export function recordLostBikes(state: CacheState, bikeIds: string[]): CacheState {
  const newNotices = bikeIds.map((bikeId) => createNotice(state, bikeId));
  const lostBikes = [...state.lostBikes.filter(({ id }) => !bikeIds.includes(id)), ...newNotices];
  return { ...removeBikes(state, bikeIds), lostBikes };
}

export function removeLostBike(state: CacheState, bikeId: string): CacheState {
  return { ...state, lostBikes: state.lostBikes.filter(({ id }) => id !== bikeId) };
}

function createNotice(state: CacheState, id: string): LostBike {
  const writes = state.pendingWrites.filter((write) => write.bikeId === id);
  const bike = state.bikes.get(id);
  const account = state.lastSync?.account;
  // Another user's sign-in erases the cached bikes but not the queue.
  if (!bike || !account) return { id, droppedWriteCount: writes.length, details: null };

  const droppedWriteTitles = writes.map((write, index) =>
    formatWriteTitle(write, applyPendingWrites(bike, writes.slice(0, index), account), account),
  );
  return {
    id,
    droppedWriteCount: writes.length,
    details: {
      bikeName: formatBikeName(bike, account.nicknames),
      ownerName: bike.role === 'owner' ? null : formatOwnerName(bike, account.nicknames),
      droppedWriteTitles,
    },
  };
}
