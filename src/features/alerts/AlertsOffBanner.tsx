import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useServices } from '@/services/ServicesContext';

import { useNotificationPermission } from './useNotificationPermission';

/** Requests the notification permission. It renders nothing while that is granted. */
export function AlertsOffBanner() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  // iOS lists no notification settings for an app that has never requested the permission.
  const action =
    permission === 'requestable'
      ? { label: t('alerts.off.turnOn'), onPress: requestPermission }
      : { label: t('alerts.off.open'), onPress: () => void notifications.openSystemSettings() };
  return (
    <Banner
      icon="bell-off-outline"
      tone="due"
      message={t(`alerts.off.${permission}`)}
      action={action}
    />
  );
}
