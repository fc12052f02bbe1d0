import type { Bike } from '@/api/types';
import { findChainPreset, findFittedChain, getChainStatus } from '@/domain/chainStatus';
import { isChainWornOut } from '@/domain/chainWear';
import { listDueReminders } from '@/domain/reminderStatus';

const PRIORITIES = {
  none: 0,
  reminderDue: 1,
  chainDue: 2,
  chainWornOut: 3,
  openFlag: 4,
  chainOverdue: 5,
} as const;

/** Own bikes first, each group most urgent first. Equals keep their order in `bikes`. */
export function listBikesNeedingAttention(bikes: Bike[], now: Date): Bike[] {
  return bikes
    .map((bike) => ({ bike, isOwn: bike.role === 'owner', priority: getPriority(bike, now) }))
    .filter(({ priority }) => priority > PRIORITIES.none)
    .sort((a, b) => Number(b.isOwn) - Number(a.isOwn) || b.priority - a.priority)
    .map(({ bike }) => bike);
}

function getPriority(bike: Bike, now: Date): number {
  const chain = findFittedChain(bike);
  const chainStatus = chain && getChainStatus(chain, findChainPreset(bike, chain));
  if (chainStatus === 'overdue') return PRIORITIES.chainOverdue;
  if (bike.flags.length > 0) return PRIORITIES.openFlag;
  if (chain && isChainWornOut(chain)) return PRIORITIES.chainWornOut;
  if (chainStatus === 'due') return PRIORITIES.chainDue;
  return listDueReminders(bike, now).length > 0 ? PRIORITIES.reminderDue : PRIORITIES.none;
}
