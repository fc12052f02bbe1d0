import { isAfter } from 'date-fns/isAfter';
import { isWithinInterval } from 'date-fns/isWithinInterval';

import type { Bike, Flag, Mute } from '@/api/types';

import { estimateRemoval } from '../pendingWrites/estimateRemoval';
import { listCycles, listReachedKeys } from './bikeCycles';
import { getFlagCycle } from './flagCycle';
import type { AlertContext } from './types';

/** The server lists mutes oldest first, so one in force is the last of its person. */
export function findLatestMute(mutes: Mute[], userId: string): Mute | undefined {
  return mutes.filter(({ mutedUserId }) => mutedUserId === userId).at(-1);
}

/** Lists the keys of the flags that a mute of their author or of the bike's owner covers. */
export function listMutedFlagKeys(bike: Bike, context: AlertContext): string[] {
  const flags = bike.flags.filter((flag) =>
    context.account.mutes.some((mute) => coversFlag(mute, flag, bike)),
  );
  return listReachedKeys(flags.map((flag) => getFlagCycle(bike, flag, context)));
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

function coversFlag({ mutedUserId, since, endedAt }: Mute, flag: Flag, bike: Bike): boolean {
  if (mutedUserId !== flag.raisedBy && mutedUserId !== bike.ownerId) return false;
  return endedAt === null || isWithinInterval(flag.receivedAt, { start: since, end: endedAt });
}
