import type { Bike, Chain, Flag, Reminder, ServiceEvent } from '@/api/types';

import { findFittedChain } from '../chainStatus';

export function isAtOrAfter(instant: string, resetAt: string | null | undefined): boolean {
  return !resetAt || Date.parse(instant) >= Date.parse(resetAt);
}

export function updateChain(
  bike: Bike,
  chainId: string | null | undefined,
  getChanges: (chain: Chain) => Partial<Chain>,
): Bike {
  const chains = bike.chains.map((chain) =>
    chain.id === chainId ? { ...chain, ...getChanges(chain) } : chain,
  );
  return { ...bike, chains };
}

export function updateReminder(
  bike: Bike,
  reminderId: string | null,
  getChanges: (reminder: Reminder) => Partial<Reminder>,
): Bike {
  const reminders = bike.reminders.map((reminder) =>
    reminder.id === reminderId ? { ...reminder, ...getChanges(reminder) } : reminder,
  );
  return { ...bike, reminders };
}

/** Shelves the fitted chain and fits `chainId`, if given. The rate carries over. */
export function swapFittedChain(bike: Bike, chainId: string | null | undefined): Bike {
  const fittedChain = findFittedChain(bike);
  const rateMPerDay = fittedChain?.rateMPerDay ?? bike.rateMPerDay;
  const unfittedBike = updateChain(bike, fittedChain?.id, () => ({
    state: 'shelf',
    rateMPerDay: 0,
  }));
  return updateChain(unfittedBike, chainId, () => ({ state: 'fitted', rateMPerDay }));
}

/**
 * Adds `distanceM`, negative for a removal, to the odometer, the reminders and `chainId`. With `at`,
 * a counter that was last reset after that time is left as is.
 */
export function addDistance(
  bike: Bike,
  chainId: string | undefined,
  distanceM: number,
  at?: string,
): Bike {
  if (distanceM === 0) return bike;
  const addToCounter = (counterM: number, resetAt: string | null) =>
    !at || isAtOrAfter(at, resetAt) ? counterM + distanceM : counterM;
  const reminders = bike.reminders.map((reminder) => ({
    ...reminder,
    distanceSinceDoneM: addToCounter(reminder.distanceSinceDoneM, reminder.lastDoneAt),
  }));
  const riddenBike = { ...bike, odometerM: bike.odometerM + distanceM, reminders };
  return updateChain(riddenBike, chainId, (chain) => ({
    hasHistory: true,
    totalDistanceM: chain.totalDistanceM + distanceM,
    distanceSinceApplyM: addToCounter(chain.distanceSinceApplyM, chain.lastAppliedAt),
    distanceSinceDegreaseM:
      chain.kind === 'oil' ? addToCounter(chain.distanceSinceDegreaseM, chain.lastDegreasedAt) : 0,
  }));
}

/** The phone has no dates for Strava rides, so they count for the chain that is fitted in `bike`. */
export function addStravaDistance(bike: Bike, distanceM: number): Bike {
  return addDistance(bike, findFittedChain(bike)?.id, distanceM);
}

/** True when `event` gives the chain its `presetId`, which is null once that preset is deleted. */
export function assignsPreset(event: ServiceEvent, chain: Chain): boolean {
  if (event.kind === chain.kind) return event.presetId !== null || event.presetName !== null;
  return event.chainKind === chain.kind;
}

export function openFlag(bike: Bike, event: ServiceEvent): Bike {
  const flag: Flag = {
    id: event.id,
    bikeId: bike.id,
    state: 'open',
    raisedBy: event.actorId,
    raisedByName: event.actorName,
    text: event.note ?? '',
    at: event.at,
    receivedAt: event.at,
  };
  const flags = [flag, ...closeFlag(bike, flag.id).flags];
  return { ...bike, flags: flags.sort((a, b) => Date.parse(b.at) - Date.parse(a.at)) };
}

export function closeFlag(bike: Bike, flagId: string | null): Bike {
  return { ...bike, flags: bike.flags.filter((flag) => flag.id !== flagId) };
}
