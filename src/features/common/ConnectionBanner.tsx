import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { BlockedQueueBanner } from '@/features/offline/BlockedQueueBanner';
import { useConnection } from '@/sync/queries';

import { RefusedWritesBanner } from './RefusedWritesBanner';

/** The top of every screen with synced data. It renders nothing while online with no failed write. */
export function ConnectionBanner() {
  return (
    <>
      <OfflineBanner />
      <RefusedWritesBanner />
    </>
  );
}

export function OfflineBanner() {
  const { t } = useTranslation();
  const connection = useConnection();
  if (connection === 'online') return <BlockedQueueBanner />;
  return (
    <Banner
      icon="cloud-off-outline"
      message={t('common.connection.offline')}
      detail={connection === 'offline' ? undefined : t(`common.connection.${connection}`)}
    />
  );
}

/** The reason why the adjacent action is disabled. */
export function ConnectionRequiredBanner() {
  const { t } = useTranslation();
  return <Banner icon="cloud-off-outline" message={t('common.connection.required')} />;
}
