import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** The current time, refreshed on each full minute and when the app returns to the foreground. */
export function useNow(): Date {
  const { appState } = useServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshNow = () => setNow(new Date());
    const timeout = setTimeout(
      refreshNow,
      millisecondsInMinute - (now.getTime() % millisecondsInMinute),
    );
    const subscription = appState.onChange((isActive) => isActive && refreshNow());
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [appState, now]);

  return now;
}
