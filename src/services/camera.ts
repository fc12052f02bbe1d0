import { Camera, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraService {
  /** `undetermined` for as long as the system would show its prompt. */
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
}

export const camera: CameraService = {
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  openSettings,
};

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
