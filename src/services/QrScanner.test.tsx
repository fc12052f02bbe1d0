import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { camera, QrScanner } from './QrScanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expectedPermission) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await camera.getPermission()).toBe(expectedPermission);
});

test('a refused prompt is denied, even if the system would ask again', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await camera.requestPermission()).toBe('denied');
});

test('the scanner reports the text of a QR code', () => {
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} onError={jest.fn()} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'quietlink://join/K7M4QX' });

  expect(onScan).toHaveBeenCalledWith('quietlink://join/K7M4QX');
});
