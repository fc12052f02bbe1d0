import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { NoticeDialog } from '@/components/NoticeDialog';
import { useSnapshot } from '@/sync/queries';
import { useSyncEngine } from '@/sync/SessionContext';

/** Reports each bike that a sync removed, whether or not the app was open at the time. */
export function LostBikeDialog() {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const lostBike = useSnapshot(({ lostBikes }) => lostBikes[0] ?? null);
  // A dismissal that cannot be stored must not leave a modal dialog over the app.
  const [hasDismissalFailed, setHasDismissalFailed] = useState(false);
  if (!lostBike || hasDismissalFailed) return null;

  const { id, details, droppedWriteCount } = lostBike;
  function getMessage(): string {
    if (!details) return t('offline.lostBike.unknown');
    const { bikeName: bike, ownerName: owner } = details;
    return owner === null
      ? t('offline.lostBike.deleted', { bike })
      : t('offline.lostBike.unshared', { bike, owner });
  }

  return (
    <NoticeDialog
      title={t('offline.lostBike.title')}
      message={getMessage()}
      onClose={() => engine.dismissLostBike(id).catch(() => setHasDismissalFailed(true))}
    >
      {droppedWriteCount > 0 && (
        <ErrorBanner
          message={t('offline.lostBike.dropped', { count: droppedWriteCount })}
          detail={details?.droppedWriteTitles.map((title) => `• ${title}`).join('\n')}
        />
      )}
    </NoticeDialog>
  );
}
