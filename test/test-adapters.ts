import { TextInput } from 'react-native';
import { fakeSecureStorage } from '../dev/fakes/fake-secure-storage';

export function createTestAdapters() {
  return {
    secureStorage: fakeSecureStorage,
    SheetTextInput: TextInput,
  };
}
