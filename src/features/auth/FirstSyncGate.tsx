import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ErrorCard, SkeletonCards } from '@/components/StateCards';
import { useEmittedValue } from '@/services/useEmittedValue';
import { useSyncEngine } from '@/sync/SessionContext';

/** Renders its children once the cache holds a sync, which on later launches is immediately. */
export function FirstSyncGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const hasSynced = useEmittedValue(engine.changes, () => engine.snapshot !== null);
  const connection = useEmittedValue(engine.changes, () => engine.connection);
  const retry = useMutation({ mutationFn: () => engine.requestSync() });

  if (hasSynced) return children;
  return (
    <Screen>
      <ScreenHeader title={t('common.appName')} />
      <ScreenScrollView>
        {connection !== 'online' ? (
          <ErrorCard
            title={t('auth.firstSyncFailed')}
            message={t(
              connection === 'storage_failed'
                ? 'common.connection.storage_failed'
                : 'errors.network',
            )}
            isRetrying={retry.isPending}
            onRetry={retry.mutate}
          />
        ) : (
          <SkeletonCards />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
