import type { Account, Bike, SyncResponse } from '@/api/types';
import { containsWrite } from '@/domain/pendingWrites/applyPendingWrites';
import type { PendingWrite } from '@/domain/pendingWrites/types';

interface LastSync {
  syncToken: string;
  syncedAt: string;
  account: Account;
}

/** A bike that was deleted, or to which the user's access was revoked. */
export interface LostBike {
  id: string;
  droppedWriteCount: number;
  /** Null when the bike was not cached. `ownerName` is null for the user's own bike. */
  details: { bikeName: string; ownerName: string | null; droppedWriteTitles: string[] } | null;
}

/** What the phone stores for one user. The functions below are its transitions. */
export interface CacheState {
  /** Null until the first sync. */
  lastSync: LastSync | null;
  /** As the server last sent them. */
  bikes: ReadonlyMap<string, Bike>;
  /** Oldest first. */
  pendingWrites: PendingWrite[];
  /** Those that the user has not been notified of yet. */
  lostBikes: LostBike[];
}

/**
 * Returns `nowMs`, unless a synced event or an unsent write is as recent. On a phone whose clock is
 * behind, a wax would otherwise precede a ride that is already on screen, and not reset its distance.
 */
export function getNextWriteTime(state: CacheState, nowMs: number): number {
  const eventTimes = [...state.bikes.values()].flatMap(({ events }) => events[0]?.at ?? []);
  const writeTimes = state.pendingWrites
    .filter(({ errorCode }) => errorCode === null)
    .map(({ createdAt }) => createdAt);
  return Math.max(nowMs, ...[...eventTimes, ...writeTimes].map((time) => Date.parse(time) + 1));
}

export function addWrite(state: CacheState, write: PendingWrite): CacheState {
  const remainingWrites = state.pendingWrites.filter((queued) => !supersedesWrite(write, queued));
  return { ...state, pendingWrites: [...remainingWrites, write] };
}

export function removeWrite(state: CacheState, writeId: string): CacheState {
  return { ...state, pendingWrites: state.pendingWrites.filter(({ id }) => id !== writeId) };
}

export function markWriteRefused(
  state: CacheState,
  writeId: string,
  errorCode: PendingWrite['errorCode'],
): CacheState {
  const pendingWrites = state.pendingWrites.map((write) =>
    write.id === writeId ? { ...write, errorCode } : write,
  );
  return { ...state, pendingWrites };
}

/** Stores the bikes and drops the writes that they already contain. */
export function storeBikes(state: CacheState, changedBikes: Bike[]): CacheState {
  const bikes = new Map(state.bikes);
  for (const bike of changedBikes) bikes.set(bike.id, bike);
  const pendingWrites = state.pendingWrites.filter((write) => {
    const bike = write.bikeId === undefined ? undefined : bikes.get(write.bikeId);
    return !bike || !containsWrite(bike, write);
  });
  return { ...state, bikes, pendingWrites };
}

/** Removes the bikes and their queued writes. */
export function removeBikes(state: CacheState, bikeIds: string[]): CacheState {
  const bikes = new Map(state.bikes);
  for (const bikeId of bikeIds) bikes.delete(bikeId);
  const pendingWrites = state.pendingWrites.filter(
    ({ bikeId }) => bikeId === undefined || !bikeIds.includes(bikeId),
  );
  return { ...state, bikes, pendingWrites };
}

export function storeSyncResponse(
  state: CacheState,
  response: SyncResponse,
  now: Date,
): CacheState {
  const { syncToken, user, presets, mutes, nicknames, strava } = response;
  const account = { user, presets, mutes, nicknames, strava };
  return {
    ...storeBikes(state, response.bikes),
    lastSync: { syncToken, syncedAt: now.toISOString(), account },
  };
}

/**
 * A removal replaces the queued event that it names, and a refused removal of that event. It is
 * still sent, because an earlier attempt may have arrived; the server remembers the id, so a late
 * arrival is discarded too.
 */
function supersedesWrite(write: PendingWrite, queued: PendingWrite): boolean {
  if (write.type !== 'remove_event') return false;
  const isRefused = queued.errorCode !== null;
  return (
    queued.id === write.eventId ||
    (queued.type === 'remove_event' && queued.eventId === write.eventId && isRefused) ||
    (queued.type === 'resolve_flag' && queued.flagId === write.eventId)
  );
}
