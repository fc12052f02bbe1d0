import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { startAlertTriggers } from '@/sync/alertTriggers';
import { useSessionManager } from '@/sync/SessionContext';

/** Keeps the scheduled alerts current. Its component must stay mounted through a sign-out. */
export function useAlertTriggers(): void {
  const manager = useSessionManager();
  const services = useServices();
  useEffect(() => startAlertTriggers(manager, services).remove, [manager, services]);
}
