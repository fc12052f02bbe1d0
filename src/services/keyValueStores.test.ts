import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStore } from './keyValueStores';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'after-first-unlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('a secret is stored so that it stays readable while the phone is locked', async () => {
  await secureStore.setItem('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'after-first-unlock',
  });
});

test('a secret is read with the options it was stored with', async () => {
  await secureStore.getItem('session');

  expect(getItemAsync).toHaveBeenCalledWith('session', {
    keychainAccessible: 'after-first-unlock',
  });
});
