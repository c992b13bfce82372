import { useEffect, useState } from 'react';
import type { IconName } from '@/components/display/icon';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { BiometryType } from '@/infrastructure/adapters/biometric-authenticator';
import { subscribeToResume } from '@/infrastructure/network/network.store';

export function getBiometryIcon(biometryType: BiometryType): IconName {
  return biometryType === 'face_id' || biometryType === 'face' ? 'scan' : 'finger-print';
}

/** Null until enrolled biometrics are found. It checks again on resume, since the user may just have enrolled some. */
export function useBiometryType(): BiometryType | null {
  const [biometryType, setBiometryType] = useState<BiometryType | null>(null);

  useEffect(() => {
    function refreshBiometryType(): void {
      void getAdapters().biometricAuthenticator.getEnrolledType().then(setBiometryType);
    }
    refreshBiometryType();
    return subscribeToResume(refreshBiometryType);
  }, []);

  return biometryType;
}
