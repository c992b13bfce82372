import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { nativeAppSwitcherProtection } from './native-app-switcher-protection';
import { nativeBiometricAuthenticator } from './native-biometric-authenticator';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

const prompt = { message: 'Unlock Kontor', cancelLabel: 'Use password' };

describe('nativeBiometricAuthenticator', () => {
  it.each([
    { isEnrolled: false, sensorTypes: [1], expectedTypes: { ios: null, android: null } },
    { isEnrolled: true, sensorTypes: [1], expectedTypes: { ios: 'touch_id', android: 'fingerprint' } },
    { isEnrolled: true, sensorTypes: [2], expectedTypes: { ios: 'face_id', android: 'face' } },
    { isEnrolled: true, sensorTypes: [1, 2], expectedTypes: { ios: 'unspecified', android: 'unspecified' } },
  ])('reports $expectedTypes for sensors $sensorTypes', async ({ isEnrolled, sensorTypes, expectedTypes }) => {
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
    LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(sensorTypes);

    expect(await nativeBiometricAuthenticator.getEnrolledType()).toBe(expectedTypes[Platform.OS]);
  });

  it.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'authentication_failed' }, 'failure'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'lockout' }, 'lockout'],
    [{ success: false, error: 'missing_usage_description' }, 'unavailable'],
  ])('converts %j to %s', async (result, expectedOutcome) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue(result);

    expect(await nativeBiometricAuthenticator.authenticateUser(prompt)).toBe(expectedOutcome);
  });

  it('reports a rejected prompt as unavailable', async () => {
    LocalAuthentication.authenticateAsync.mockRejectedValue(new Error('Missing activity'));

    expect(await nativeBiometricAuthenticator.authenticateUser(prompt)).toBe('unavailable');
  });

  it("does not accept the phone's passcode", async () => {
    await nativeBiometricAuthenticator.authenticateUser(prompt);

    expect(LocalAuthentication.authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBe(true);
  });
});

describe('nativeAppSwitcherProtection', () => {
  it.each([
    ['enableProtection', { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
    ['disableProtection', { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
  ])("%s calls the platform's function", async (methodName, expectedFunctionNames) => {
    await nativeAppSwitcherProtection[methodName]();

    expect(jest.mocked(ScreenCapture)[expectedFunctionNames[Platform.OS]]).toHaveBeenCalledTimes(1);
  });
});
