import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AppSwitcherProtection } from '../app-switcher-protection';

const MAX_BLUR_INTENSITY = 1;

// The library's app switcher functions exist only on iOS. Android needs FLAG_SECURE, which also blocks screenshots.
export const nativeAppSwitcherProtection: AppSwitcherProtection = {
  enableProtection: () =>
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : preventScreenCaptureAsync(),
  disableProtection: () => (Platform.OS === 'ios' ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync()),
};
