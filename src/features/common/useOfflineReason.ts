import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/sync/queries';

/** The reason why an action that needs a connection is disabled; undefined while online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useIsOnline() ? undefined : t('common.connection.required');
}
