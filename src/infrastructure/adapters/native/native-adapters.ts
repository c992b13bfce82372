import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { Adapters } from '../adapters';
import { nativeAppSwitcherProtection } from './native-app-switcher-protection';
import { nativeBiometricAuthenticator } from './native-biometric-authenticator';
import { nativeCallMedia } from './native-call-media';
import { nativeFileTransfer } from './native-file-transfer';
import { nativeLocalNotifier } from './native-local-notifier';
import { NativePdfViewer } from './native-pdf-viewer';
import { nativeSecureStorage } from './native-secure-storage';
import { socketPushGateway } from './socket-push-gateway';

export const nativeAdapters: Adapters = {
  callMedia: nativeCallMedia,
  fileTransfer: nativeFileTransfer,
  PdfViewer: NativePdfViewer,
  pushGateway: socketPushGateway,
  localNotifier: nativeLocalNotifier,
  appSwitcherProtection: nativeAppSwitcherProtection,
  biometricAuthenticator: nativeBiometricAuthenticator,
  secureStorage: nativeSecureStorage,
  SheetTextInput: BottomSheetTextInput,
};
