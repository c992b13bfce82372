import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { Adapters } from '../adapters';
import { nativeSecureStorage } from './native-secure-storage';

export const nativeAdapters: Adapters = {
  secureStorage: nativeSecureStorage,
  SheetTextInput: BottomSheetTextInput,
};
