import type { Bike, ServiceEvent } from '@/api/types';

import { findFittedChain } from '../chainStatus';
import {
  addRideDistance,
  closeFlag,
  openFlag,
  swapFittedChain,
  updateChain,
  updateReminder,
} from './bikeUpdates';

/** Estimates the counters without `event`: what it reset, plus whatever was ridden since. */
export function estimateRemoval(bike: Bike, event: ServiceEvent): Bike {
  const { chainId, prevCounters } = event;
  switch (event.kind) {
    case 'wax':
    case 'oil':
      return updateChain(bike, chainId, (chain) => ({
        applicationCount: chain.applicationCount - 1,
        quickLinkSplits: Math.max(0, chain.quickLinkSplits - Number(event.quickLinkSplit)),
        distanceSinceApplyM: chain.distanceSinceApplyM + (prevCounters.distanceSinceApplyM ?? 0),
        lastAppliedAt: prevCounters.lastResetAt ?? null,
      }));
    case 'degrease':
      return updateChain(bike, chainId, (chain) => ({
        distanceSinceDegreaseM:
          chain.distanceSinceDegreaseM + (prevCounters.distanceSinceDegreaseM ?? 0),
        lastDegreasedAt: prevCounters.lastResetAt ?? null,
      }));
    case 'check':
      return updateReminder(bike, event.reminderId, (reminder) => ({
        distanceSinceDoneM: reminder.distanceSinceDoneM + (prevCounters.distanceSinceDoneM ?? 0),
        lastDoneOdometerM: Math.max(
          0,
          reminder.lastDoneOdometerM - (prevCounters.distanceSinceDoneM ?? 0),
        ),
        lastDoneAt: prevCounters.lastResetAt ?? reminder.lastDoneAt,
      }));
    case 'ride':
      return addRideDistance(bike, event, -(event.distanceM ?? 0));
    case 'fit':
      return findFittedChain(bike)?.id === chainId
        ? swapFittedChain(bike, prevCounters.fittedChainId)
        : bike;
    case 'shelve':
      return refitChain(bike, event);
    case 'retire':
      return refitChain(
        updateChain(bike, chainId, () => ({ state: 'shelf' })),
        event,
      );
    case 'replace_quick_link':
      return updateChain(bike, chainId, (chain) => ({
        quickLinkSplits: chain.quickLinkSplits + (prevCounters.quickLinkSplits ?? 0),
      }));
    case 'flag':
      return closeFlag(bike, event.id);
    case 'resolve': {
      const flagEvent = bike.events.find(({ id }) => id === event.flagId);
      return flagEvent ? openFlag(bike, flagEvent) : bike;
    }
    case 'measure_wear':
    case 'set_preset':
    case 'change_kind':
      return bike;
  }
}

/** Fits the chain again if `event` unfitted it and no other has been fitted since. */
function refitChain(bike: Bike, event: ServiceEvent): Bike {
  const wasFitted = event.prevCounters.fittedChainId === event.chainId;
  return wasFitted && !findFittedChain(bike) ? swapFittedChain(bike, event.chainId) : bike;
}
