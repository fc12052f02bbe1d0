import { View } from 'react-native';

export function createFakeCamera() {
  return {
    getPermission: jest.fn().mockResolvedValue('undetermined'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    openSettings: jest.fn().mockResolvedValue(undefined),
  };
}

/** Scan with `fireEvent(screen.getByTestId('qr-scanner'), 'scan', text)`. */
export function FakeQrScanner() {
  return <View testID="qr-scanner" />;
}
