import type { Bike, ServiceEvent } from '@/api/types';

import {
  addRideDistance,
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
    case 'wax':
    case 'oil':
      return updateChain(bike, chainId, (chain) => ({
        hasHistory: true,
        applicationCount: chain.applicationCount + 1,
        quickLinkSplits: chain.quickLinkSplits + Number(event.quickLinkSplit),
        ...(isAtOrAfter(at, chain.lastAppliedAt) && {
          distanceSinceApplyM: 0,
          lastAppliedAt: at,
          presetId: event.presetId ?? chain.presetId,
        }),
      }));
    case 'degrease':
      return updateChain(bike, chainId, (chain) =>
        isAtOrAfter(at, chain.lastDegreasedAt)
          ? { distanceSinceDegreaseM: 0, lastDegreasedAt: at }
          : {},
      );
    case 'check':
      return updateReminder(bike, event.reminderId, (reminder) =>
        isAtOrAfter(at, reminder.lastDoneAt)
          ? { distanceSinceDoneM: 0, lastDoneAt: at, lastDoneOdometerM: event.odometerM }
          : {},
      );
    case 'ride':
      return {
        ...addRideDistance(bike, event, event.distanceM ?? 0),
        ...(isAtOrAfter(at, bike.lastDistanceEntryAt) && { lastDistanceEntryAt: at }),
      };
    case 'fit':
      return swapFittedChain(bike, chainId);
    case 'shelve':
      return updateChain(bike, chainId, (chain) =>
        chain.state === 'fitted' ? { state: 'shelf', rateMPerDay: 0 } : {},
      );
    case 'retire':
      return updateChain(bike, chainId, () => ({ state: 'retired', rateMPerDay: 0 }));
    case 'replace_quick_link':
      return updateChain(bike, chainId, () => ({ quickLinkSplits: 0 }));
    case 'measure_wear':
      return updateChain(bike, chainId, ({ latestWear, totalDistanceM }) =>
        isAtOrAfter(at, latestWear?.at)
          ? { latestWear: { wearPercent: event.wearPercent ?? 0, at, totalDistanceM } }
          : {},
      );
    case 'flag':
      return openFlag(bike, event);
    case 'resolve':
      return closeFlag(bike, event.flagId);
    case 'set_preset':
    case 'change_kind':
      return bike;
  }
}
