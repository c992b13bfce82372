import * as SecureStore from 'expo-secure-store';
import { nativeSecureStorage } from './native-secure-storage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

describe('nativeSecureStorage', () => {
  it('stores values for this device only', async () => {
    await nativeSecureStorage.setItem('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 1 });
  });
});
