import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useSnapshot } from '@/sync/queries';
import { useStoredValue } from '@/sync/useStoredValue';

import { useNotificationPermission } from './useNotificationPermission';

/** Explains alerts before the system's prompt: once, when this phone first holds a bike. */
export function AlertPermissionDialog() {
  const { t } = useTranslation();
  const hasBike = useSnapshot(({ bikesById }) => Object.keys(bikesById).length > 0);
  const { permission, requestPermission } = useNotificationPermission();
  const [isAnswered, storeIsAnswered] = useStoredValue<true>('isAlertPermissionAnswered');
  if (!hasBike || permission !== 'requestable' || isAnswered !== null) return null;

  return (
    <ConfirmDialog
      title={t('alerts.prompt.title')}
      message={t('alerts.prompt.message')}
      confirmLabel={t('alerts.prompt.confirm')}
      cancelLabel={t('alerts.prompt.cancel')}
      onConfirm={() => {
        void storeIsAnswered(true);
        requestPermission();
      }}
      onCancel={() => void storeIsAnswered(true)}
    />
  );
}
