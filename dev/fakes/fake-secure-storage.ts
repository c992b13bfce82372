import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureStorage } from '@/infrastructure/adapters/secure-storage';

/** Stores values unencrypted, for the browser preview and tests. */
export const fakeSecureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
