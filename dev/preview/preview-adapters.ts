import { TextInput } from 'react-native';
import type { Adapters } from '@/infrastructure/adapters/adapters';
import { fakeSecureStorage } from '../fakes/fake-secure-storage';

export const previewAdapters: Adapters = {
  secureStorage: fakeSecureStorage,
  SheetTextInput: TextInput,
};
