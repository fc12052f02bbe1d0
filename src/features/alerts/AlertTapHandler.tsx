import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useCloseOverlays } from '@/components/overlayStack';
import { useServices } from '@/services/ServicesContext';
import { useSyncEngine } from '@/sync/SessionContext';

/**
 * Opens the bike and tab of a tapped alert. It is rendered after the root navigator, which is
 * therefore ready for the tap that launched the app.
 */
export function AlertTapHandler() {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const { notifications } = useServices();
  const closeOverlays = useCloseOverlays();

  useEffect(() => {
    const subscription = notifications.onTap(({ bikeId, tab }) => {
      if (!engine.snapshot?.bikesById[bikeId]) return;
      closeOverlays(() => navigation.navigate('Bike', { bikeId, screen: tab }));
    });
    return () => subscription.remove();
  }, [closeOverlays, engine, navigation, notifications]);

  return null;
}
