import { isSameDay } from 'date-fns/isSameDay';

import type { Bike, ServiceEvent } from '@/api/types';
import { compareNewestFirst } from '@/domain/eventOrder';
import type { PendingWrite } from '@/domain/pendingWrites/types';

export type EntryStatus = 'synced' | 'pending' | 'pending_removal';

export interface TimelineEntry {
  event: ServiceEvent;
  status: EntryStatus;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/**
 * Returns the part of `pagedEvents` that continues the bike's newest events. The pages start with
 * the newest events of the time they were read, so they also hold those pushed out since. Pages
 * that no longer reach the bike's events would leave a gap, and are not used.
 */
export function selectOlderEvents(syncedBike: Bike, pagedEvents: ServiceEvent[]): ServiceEvent[] {
  const oldestEvent = syncedBike.events.at(-1);
  if (!oldestEvent || !syncedBike.hasOlderEvents) return [];
  const olderEvents = pagedEvents.filter((event) => compareNewestFirst(event, oldestEvent) > 0);
  return olderEvents.length < pagedEvents.length ? olderEvents : [];
}

/** Newest first. Of events with the same id, the one in the last list is kept. */
export function mergeEvents(...eventLists: ServiceEvent[][]): ServiceEvent[] {
  const eventsById = new Map(eventLists.flat().map((event) => [event.id, event]));
  return [...eventsById.values()].sort(compareNewestFirst);
}

/** Days are those of the viewer's time zone. */
export function createEntries(events: ServiceEvent[], writes: PendingWrite[]): TimelineEntry[] {
  const unsentWrites = writes.filter((write) => write.errorCode === null);
  return events.map((event, index) => {
    const isOnSameDay = (other?: ServiceEvent) => other && isSameDay(other.at, event.at);
    return {
      event,
      status: getEntryStatus(event, unsentWrites),
      isFirstOfDay: !isOnSameDay(events[index - 1]),
      isLastOfDay: !isOnSameDay(events[index + 1]),
    };
  });
}

/** Removing a flag also removes its resolve. */
export function isRemovalOf(write: PendingWrite, event: ServiceEvent): boolean {
  return write.type === 'remove_event' && [event.id, event.flagId].includes(write.eventId);
}

function getEntryStatus(event: ServiceEvent, unsentWrites: PendingWrite[]): EntryStatus {
  if (unsentWrites.some((write) => isRemovalOf(write, event))) return 'pending_removal';
  return unsentWrites.some((write) => write.id === event.id) ? 'pending' : 'synced';
}
