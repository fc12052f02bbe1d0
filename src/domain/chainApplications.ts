import type { Bike, Chain } from '@/api/types';

import type { EventInput } from './pendingWrites/types';

/** One wax or oil, applied to chains of that kind. */
export interface Application {
  chains: Chain[];
  presetId: string | null;
  /** Null means now. */
  at: Date | null;
  quickLinkSplit: boolean;
  isDegreased: boolean;
}

/** The chain's preset, and the `quickLinkSplit` of its last application. */
export function getApplicationDefaults(
  bike: Bike,
  chain: Chain,
): Pick<Application, 'presetId' | 'quickLinkSplit'> {
  const applications = bike.events.filter((event) => event.kind === chain.kind);
  const ownApplication = applications.find((event) => event.chainId === chain.id);
  // Without one, the bike's latest is the best estimate, unless the chain has never been ridden.
  const lastApplication =
    ownApplication ?? (chain.totalDistanceM > 0 ? applications[0] : undefined);
  return { presetId: chain.presetId, quickLinkSplit: lastApplication?.quickLinkSplit ?? false };
}

/** Adds or removes `chain`. A chain of the other kind replaces the selection. */
export function toggleChainSelection(selectedChains: Chain[], chain: Chain): Chain[] {
  return selectedChains.some(({ id }) => id === chain.id)
    ? selectedChains.filter(({ id }) => id !== chain.id)
    : [...selectedChains.filter(({ kind }) => kind === chain.kind), chain];
}

export function createApplicationEvents(application: Application): EventInput[] {
  const { chains, presetId, quickLinkSplit, isDegreased } = application;
  const at = application.at?.toISOString();
  return chains.flatMap(({ id: chainId, kind }): EventInput[] => {
    const event = { kind, chainId, at, presetId, quickLinkSplit };
    return isDegreased && kind === 'oil' ? [{ kind: 'degrease', chainId, at }, event] : [event];
  });
}
