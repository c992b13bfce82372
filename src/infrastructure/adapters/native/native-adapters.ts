import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { Adapters } from '../adapters';
import { nativeFileTransfer } from './native-file-transfer';
import { NativePdfViewer } from './native-pdf-viewer';
import { nativeSecureStorage } from './native-secure-storage';

export const nativeAdapters: Adapters = {
  fileTransfer: nativeFileTransfer,
  PdfViewer: NativePdfViewer,
  secureStorage: nativeSecureStorage,
  SheetTextInput: BottomSheetTextInput,
};
