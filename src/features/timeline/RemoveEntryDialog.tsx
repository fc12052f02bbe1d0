import { useTranslation } from 'react-i18next';

import type { Account, Bike, ServiceEvent } from '@/api/types';
import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { NoticeDialog } from '@/components/NoticeDialog';
import { useNow } from '@/components/useNow';
import { canRemoveEvent, findBlockingEvent } from '@/domain/eventRemoval';
import { removeEvent } from '@/domain/pendingWrites/replayEvents';
import { formatDistance } from '@/domain/units';
import { t } from '@/i18n';
import { useAccount } from '@/sync/queries';

import { formatActorName, formatEventReference } from './describeEvent';

interface RemoveEntryDialogProps {
  /** With every loaded event in `events`. */
  bike: Bike;
  event: ServiceEvent;
  onConfirm: () => void;
  onOpenEntry: (eventId: string) => void;
  onClose: () => void;
}

/** Confirms a removal, or names the later entry that has to be removed first. */
export function RemoveEntryDialog({
  bike,
  event,
  onConfirm,
  onOpenEntry,
  onClose,
}: RemoveEntryDialogProps) {
  const { t } = useTranslation();
  const now = useNow();
  const account = useAccount();
  const blockingEvent = findBlockingEvent(bike.events, event);
  const entry = formatEventReference(blockingEvent ?? event, bike, account.user.unit, now);

  if (!blockingEvent) {
    const effect = describeRemovalEffect(bike, event, account);
    return (
      <ConfirmDialog
        isCritical
        title={t('timeline.remove.title')}
        message={t('timeline.remove.message', { entry })}
        confirmLabel={t('timeline.remove.swipe')}
        onConfirm={onConfirm}
        onCancel={onClose}
      >
        {effect && <Banner tone="brand" icon="history" message={effect} />}
      </ConfirmDialog>
    );
  }
  if (!canRemoveEvent(blockingEvent, bike, account.user.id)) {
    const name = formatActorName(blockingEvent, account.nicknames);
    return (
      <NoticeDialog
        title={t('timeline.blocked.title')}
        message={t('timeline.blocked.askAuthor', { entry, name })}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title={t('timeline.blocked.title')}
      message={t('timeline.blocked.message', { entry })}
      confirmLabel={t('timeline.blocked.action')}
      onConfirm={() => {
        onClose();
        onOpenEntry(blockingEvent.id);
      }}
      onCancel={onClose}
    />
  );
}

function describeRemovalEffect(bike: Bike, event: ServiceEvent, account: Account): string | null {
  if (event.kind === 'resolve') return t('timeline.remove.reopensFlag');
  const changedChains = removeEvent(bike, event.id).chains.filter(
    (chain, index) => chain.distanceSinceApplyM !== bike.chains[index]?.distanceSinceApplyM,
  );
  const lines = changedChains.map((chain) =>
    t('timeline.remove.restores', {
      chain: chain.label,
      distance: formatDistance(chain.distanceSinceApplyM, account.user.unit),
    }),
  );
  return lines.join('\n') || null;
}
