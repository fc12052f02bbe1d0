import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useForegroundEffect } from '@/services/useForegroundEffect';

/** The current time, refreshed on each full minute and when the app returns to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useForegroundEffect(() => setNow(new Date()));

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timeout = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timeout);
  }, [now]);

  return now;
}
