import type { Bike, Chain } from '@/api/types';
import { usePendingWrites } from '@/sync/queries';

/** True while an event that changes the chain has not reached the server. */
export function useIsChainPending(bike: Bike, chain: Chain): boolean {
  const pendingWrites = usePendingWrites(bike.id);
  return bike.events.some((event) => {
    const chainId = event.kind === 'ride' ? event.prevCounters.fittedChainId : event.chainId;
    return chainId === chain.id && pendingWrites.some((write) => write.id === event.id);
  });
}
