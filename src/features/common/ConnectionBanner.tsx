import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useConnection, useIsOnline } from '@/sync/queries';

import { RefusedWritesBanner } from './RefusedWritesBanner';

/** Heads every screen that shows synced data. It renders nothing while online with no refusal. */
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
  if (connection === 'online') return null;
  return (
    <Banner
      icon="cloud-off-outline"
      message={t('common.connection.offline')}
      detail={connection === 'offline' ? undefined : t(`common.connection.${connection}`)}
    />
  );
}

/** Says why the action beside it is disabled. */
export function ConnectionRequiredBanner() {
  const { t } = useTranslation();
  return <Banner icon="cloud-off-outline" message={t('common.connection.required')} />;
}

/** The reason why an action that needs a connection is disabled; undefined while online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useIsOnline() ? undefined : t('common.connection.required');
}
