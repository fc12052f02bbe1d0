import { fireEvent, render, screen } from '@testing-library/react-native';

import { QrScanner } from './QrScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

test('the scanner reports the text of a QR code', () => {
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} onError={jest.fn()} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'quietlink://join/K7M4QX' });

  expect(onScan).toHaveBeenCalledWith('quietlink://join/K7M4QX');
});
