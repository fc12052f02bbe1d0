import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useIsQueueBlocked, usePendingWrites } from '@/sync/queries';

/** Explains why writes stay Pending while syncs succeed. */
export function BlockedQueueBanner() {
  const { t } = useTranslation();
  const isQueueBlocked = useIsQueueBlocked();
  const count = usePendingWrites().filter(({ errorCode }) => errorCode === null).length;
  if (!isQueueBlocked) return null;
  return (
    <Banner
      icon="cloud-upload-outline"
      message={t('offline.blockedQueue.message', { count })}
      detail={t('offline.blockedQueue.detail', { count })}
    />
  );
}
