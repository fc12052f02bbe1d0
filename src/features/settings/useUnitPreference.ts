import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useUnit } from '@/sync/queries';
import { UNIT_KEY } from '@/sync/SessionManager';

/** Keeps the phone's stored unit equal to the account's, whichever phone changed it. */
export function useUnitPreference(): void {
  const { crashReporter, preferences } = useServices();
  const unit = useUnit();
  useEffect(() => {
    preferences.setItem(UNIT_KEY, unit).catch(crashReporter.reportError);
  }, [crashReporter, preferences, unit]);
}
