import { useEffect, useEffectEvent } from 'react';

import { useServices } from './ServicesContext';

/** Calls `callback` each time the app returns to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  const { appState } = useServices();
  const handleForeground = useEffectEvent(callback);

  useEffect(() => {
    const subscription = appState.onChange((isActive) => isActive && handleForeground());
    return () => subscription.remove();
  }, [appState]);
}
