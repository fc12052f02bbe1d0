import type { Bike } from '@/api/types';

import { findChainPreset, findFittedChain } from '../chainStatus';

import { getChainCycle } from './chainCycle';
import { getFlagCycle } from './flagCycle';
import { getAlertKey } from './keys';
import { getMissingDistanceCycle } from './missingDistanceCycle';
import { getReminderCycle } from './reminderCycle';
import type { AlertContext, AlertCycle } from './types';

/** Lists everything on the bike that can alert. */
export function listCycles(bike: Bike, context: AlertContext): AlertCycle[] {
  const reminders = bike.reminders.filter(({ isPaused }) => !isPaused);
  const flags = bike.flags.filter(({ raisedBy }) => raisedBy !== context.account.user.id);
  return [
    ...listFittedChainCycles(bike, context),
    ...reminders.map((reminder) => getReminderCycle(bike, reminder, context)),
    ...flags.map((flag) => getFlagCycle(bike, flag, context)),
  ];
}

export function listReachedKeys(cycles: AlertCycle[]): string[] {
  return cycles.flatMap(({ key, candidates }) =>
    candidates.filter(({ isReached }) => isReached).map(({ stage }) => getAlertKey(key, stage)),
  );
}

function listFittedChainCycles(bike: Bike, context: AlertContext): AlertCycle[] {
  const chain = findFittedChain(bike);
  const preset = chain && findChainPreset(bike, chain);
  if (!chain || !preset) return [];
  const tracked = { bike, chain, preset };
  const chainCycle = getChainCycle(tracked, context);
  return bike.stravaLinkStatus === 'none'
    ? [chainCycle, getMissingDistanceCycle(tracked, context)]
    : [chainCycle];
}
