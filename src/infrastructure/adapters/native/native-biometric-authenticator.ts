import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { BiometricAuthenticator, BiometricOutcome, BiometryType } from '../biometric-authenticator';

/** Any other error, such as `not_enrolled`, means that another prompt would not help. */
const OUTCOMES_BY_ERROR: Record<string, BiometricOutcome> = {
  authentication_failed: 'failure',
  unable_to_process: 'failure',
  timeout: 'failure',
  lockout: 'lockout',
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
};

async function getEnrolledType(): Promise<BiometryType | null> {
  if (!(await isEnrolledAsync())) return null;
  const sensorTypes = await supportedAuthenticationTypesAsync();
  const onlySensorType = sensorTypes.length === 1 ? sensorTypes[0] : undefined;
  if (onlySensorType === AuthenticationType.FINGERPRINT) return Platform.OS === 'ios' ? 'touch_id' : 'fingerprint';
  if (onlySensorType === AuthenticationType.FACIAL_RECOGNITION) return Platform.OS === 'ios' ? 'face_id' : 'face';
  return 'unspecified';
}

export const nativeBiometricAuthenticator: BiometricAuthenticator = {
  getEnrolledType,
  authenticateUser: async ({ message, cancelLabel }) => {
    try {
      // The fallback is the account's password, not the phone's passcode.
      const options = { promptMessage: message, cancelLabel, disableDeviceFallback: true, fallbackLabel: '' };
      const result = await authenticateAsync(options);
      return result.success ? 'success' : (OUTCOMES_BY_ERROR[result.error] ?? 'unavailable');
    } catch {
      return 'unavailable';
    }
  },
};
