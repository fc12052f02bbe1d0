import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SkeletonCards } from '@/components/StateCards';
import { useIsOnline } from '@/sync/queries';

import type { OlderEvents } from './useOlderEvents';

export function OlderEventsFooter({ older }: { older: OlderEvents }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!older.hasMore) return null;
  if (!isOnline) return <Banner icon="cloud-off-outline" message={t('timeline.older.offline')} />;
  if (older.isLoading) return <SkeletonCards count={1} />;
  if (older.error) {
    return (
      <ErrorBanner
        message={t('timeline.older.failed')}
        detail={describeError(older.error)}
        action={{ label: t('common.retry'), onPress: older.loadMore }}
      />
    );
  }
  return <Button icon="history" label={t('timeline.older.load')} onPress={older.loadMore} />;
}
