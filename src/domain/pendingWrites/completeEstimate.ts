import type { Account, Bike, Chain, Reminder } from '@/api/types';

import { findFittedChain } from '../chainStatus';

import { findPreset } from './toServiceEvent';

/** Sets the values that follow from the estimated counters: presets in use and reminder states. */
export function completeEstimate(estimate: Bike, syncedBike: Bike, account: Account): Bike {
  const chains = estimate.chains.map((chain) => ({
    ...chain,
    presetId: getKnownPresetId(chain, syncedBike, account),
    // A swap dated before the import moves rides that the initial values hold.
    distanceSinceApplyM: Math.max(0, chain.distanceSinceApplyM),
    distanceSinceDegreaseM: Math.max(0, chain.distanceSinceDegreaseM),
    totalDistanceM: Math.max(0, chain.totalDistanceM),
  }));
  const chainPresets = chains.flatMap(
    ({ presetId }) => findPreset(syncedBike, account, presetId) ?? [],
  );
  const reminders = estimate.reminders
    .map((reminder) =>
      reminder.type === 'degrease' ? readFittedChain(reminder, estimate, syncedBike) : reminder,
    )
    .map((reminder) => ({
      ...reminder,
      distanceSinceDoneM: Math.max(0, reminder.distanceSinceDoneM),
      lastDoneOdometerM: Math.max(0, estimate.odometerM - reminder.distanceSinceDoneM),
    }));
  const presets = [...new Set([...syncedBike.presets, ...chainPresets])];
  return { ...estimate, chains, presets, reminders };
}

/** A helper's phone lacks the owner's presets that no chain uses; the synced one then stays. */
function getKnownPresetId(chain: Chain, syncedBike: Bike, account: Account): string | null {
  if (!chain.presetId || findPreset(syncedBike, account, chain.presetId)) return chain.presetId;
  const syncedChain = syncedBike.chains.find(({ id }) => id === chain.id);
  return syncedChain?.kind === chain.kind ? syncedChain.presetId : null;
}

function readFittedChain(reminder: Reminder, estimate: Bike, syncedBike: Bike): Reminder {
  const chain = findFittedChain(estimate);
  if (chain?.kind !== 'oil') return { ...reminder, isPaused: true, distanceSinceDoneM: 0 };
  // Before a chain's first degrease, only the synced reminder has the date that its owner entered.
  const syncedChain = findFittedChain(syncedBike);
  const hasInitialDate = syncedChain?.id === chain.id && syncedChain.lastDegreasedAt === null;
  return {
    ...reminder,
    isPaused: false,
    distanceSinceDoneM: chain.distanceSinceDegreaseM,
    lastDoneAt: chain.lastDegreasedAt ?? (hasInitialDate ? reminder.lastDoneAt : chain.createdAt),
  };
}
