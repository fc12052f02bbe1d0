import type { Account, Bike } from '@/api/types';

import { compareNewestFirst } from '../eventOrder';
import { refreshDegreaseReminders } from './bikeUpdates';
import { estimateEvent } from './estimateEvent';
import { estimateRemoval } from './estimateRemoval';
import { findPreset, toServiceEvent } from './toServiceEvent';
import type { PendingEventWrite, PendingWrite, PendingWriteOf } from './types';

/**
 * Estimates the bike after its unsent writes; the server's result replaces the estimate. Returns
 * the same object when none of the writes applies to it.
 */
export function applyPendingWrites(bike: Bike, writes: PendingWrite[], account: Account): Bike {
  return writes
    .filter((write) => write.bikeId === bike.id && write.errorCode === null)
    .reduce((estimate, write) => applyWrite(estimate, write, account), bike);
}

/** True when the bike shows that the server has already applied the write. */
export function containsWrite(bike: Bike, write: PendingWrite): boolean {
  return bike.notesEditId === write.id || bike.events.some((event) => event.id === write.id);
}

function applyWrite(bike: Bike, write: PendingWrite, account: Account): Bike {
  if (containsWrite(bike, write)) return bike;
  switch (write.type) {
    case 'create_event':
    case 'raise_flag':
    case 'resolve_flag':
      return refreshDegreaseReminders(addEvent(bike, write, account));
    case 'remove_event':
      return refreshDegreaseReminders(removeEvent(bike, write.eventId));
    case 'edit_notes':
      return editNotes(bike, write, account);
    case 'set_unit':
      return bike;
  }
}

function addEvent(bike: Bike, write: PendingEventWrite, account: Account): Bike {
  const event = toServiceEvent(write, bike, account);
  const events = [event, ...bike.events].sort(compareNewestFirst);
  // An event older than the cached ones may already be in the counters, if only its reply was lost.
  if (bike.hasOlderEvents && events.at(-1) === event) return { ...bike, events };

  const preset = findPreset(bike, account, event.presetId);
  const presets =
    preset && !bike.presets.includes(preset) ? [...bike.presets, preset] : bike.presets;
  return estimateEvent({ ...bike, events, presets }, event);
}

export function removeEvent(bike: Bike, eventId: string): Bike {
  const event = bike.events.find(({ id }) => id === eventId);
  if (!event) return bike;
  const events = bike.events.filter(({ id, flagId }) => id !== eventId && flagId !== eventId);
  return estimateRemoval({ ...bike, events }, event);
}

function editNotes(bike: Bike, write: PendingWriteOf<'edit_notes'>, account: Account): Bike {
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
