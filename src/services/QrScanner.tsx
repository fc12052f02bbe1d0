import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { StyleSheet } from 'react-native';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraService {
  /** `undetermined` for as long as the system would show its prompt. */
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
}

export interface QrScannerProps {
  /** Called for every frame that shows a QR code, so many times a second. */
  onScan: (text: string) => void;
  onError: () => void;
}

export const camera: CameraService = {
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  openSettings,
};

/** The camera's preview. It fills its parent, and requires the permission. */
export function QrScanner({ onScan, onError }: QrScannerProps) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
