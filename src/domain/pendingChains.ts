import type { Bike, ServiceEvent } from '@/api/types';

/** The chains that unsent writes name, or that they change through a swap or a ride. */
export function listPendingChainIds(syncedBike: Bike, estimate: Bike): string[] {
  if (estimate === syncedBike) return [];
  const changedEvents = [
    ...listMissingEvents(estimate, syncedBike),
    ...listMissingEvents(syncedBike, estimate),
  ];
  const syncedChains = new Map(syncedBike.chains.map((chain) => [chain.id, chain]));
  return estimate.chains
    .filter(({ id, state, totalDistanceM }) => {
      const syncedChain = syncedChains.get(id);
      return (
        state !== syncedChain?.state ||
        totalDistanceM !== syncedChain.totalDistanceM ||
        changedEvents.some((event) => event.chainId === id)
      );
    })
    .map(({ id }) => id);
}

/** The events of `bike` that `otherBike` lacks. */
function listMissingEvents(bike: Bike, otherBike: Bike): ServiceEvent[] {
  const otherIds = new Set(otherBike.events.map(({ id }) => id));
  return bike.events.filter(({ id }) => !otherIds.has(id));
}
