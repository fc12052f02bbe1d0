// The server does not report removals, and the effect of a backdated entry cannot be derived from
// the entry. Both are found by comparing the timeline with the one at the previous plan.

import { isAfter } from 'date-fns/isAfter';

import type { Bike, Mute, ServiceEvent } from '@/api/types';

import { addStravaDistance } from '../pendingWrites/bikeUpdates';
import { estimateRemoval } from '../pendingWrites/estimateRemoval';

import { listCycles, listReachedKeys } from './bikeCycles';
import { getAlertKey } from './keys';
import { findLatestMute, isMuted } from './mutes';
import type { AlertContext, AlertStage, BikeRecord, TimelineRecord } from './types';

/** Returns undefined unless a member of the bike, or the author of an entry, is muted now. */
export function createTimelineRecord(bike: Bike, mutes: Mute[]): TimelineRecord | undefined {
  const isMutedNow = (userId: string | null) => findLatestMute(mutes, userId)?.endedAt === null;
  const userIds = [
    ...bike.members.map(({ userId }) => userId),
    ...bike.events.map(({ actorId }) => actorId),
  ];
  if (!userIds.some(isMutedNow)) return undefined;
  const { odometerM, maxRecentDailyDistanceM, hasOlderEvents } = bike;
  const events = bike.events.map(({ id, at, flagId, actorId }) => ({
    id,
    at,
    flagId,
    isActorMuted: isMutedNow(actorId),
  }));
  return { odometerM, maxRecentDailyDistanceM, events, hasOlderEvents };
}

/** Lists the keys reached through the entries that muted people added or removed since `stored`. */
export function listMutedChangeKeys(
  bike: Bike,
  stored: BikeRecord,
  context: AlertContext,
): string[] {
  const { timeline } = stored;
  if (!timeline) return [];

  // Only an entry's author or the owner can remove it, so a removal is attributed to the author.
  const removedEvents = listEventsAbsentFrom(bike, timeline.events);
  const hasUnmutedRemoval = removedEvents.some(
    ({ id, isActorMuted }) => !isActorMuted || isRemovalQueued(id, context),
  );
  if (hasUnmutedRemoval) return [];

  const addedEvents = listEventsAbsentFrom(timeline, bike.events);
  const unmutedEvents = addedEvents.filter(
    ({ actorId, createdAt }) => !isMuted(context.account.mutes, actorId, createdAt),
  );
  const hasMutedChange = removedEvents.length > 0 || addedEvents.length > unmutedEvents.length;
  if (!hasMutedChange) return [];

  const reopenedFlags = bike.flags.filter(({ id }) =>
    removedEvents.some(({ flagId }) => flagId === id),
  );
  const revertedBike = revertStravaRides(unmutedEvents.reduce(estimateRemoval, bike), timeline);
  const cycles = listCycles({ ...revertedBike, flags: reopenedFlags }, context);
  // An alert that was already scheduled has another cause.
  const scheduledKeys = listScheduledKeys(stored);
  return listReachedKeys(cycles).filter((key) => !scheduledKeys.includes(key));
}

/** Omits the events that are absent only because they are older than `page`. */
function listEventsAbsentFrom<Event extends Pick<ServiceEvent, 'id' | 'at'>>(
  page: Bike | TimelineRecord,
  events: Event[],
): Event[] {
  const pageIds = new Set(page.events.map(({ id }) => id));
  const pageStartAt = page.hasOlderEvents ? page.events.at(-1)?.at : undefined;
  return events.filter(({ id, at }) => !pageIds.has(id) && isAfter(at, pageStartAt ?? 0));
}

function isRemovalQueued(eventId: string, { pendingWrites = [] }: AlertContext): boolean {
  return pendingWrites.some((write) => write.type === 'remove_event' && write.eventId === eventId);
}

/** Reverts the rides that arrived after `timeline` was recorded. */
function revertStravaRides(bike: Bike, timeline: TimelineRecord): Bike {
  const riddenM = bike.stravaLinkStatus === 'none' ? 0 : bike.odometerM - timeline.odometerM;
  return {
    ...addStravaDistance(bike, -riddenM),
    maxRecentDailyDistanceM: timeline.maxRecentDailyDistanceM,
  };
}

function listScheduledKeys({ cycles }: BikeRecord): string[] {
  return cycles.flatMap(({ key, fireTimesMs }) =>
    Object.keys(fireTimesMs).map((stage) => getAlertKey(key, stage as AlertStage)),
  );
}
