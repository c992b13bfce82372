import { TextInput } from 'react-native';
import type { Adapters } from '@/infrastructure/adapters/adapters';
import { browserBiometricAuthenticator } from '../fakes/browser-biometric-authenticator';
import { browserCallMedia } from '../fakes/browser-call-media';
import { browserFileTransfer } from '../fakes/browser-file-transfer';
import { BrowserPdfViewer } from '../fakes/browser-pdf-viewer';
import { FakePushGateway } from '../fakes/fake-push-gateway';
import { fakeSecureStorage } from '../fakes/fake-secure-storage';
import { previewNotifier } from './preview-notifier';

export const previewAdapters: Adapters = {
  callMedia: browserCallMedia,
  fileTransfer: browserFileTransfer,
  PdfViewer: BrowserPdfViewer,
  pushGateway: new FakePushGateway(),
  localNotifier: previewNotifier,
  appSwitcherProtection: { enableProtection: () => Promise.resolve(), disableProtection: () => Promise.resolve() },
  biometricAuthenticator: browserBiometricAuthenticator,
  secureStorage: fakeSecureStorage,
  SheetTextInput: TextInput,
};
