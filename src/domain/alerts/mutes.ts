import { compareDesc } from 'date-fns/compareDesc';
import { isAfter } from 'date-fns/isAfter';
import { isWithinInterval } from 'date-fns/isWithinInterval';

import type { Bike, Mute, ServiceEvent } from '@/api/types';

import { estimateRemoval } from '../pendingWrites/estimateRemoval';

import { listCycles, listReachedKeys } from './bikeCycles';
import { getFlagCycle } from './flagCycle';
import type { AlertContext, BikeRecord } from './types';

/** The server lists mutes oldest first, so one in force is the last of its person. */
export function findLatestMute(mutes: Mute[], userId: string | null): Mute | undefined {
  return mutes.filter(({ mutedUserId }) => mutedUserId === userId).at(-1);
}

/** Lists the keys of the alerts that a muted person's flags, distances and fits caused. */
export function listMutedActionKeys(
  bike: Bike,
  stored: BikeRecord,
  context: AlertContext,
): string[] {
  if (context.account.mutes.length === 0) return [];
  return [...listMutedFlagKeys(bike, context), ...listMutedThresholdKeys(bike, stored, context)];
}

/**
 * Lists the keys of the thresholds that the bike had reached at `instant`, by reverting the entries
 * saved since. Strava rides are not in a helper's copy of the bike, so they count as earlier.
 */
export function listKeysReachedAt(instant: Date, bike: Bike, context: AlertContext): string[] {
  const laterEvents = bike.events.filter(({ createdAt }) => isAfter(createdAt, instant));
  const earlierBike = laterEvents.reduce(estimateRemoval, bike);
  return listReachedKeys(listCycles({ ...earlierBike, flags: [] }, { ...context, now: instant }));
}

/** A mute of a flag's author covers it, and so does a mute of the bike's owner. */
function listMutedFlagKeys(bike: Bike, context: AlertContext): string[] {
  const { mutes } = context.account;
  const flags = bike.flags.filter(
    ({ raisedBy, receivedAt }) =>
      isMuted(mutes, raisedBy, receivedAt) || isMuted(mutes, bike.ownerId, receivedAt),
  );
  return listReachedKeys(flags.map((flag) => getFlagCycle(bike, flag, context)));
}

/** Lists the keys of the thresholds that are reached only because of a muted person's entries. */
function listMutedThresholdKeys(bike: Bike, stored: BikeRecord, context: AlertContext): string[] {
  // The previous plan has accounted for the entries that it found.
  const knownIds = new Set(stored.timeline?.events.map(({ id }) => id));
  const events = listLatestMutedEvents(bike, context.account.mutes).filter(
    ({ id }) => !knownIds.has(id),
  );
  if (!events[0]) return [];
  const revertedBike = events.reduce(estimateRemoval, bike);
  // The reverted distance can also be part of the longest recent day.
  const revertedDistanceM = bike.odometerM - revertedBike.odometerM;
  const earlierBike = {
    ...revertedBike,
    maxRecentDailyDistanceM: Math.max(0, bike.maxRecentDailyDistanceM - revertedDistanceM),
  };
  // A time limit reached after the entries was not caused by them.
  const entryContext = { ...context, now: new Date(events[0].createdAt) };
  const earlierKeys = listReachedKeys(listCycles(earlierBike, entryContext));
  return listReachedKeys(listCycles(bike, entryContext)).filter(
    (key) => !earlierKeys.includes(key),
  );
}

/** Lists the distances and fits saved by muted people since anyone else's, newest first. */
function listLatestMutedEvents(bike: Bike, mutes: Mute[]): ServiceEvent[] {
  const precedesStravaRide = ({ odometerM }: ServiceEvent) =>
    bike.stravaLinkStatus !== 'none' && odometerM < bike.odometerM;
  const events = bike.events
    .filter(({ kind }) => kind === 'ride' || kind === 'fit')
    .sort((a, b) => compareDesc(a.createdAt, b.createdAt));
  const endIndex = events.findIndex(
    (event) => !isMuted(mutes, event.actorId, event.createdAt) || precedesStravaRide(event),
  );
  return endIndex === -1 ? events : events.slice(0, endIndex);
}

/** True while `userId` is muted, and afterwards for an `instant` during that mute. */
export function isMuted(mutes: Mute[], userId: string | null, instant: string): boolean {
  return mutes.some(
    ({ mutedUserId, since, endedAt }) =>
      mutedUserId === userId &&
      (endedAt === null || isWithinInterval(instant, { start: since, end: endedAt })),
  );
}
