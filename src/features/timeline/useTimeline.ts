import { useMemo, useState } from 'react';

import type { Bike, ServiceEvent } from '@/api/types';
import type { PendingWrite } from '@/domain/pendingWrites/types';
import { useEmittedValue } from '@/services/useEmittedValue';
import { usePendingWrites } from '@/sync/queries';
import { useSyncEngine } from '@/sync/SessionContext';

import { createEntries, isRemovalOf, mergeEvents } from './timelineEntries';
import { useOlderEvents } from './useOlderEvents';

/** A bike's entries: cached, paged and unsent. A removed one stays until the server confirms. */
export function useTimeline(bike: Bike) {
  const engine = useSyncEngine();
  const writes = usePendingWrites(bike.id);
  const syncedBike =
    useEmittedValue(engine.changes, () => engine.cache.state.bikes.get(bike.id)) ?? bike;
  const older = useOlderEvents(syncedBike);
  // An older page still holds a removed event between the confirmation and its own refresh.
  const [removals, setRemovals] = useState<PendingWrite[]>([]);

  const entries = useMemo(() => {
    const sentRemovals = removals.filter((removal) => !writes.some(({ id }) => id === removal.id));
    const olderEvents = older.events.filter(
      (event) => !sentRemovals.some((removal) => isRemovalOf(removal, event)),
    );
    return createEntries(mergeEvents(olderEvents, syncedBike.events, bike.events), writes);
  }, [bike.events, older.events, removals, syncedBike.events, writes]);

  return {
    entries,
    older,
    /** Newest first, without those being removed. */
    events: entries.filter(({ status }) => status !== 'pending_removal').map(({ event }) => event),
    refusedWrites: writes.filter((write) => write.errorCode !== null),

    async removeEvent(event: ServiceEvent): Promise<void> {
      const queuedWrites = await engine.enqueueWrites([
        { type: 'remove_event', bikeId: bike.id, eventId: event.id },
      ]);
      // A refused removal of this event has just left the queue, but was not accepted.
      setRemovals((current) =>
        current.filter((removal) => !isRemovalOf(removal, event)).concat(queuedWrites),
      );
    },

    discardWrite(writeId: string): Promise<void> {
      setRemovals((current) => current.filter(({ id }) => id !== writeId));
      return engine.discardWrite(writeId);
    },
  };
}
