import AsyncStorage from '@react-native-async-storage/async-storage';
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

// The background task reads the session while the phone is locked.
const SECURE_STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStore: KeyValueStore = {
  getItem: (key) => getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

export const preferences: KeyValueStore = AsyncStorage;
