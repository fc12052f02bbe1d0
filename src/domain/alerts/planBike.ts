import type { Bike } from '@/api/types';

import { listCycles, listReachedKeys } from './bikeCycles';
import { createTimelineRecord, listMutedChangeKeys } from './mutedChanges';
import { findLatestMute, listKeysReachedAt, listMutedActionKeys } from './mutes';
import { planCycle, markFiredStages, type CyclePlan } from './planCycle';
import type { AlertContext, AlertCycle, BikeRecord, CycleRecord, TimelineRecord } from './types';

/** An inactive cycle returns with an Undo, or when its chain is fitted again. */
export const MAX_INACTIVE_CYCLE_COUNT = 50;

export interface BikePlan {
  bikeId: string;
  muteEndedAt: string | null;
  cyclePlans: CyclePlan[];
  inactiveRecords: CycleRecord[];
  timeline: TimelineRecord | undefined;
}

/** `stored` is undefined when the bike first appears on this phone. */
export function planBike(
  bike: Bike,
  stored: BikeRecord | undefined,
  context: AlertContext & { hasPermission: boolean },
): BikePlan {
  const cycles = listCycles(bike, context);
  const ownerMute = findLatestMute(context.account.mutes, bike.ownerId);
  const muteEndedAt = ownerMute?.endedAt ?? null;
  const isSilenced = !context.hasPermission || ownerMute?.endedAt === null;

  function listSuppressedKeys(): string[] {
    if (isSilenced || !stored) return listReachedKeys(cycles);
    const actionKeys = [
      ...listMutedActionKeys(bike, stored, context),
      ...listMutedChangeKeys(bike, stored, context),
    ];
    if (muteEndedAt === null || muteEndedAt === stored.muteEndedAt) return actionKeys;
    return [...actionKeys, ...listKeysReachedAt(new Date(muteEndedAt), bike, context)];
  }

  const suppressedKeys = new Set(listSuppressedKeys());
  const storedRecords = stored?.cycles ?? [];
  const recordsByKey = new Map(storedRecords.map((record) => [record.key, record]));
  const cyclePlans = cycles.map((cycle) => {
    const plan = planCycle(cycle, recordsByKey.get(cycle.key), suppressedKeys, context.now);
    return isSilenced ? { ...plan, alerts: [], retainedKeys: [] } : plan;
  });
  return {
    bikeId: bike.id,
    muteEndedAt,
    cyclePlans,
    inactiveRecords: listInactiveRecords(storedRecords, cycles, context.now),
    timeline: createTimelineRecord(bike, context.account.mutes),
  };
}

function listInactiveRecords(
  records: CycleRecord[],
  cycles: AlertCycle[],
  now: Date,
): CycleRecord[] {
  const currentKeys = new Set(cycles.map(({ key }) => key));
  return records
    .filter(({ key }) => !currentKeys.has(key))
    .map((record) => markFiredStages(record, now))
    .filter(({ deliveredStages }) => deliveredStages.length > 0)
    .slice(0, MAX_INACTIVE_CYCLE_COUNT);
}
