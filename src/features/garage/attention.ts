import type { Bike } from '@/api/types';
import { findChainPreset, findFittedChain, getChainStatus } from '@/domain/chainStatus';
import { listDueReminders } from '@/domain/reminderStatus';

const PRIORITIES = { none: 0, reminderDue: 1, chainDue: 2, openFlag: 3, chainOverdue: 4 } as const;

export function needsAttention(bike: Bike, now: Date): boolean {
  return getPriority(bike, now) > PRIORITIES.none;
}

/** The user's own bikes outrank shared ones. Among equals, the first in `bikes` is returned. */
export function findMostUrgentBike(bikes: Bike[], now: Date): Bike | undefined {
  return bikes
    .map((bike) => ({ bike, isOwn: bike.role === 'owner', priority: getPriority(bike, now) }))
    .filter(({ priority }) => priority > PRIORITIES.none)
    .sort((a, b) => Number(b.isOwn) - Number(a.isOwn) || b.priority - a.priority)[0]?.bike;
}

function getPriority(bike: Bike, now: Date): number {
  const chain = findFittedChain(bike);
  const chainStatus = chain && getChainStatus(chain, findChainPreset(bike, chain));
  if (chainStatus === 'overdue') return PRIORITIES.chainOverdue;
  if (bike.flags.length > 0) return PRIORITIES.openFlag;
  if (chainStatus === 'due') return PRIORITIES.chainDue;
  return listDueReminders(bike, now).length > 0 ? PRIORITIES.reminderDue : PRIORITIES.none;
}
