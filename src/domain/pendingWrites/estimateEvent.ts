import type { Bike, Chain, ServiceEvent } from '@/api/types';

import {
  addDistance,
  assignsPreset,
  closeFlag,
  isAtOrAfter,
  openFlag,
  swapFittedChain,
  updateChain,
  updateReminder,
} from './bikeUpdates';

/** Estimates the counters after `event`. One dated before a counter's latest reset leaves it as is. */
export function estimateEvent(bike: Bike, event: ServiceEvent): Bike {
  const { at, chainId } = event;
  switch (event.kind) {
    case 'check':
      return updateReminder(bike, event.reminderId, (reminder) =>
        isAtOrAfter(at, reminder.lastDoneAt) ? { distanceSinceDoneM: 0, lastDoneAt: at } : {},
      );
    case 'ride':
      return {
        ...addDistance(bike, event.prevCounters.fittedChainId, event.distanceM ?? 0, at),
        ...(isAtOrAfter(at, bike.lastDistanceEntryAt) && { lastDistanceEntryAt: at }),
      };
    case 'flag':
      return openFlag(bike, event);
    case 'resolve':
      return closeFlag(bike, event.flagId);
    case 'fit':
      return updateChain(swapFittedChain(bike, chainId), chainId, () => ({ hasHistory: true }));
    default:
      return updateChain(bike, chainId, (chain) => ({
        hasHistory: chain.hasHistory || !['set_preset', 'change_kind'].includes(event.kind),
        ...getChainChanges(chain, event),
      }));
  }
}

function getChainChanges(chain: Chain, event: ServiceEvent): Partial<Chain> {
  const { at } = event;
  const presetId = assignsPreset(event, chain) ? event.presetId : chain.presetId;
  switch (event.kind) {
    case 'wax':
    case 'oil':
      return {
        applicationCount: chain.applicationCount + 1,
        quickLinkSplits: chain.quickLinkSplits + Number(event.quickLinkSplit),
        ...(isAtOrAfter(at, chain.lastAppliedAt) && {
          distanceSinceApplyM: 0,
          lastAppliedAt: at,
          presetId,
        }),
      };
    case 'degrease':
      return isAtOrAfter(at, chain.lastDegreasedAt)
        ? { distanceSinceDegreaseM: 0, lastDegreasedAt: at }
        : {};
    case 'shelve':
      return chain.state === 'fitted' ? { state: 'shelf', rateMPerDay: 0 } : {};
    case 'retire':
      return { state: 'retired', rateMPerDay: 0 };
    case 'replace_quick_link':
      return { quickLinkSplits: 0 };
    case 'measure_wear': {
      const { totalDistanceM } = chain;
      return { latestWear: { wearPercent: event.wearPercent ?? 0, at, totalDistanceM } };
    }
    case 'set_preset':
      return { presetId };
    case 'change_kind':
      return {
        kind: event.chainKind ?? chain.kind,
        presetId: null,
        distanceSinceDegreaseM: 0,
        ...(event.chainKind === 'oil' && { lastDegreasedAt: at }),
      };
    default:
      return {};
  }
}
