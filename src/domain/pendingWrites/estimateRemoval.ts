import type { Bike, Chain, ServiceEvent } from '@/api/types';

import { compareNewestFirst } from '../eventOrder';

import {
  addDistance,
  assignsPreset,
  closeFlag,
  openFlag,
  swapFittedChain,
  updateChain,
  updateReminder,
} from './bikeUpdates';

/** Reverts `event`. The events after it must have been reverted first; `removeEvent` does both. */
export function estimateRemoval(bike: Bike, event: ServiceEvent): Bike {
  const { chainId, prevCounters } = event;
  const earlierIndex = bike.events.findIndex((other) => compareNewestFirst(other, event) > 0);
  const earlierEvents = earlierIndex === -1 ? [] : bike.events.slice(earlierIndex);
  const earlierChainEvents = earlierEvents.filter((other) => other.chainId === chainId);
  switch (event.kind) {
    case 'check':
      return updateReminder(bike, event.reminderId, (reminder) => ({
        distanceSinceDoneM: reminder.distanceSinceDoneM + (prevCounters.distanceSinceDoneM ?? 0),
        lastDoneAt: prevCounters.lastResetAt ?? reminder.lastDoneAt,
      }));
    case 'ride':
      return {
        ...addDistance(bike, prevCounters.fittedChainId, -(event.distanceM ?? 0), event.at),
        lastDistanceEntryAt: earlierEvents.find(({ kind }) => kind === 'ride')?.at ?? null,
      };
    case 'fit':
    case 'shelve':
    case 'retire': {
      const lastChange = earlierChainEvents.find(({ kind }) => kind === 'fit' || kind === 'retire');
      const state = lastChange?.kind === 'retire' ? 'retired' : 'shelf';
      return updateChain(swapFittedChain(bike, prevCounters.fittedChainId), chainId, (chain) =>
        chain.state === 'fitted' ? {} : { state },
      );
    }
    case 'flag':
      return closeFlag(bike, event.id);
    case 'resolve': {
      const flagEvent = bike.events.find(({ id }) => id === event.flagId);
      return flagEvent ? openFlag(bike, flagEvent) : bike;
    }
    default:
      return updateChain(bike, chainId, (chain) =>
        restorePreset(revertChain(chain, event, earlierChainEvents), earlierChainEvents),
      );
  }
}

function revertChain(chain: Chain, event: ServiceEvent, earlierEvents: ServiceEvent[]): Chain {
  const { distanceSinceApplyM = 0, distanceSinceDegreaseM = 0, ...previous } = event.prevCounters;
  switch (event.kind) {
    case 'wax':
    case 'oil':
      return {
        ...chain,
        applicationCount: chain.applicationCount - 1,
        quickLinkSplits: Math.max(0, chain.quickLinkSplits - Number(event.quickLinkSplit)),
        distanceSinceApplyM: chain.distanceSinceApplyM + distanceSinceApplyM,
        lastAppliedAt: previous.lastResetAt ?? null,
      };
    case 'degrease':
      return {
        ...chain,
        distanceSinceDegreaseM: chain.distanceSinceDegreaseM + distanceSinceDegreaseM,
        lastDegreasedAt: previous.lastResetAt ?? null,
      };
    case 'replace_quick_link':
      return { ...chain, quickLinkSplits: chain.quickLinkSplits + (previous.quickLinkSplits ?? 0) };
    case 'measure_wear':
      return { ...chain, latestWear: null };
    case 'change_kind':
      return {
        ...chain,
        kind: event.chainKind === 'oil' ? 'wax' : 'oil',
        presetId: null,
        distanceSinceDegreaseM,
        lastDegreasedAt: earlierEvents.find(resetsDegreaseCounter)?.at ?? null,
      };
    default:
      return chain;
  }
}

function resetsDegreaseCounter({ kind, chainKind }: ServiceEvent): boolean {
  return kind === 'degrease' || (kind === 'change_kind' && chainKind === 'oil');
}

/** No event records a chain's initial preset, so without an earlier assignment nothing changes. */
function restorePreset(chain: Chain, earlierEvents: ServiceEvent[]): Chain {
  const assignment = earlierEvents.find((event) => assignsPreset(event, chain));
  return assignment ? { ...chain, presetId: assignment.presetId } : chain;
}
