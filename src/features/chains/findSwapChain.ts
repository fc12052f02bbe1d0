import type { Bike, Chain } from '@/api/types';
import { findChainPreset, findReadyChain, getChainStatus } from '@/domain/chainStatus';
import { isChainWornOut } from '@/domain/chainWear';

/** The Ready chain to offer, once `fittedChain` is due, overdue or worn out. */
export function findSwapChain(bike: Bike, fittedChain: Chain): Chain | undefined {
  const status = getChainStatus(fittedChain, findChainPreset(bike, fittedChain));
  const needsSwap = status === 'due' || status === 'overdue' || isChainWornOut(fittedChain);
  return needsSwap ? findReadyChain(bike) : undefined;
}
