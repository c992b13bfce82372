import { TextInput } from 'react-native';
import type { Adapters } from '@/infrastructure/adapters/adapters';
import { browserFileTransfer } from '../fakes/browser-file-transfer';
import { BrowserPdfViewer } from '../fakes/browser-pdf-viewer';
import { fakeSecureStorage } from '../fakes/fake-secure-storage';

export const previewAdapters: Adapters = {
  fileTransfer: browserFileTransfer,
  PdfViewer: BrowserPdfViewer,
  secureStorage: fakeSecureStorage,
  SheetTextInput: TextInput,
};
