/** `unspecified` is for an Android phone with several sensors, which does not reveal the enrolled one. */
export type BiometryType = 'face_id' | 'touch_id' | 'fingerprint' | 'face' | 'unspecified';

/** A `lockout` follows the system's own limit of failed scans. `unavailable` means removed, or refused to the app. */
export type BiometricOutcome = 'success' | 'failure' | 'lockout' | 'cancelled' | 'unavailable';

export interface BiometricAuthenticator {
  /** Returns null when no biometrics are enrolled. */
  getEnrolledType: () => Promise<BiometryType | null>;
  /** Shows one system prompt, which may allow several scans. Never rejects. */
  authenticateUser: (prompt: { message: string; cancelLabel: string }) => Promise<BiometricOutcome>;
}
