import { createElement } from 'react';
import { TextInput, View } from 'react-native';
import { fakeSecureStorage } from '../dev/fakes/fake-secure-storage';
import { createFakeFileTransfer } from './fake-file-transfer';

export function createTestAdapters() {
  return {
    fileTransfer: createFakeFileTransfer(),
    PdfViewer: (props) => createElement(View, { ...props, 'aria-label': 'PDF' }),
    secureStorage: fakeSecureStorage,
    SheetTextInput: TextInput,
  };
}
