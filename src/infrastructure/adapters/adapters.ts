import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { AppSwitcherProtection } from './app-switcher-protection';
import type { BiometricAuthenticator } from './biometric-authenticator';
import type { CallMedia } from './call-media';
import type { FileTransfer } from './file-transfer';
import type { LocalNotifier } from './local-notifier';
import type { PdfViewer } from './pdf-viewer';
import type { PushGateway } from './push-gateway';
import type { SecureStorage } from './secure-storage';

/** The libraries that run only on a phone. The entry point hands in their implementations. */
export interface Adapters {
  callMedia: CallMedia;
  fileTransfer: FileTransfer;
  PdfViewer: PdfViewer;
  pushGateway: PushGateway;
  localNotifier: LocalNotifier;
  appSwitcherProtection: AppSwitcherProtection;
  biometricAuthenticator: BiometricAuthenticator;
  secureStorage: SecureStorage;
  /** The text input that moves a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}

let currentAdapters: Adapters | undefined;

export function setAdapters(adapters: Adapters): void {
  currentAdapters = adapters;
}

export function getAdapters(): Adapters {
  if (!currentAdapters) throw new Error('getAdapters() was called before setAdapters().');
  return currentAdapters;
}
