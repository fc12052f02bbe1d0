import type { Chain } from '@/api/types';
import { useSnapshot } from '@/sync/queries';

/** True while a write that changes the chain has not reached the server. */
export function useIsChainPending(chain: Chain): boolean {
  return useSnapshot(({ pendingChainIds }) => pendingChainIds.includes(chain.id));
}
