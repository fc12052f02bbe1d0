import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useUnit } from '@/sync/queries';
import { UNIT_KEY } from '@/sync/SessionManager';

/**
 * Mirrors the unit to AsyncStorage, whichever phone changed it. Screens read `useUnit` instead,
 * whose value commits in one transaction with the write queue.
 */
export function useUnitPreference(): void {
  const { crashReporter, preferences } = useServices();
  const unit = useUnit();
  useEffect(() => {
    preferences.setItem(UNIT_KEY, unit).catch(crashReporter.reportError);
  }, [crashReporter, preferences, unit]);
}
