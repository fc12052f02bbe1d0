import type { Account, Bike, DistanceUnit, ServiceEvent } from '@/api/types';
import { t } from '@/i18n';

import { toServiceEvent } from './pendingWrites/toServiceEvent';
import type { PendingWrite } from './pendingWrites/types';
import { formatDistance } from './units';

export function getChainLabel(bike: Bike, chainId: string | null): string {
  return bike.chains.find(({ id }) => id === chainId)?.label ?? t('timeline.title.unknownChain');
}

/** "Waxed Chain A", "Checked battery", or a flag's text. */
export function formatEventTitle(event: ServiceEvent, bike: Bike, unit: DistanceUnit): string {
  const chain = getChainLabel(bike, event.chainId);
  switch (event.kind) {
    case 'flag':
      return event.note ?? '';
    case 'resolve':
      return event.note
        ? t('timeline.title.resolve', { text: event.note })
        : t('timeline.title.resolveUnknown');
    case 'ride':
      return t('timeline.title.ride', { distance: formatDistance(event.distanceM ?? 0, unit) });
    case 'check':
      return t(`timeline.title.check.${event.reminderType ?? 'unknown'}`);
    case 'change_kind':
      return t(`timeline.title.change_kind.${event.chainKind ?? 'wax'}`, { chain });
    case 'set_preset':
      return t(`timeline.title.${event.presetName ? 'set_preset' : 'clear_preset'}`, { chain });
    default:
      return t(`timeline.title.${event.kind}`, { chain });
  }
}

/** Names a write that did not reach the server. */
export function formatWriteTitle(write: PendingWrite, bike: Bike, account: Account): string {
  const { unit } = account.user;
  switch (write.type) {
    case 'remove_event': {
      const event = bike.events.find(({ id }) => id === write.eventId);
      return event
        ? t('timeline.write.removal', { title: formatEventTitle(event, bike, unit) })
        : t('timeline.write.unknownRemoval');
    }
    case 'edit_notes':
      return t('timeline.write.notes');
    case 'set_unit':
      return t('timeline.write.unit', { unit: t(`common.unit.${write.unit}`) });
    default:
      return formatEventTitle(toServiceEvent(write, bike, account), bike, unit);
  }
}
