import { useEffect, useState } from 'react';

import type { CameraPermission } from '@/services/QrScanner';
import { useServices } from '@/services/ServicesContext';

/** `permission` is null while it is read. It is read again on return from the system settings. */
export function useCameraPermission() {
  const { appState, camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    async function refreshPermission() {
      const current = await camera.getPermission();
      // Android would prompt again after one refusal; the screen keeps to the answer it was given.
      setPermission((previous) =>
        previous === 'denied' && current === 'undetermined' ? previous : current,
      );
    }
    void refreshPermission();
    const subscription = appState.onChange((isActive) => isActive && refreshPermission());
    return () => subscription.remove();
  }, [appState, camera]);

  return { permission, requestPermission: () => camera.requestPermission().then(setPermission) };
}
