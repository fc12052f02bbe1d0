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

/** Adds `distanceM`, negative for a removal, to each counter that was last reset before the ride. */
export function addRideDistance(bike: Bike, ride: ServiceEvent, distanceM: number): Bike {
  const addDistance = (counterM: number, resetAt: string | null) =>
    isAtOrAfter(ride.at, resetAt) ? Math.max(0, counterM + distanceM) : counterM;
  const reminders = bike.reminders.map((reminder) => ({
    ...reminder,
    distanceSinceDoneM: addDistance(reminder.distanceSinceDoneM, reminder.lastDoneAt),
  }));
  const riddenBike = { ...bike, odometerM: bike.odometerM + distanceM, reminders };
  return updateChain(riddenBike, ride.prevCounters.fittedChainId, (chain) => ({
    totalDistanceM: chain.totalDistanceM + distanceM,
    distanceSinceApplyM: addDistance(chain.distanceSinceApplyM, chain.lastAppliedAt),
    distanceSinceDegreaseM:
      chain.kind === 'oil' ? addDistance(chain.distanceSinceDegreaseM, chain.lastDegreasedAt) : 0,
  }));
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
  return { ...bike, flags: [flag, ...closeFlag(bike, flag.id).flags] };
}

export function closeFlag(bike: Bike, flagId: string | null): Bike {
  return { ...bike, flags: bike.flags.filter((flag) => flag.id !== flagId) };
}

/** Makes each degrease reminder read the fitted oiled chain. */
export function refreshDegreaseReminders(bike: Bike): Bike {
  const chain = findFittedChain(bike);
  const reminders = bike.reminders.map((reminder) => {
    if (reminder.type !== 'degrease') return reminder;
    if (chain?.kind !== 'oil') return { ...reminder, isPaused: true, distanceSinceDoneM: 0 };
    return {
      ...reminder,
      isPaused: false,
      distanceSinceDoneM: chain.distanceSinceDegreaseM,
      lastDoneAt: chain.lastDegreasedAt ?? chain.createdAt,
    };
  });
  return { ...bike, reminders };
}
