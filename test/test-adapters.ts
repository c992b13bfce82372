import { createElement } from 'react';
import { TextInput, View } from 'react-native';
import { FakeLocalNotifier } from '../dev/fakes/fake-local-notifier';
import { FakePushGateway } from '../dev/fakes/fake-push-gateway';
import { fakeSecureStorage } from '../dev/fakes/fake-secure-storage';
import { createFakeBiometricAuthenticator } from './fake-biometric-authenticator';
import { createFakeCallMedia } from './fake-call-media';
import { createFakeFileTransfer } from './fake-file-transfer';

export function createTestAdapters() {
  return {
    callMedia: createFakeCallMedia(),
    fileTransfer: createFakeFileTransfer(),
    PdfViewer: (props) => createElement(View, { ...props, 'aria-label': 'PDF' }),
    pushGateway: new FakePushGateway(),
    localNotifier: new FakeLocalNotifier(),
    appSwitcherProtection: { enableProtection: jest.fn(), disableProtection: jest.fn() },
    biometricAuthenticator: createFakeBiometricAuthenticator(),
    secureStorage: fakeSecureStorage,
    SheetTextInput: TextInput,
  };
}
