import type { Account, Bike, Preset, ServiceEvent } from '@/api/types';

import { findFittedChain } from '../chainStatus';

import type { EventInput, PendingEventWrite } from './types';

/** Returns the entry that the server will make of a write. `insertEvents` sets its counters. */
export function toServiceEvent(
  write: PendingEventWrite,
  bike: Bike,
  account: Account,
): ServiceEvent {
  return {
    id: write.id,
    bikeId: bike.id,
    at: write.createdAt,
    createdAt: write.createdAt,
    actorId: account.user.id,
    actorName: account.user.displayName,
    chainId: null,
    reminderId: null,
    reminderType: null,
    reminderLabel: null,
    flagId: null,
    presetId: null,
    presetName: null,
    chainKind: null,
    quickLinkSplit: false,
    distanceM: null,
    wearPercent: null,
    note: null,
    odometerM: bike.odometerM,
    prevCounters: {},
    ...getWriteFields(write, bike, account),
  };
}

export function findPreset(
  bike: Bike,
  account: Account,
  presetId: string | null | undefined,
): Preset | undefined {
  return [...bike.presets, ...account.presets].find((preset) => preset.id === presetId);
}

type EventFields = Partial<ServiceEvent> & Pick<ServiceEvent, 'kind'>;

function getWriteFields(write: PendingEventWrite, bike: Bike, account: Account): EventFields {
  switch (write.type) {
    case 'raise_flag':
      return { kind: 'flag', note: write.text };
    case 'resolve_flag': {
      const flag = bike.flags.find(({ id }) => id === write.flagId);
      return { kind: 'resolve', flagId: write.flagId, note: flag?.text ?? null };
    }
    case 'create_event':
      return {
        ...getInputFields(write.event, bike, account),
        at: write.event.at ?? write.createdAt,
      };
  }
}

function getInputFields(input: EventInput, bike: Bike, account: Account): EventFields {
  const reminder = bike.reminders.find(({ id }) => id === input.reminderId);
  const preset = findPreset(bike, account, input.presetId);
  const fittedChain = findFittedChain(bike);
  return {
    kind: input.kind,
    chainId: input.chainId ?? null,
    reminderId: input.reminderId ?? null,
    reminderType: reminder?.type ?? null,
    reminderLabel: reminder?.label ?? null,
    presetId: preset?.id ?? null,
    presetName: preset?.name ?? null,
    quickLinkSplit: input.quickLinkSplit ?? false,
    distanceM: input.distanceM ?? null,
    wearPercent: input.wearPercent ?? null,
    note: input.note ?? null,
    // A check of the degrease reminder degreases the fitted chain.
    ...(reminder?.type === 'degrease' &&
      fittedChain?.kind === 'oil' && { kind: 'degrease', chainId: fittedChain.id }),
  };
}
