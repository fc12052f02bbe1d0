import type { Account, Bike, ServiceEvent } from '@/api/types';

import { compareNewestFirst } from '../eventOrder';

import { completeEstimate } from './completeEstimate';
import { insertEvents, removeEvent } from './replayEvents';
import { toServiceEvent } from './toServiceEvent';
import type { PendingWrite, PendingWriteOf } from './types';

/**
 * Estimates the bike after its unsent writes; the server's result replaces the estimate. Returns
 * the same object when none of the writes applies to it.
 */
export function applyPendingWrites(bike: Bike, writes: PendingWrite[], account: Account): Bike {
  const unsentWrites = writes.filter(
    (write) => write.bikeId === bike.id && write.errorCode === null && !containsWrite(bike, write),
  );
  if (unsentWrites.length === 0) return bike;

  let estimate = bike;
  // Inserted together, because every insertion replays the events after it.
  let eventBatch: ServiceEvent[] = [];
  const uncountedEvents: ServiceEvent[] = [];
  for (const write of unsentWrites) {
    if (dependsOnEarlierWrites(write)) {
      estimate = insertEvents(estimate, eventBatch);
      eventBatch = [];
    }
    if (write.type === 'edit_notes') {
      estimate = editNotes(estimate, write, account);
    } else if (write.type === 'remove_event') {
      estimate = removeEvent(estimate, write.eventId);
    } else if (write.type !== 'set_unit') {
      const event = toServiceEvent(write, estimate, account);
      if (precedesCachedEvents(event, bike)) uncountedEvents.push(event);
      else eventBatch.push(event);
    }
  }
  estimate = insertEvents(estimate, eventBatch);
  const events = [...estimate.events, ...uncountedEvents.sort(compareNewestFirst)];
  return completeEstimate({ ...estimate, events }, bike, account);
}

/** True when the bike shows that the server has already applied the write. */
export function containsWrite(bike: Bike, write: PendingWrite): boolean {
  return bike.notesEditId === write.id || bike.events.some((event) => event.id === write.id);
}

/** A removal reads the events, a resolve the open flags, and a check the fitted chain. */
function dependsOnEarlierWrites(write: PendingWrite): boolean {
  if (write.type === 'create_event') return write.event.kind === 'check';
  return write.type === 'remove_event' || write.type === 'resolve_flag';
}

/** Such an event may already be in the counters, if only its response was lost. */
function precedesCachedEvents(event: ServiceEvent, bike: Bike): boolean {
  const oldestEvent = bike.events.at(-1);
  return bike.hasOlderEvents && (!oldestEvent || compareNewestFirst(event, oldestEvent) > 0);
}

function editNotes(bike: Bike, write: PendingWriteOf<'edit_notes'>, account: Account): Bike {
  if (write.text === bike.notes) return bike;
  return {
    ...bike,
    notes: write.text,
    previousNotes: bike.notes,
    notesEditId: write.id,
    notesEditedAt: write.createdAt,
    notesEditedBy: account.user.id,
    notesEditedByName: account.user.displayName,
  };
}
