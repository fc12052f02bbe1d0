import { useEffect, useState } from 'react';

import type { CameraPermission } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';
import { useForegroundEffect } from '@/services/useForegroundEffect';

/** `permission` is null while it is read. It is read again on return from the system settings. */
export function useCameraPermission() {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => void camera.getPermission().then(setPermission), [camera]);

  useForegroundEffect(async () => {
    const current = await camera.getPermission();
    // Android would prompt again after one refusal; the screen keeps that refusal.
    setPermission((previous) =>
      previous === 'denied' && current === 'undetermined' ? previous : current,
    );
  });

  return { permission, requestPermission: () => camera.requestPermission().then(setPermission) };
}
