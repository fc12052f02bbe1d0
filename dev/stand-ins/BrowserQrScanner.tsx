import type { CameraPermission, CameraService } from '@/services/camera';
import type { QrScannerProps } from '@/services/QrScanner';

const PERMISSION_KEY = 'cameraPermission';
const SCAN_LABEL = 'Simulate a scan';

/** A confirm dialog stands in for the system's prompt and for its settings. */
export const browserCamera: CameraService = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) as CameraPermission | null) ?? 'undetermined',
  async requestPermission() {
    const permission = window.confirm('Allow Quietlink to use the camera?') ? 'granted' : 'denied';
    localStorage.setItem(PERMISSION_KEY, permission);
    return permission;
  },
  async openSettings() {
    await browserCamera.requestPermission();
    // On a phone, the app now returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};

/** A click on the viewfinder asks for the text that a camera would have read. */
export function BrowserQrScanner({ onScan }: QrScannerProps) {
  function promptForText() {
    const text = window.prompt('Text of the QR code', 'quietlink://join/');
    if (text !== null) onScan(text);
  }
  return (
    <button
      aria-label={SCAN_LABEL}
      title={SCAN_LABEL}
      onClick={promptForText}
      style={{ position: 'absolute', inset: 0, border: 0, background: 'none', cursor: 'pointer' }}
    />
  );
}
