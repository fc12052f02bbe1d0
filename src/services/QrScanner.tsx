import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

export interface QrScannerProps {
  /** Called for every frame that shows a QR code, so many times a second. */
  onScan: (text: string) => void;
  onError: () => void;
}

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
