import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useNow } from '@/components/useNow';
import { useRefresh } from '@/sync/mutations';
import { useIsOnline, useStravaState, useSyncedAt } from '@/sync/queries';

import { describeLastSync } from './describeLastSync';

export function GarageHeader() {
  const { t } = useTranslation();
  const now = useNow();
  const syncedAt = useSyncedAt();
  const isOnline = useIsOnline();
  const strava = useStravaState();
  const { isRefreshing, onRefresh } = useRefresh();
  const isSyncing = isRefreshing || (isOnline && strava.status === 'syncing');
  return (
    <ScreenHeader
      title={t('common.tabs.garage')}
      subtitle={isSyncing ? t('garage.sync.running') : describeLastSync(syncedAt, now)}
      actions={
        <IconButton
          icon="sync"
          accessibilityLabel={t('garage.sync.action')}
          isDisabled={isRefreshing}
          onPress={onRefresh}
        />
      }
    />
  );
}
