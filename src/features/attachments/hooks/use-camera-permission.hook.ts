import { useEffect, useState } from 'react';
import { useCameraPermissions } from 'expo-camera';
import { requestUnlessGranted } from '@/domains/permissions/permissions.service';
import { subscribeToResume } from '@/infrastructure/network/network.store';

/** Asks for the camera at first use. Undefined until the answer is known. */
export function useCameraPermission(): { granted: boolean } | undefined {
  const [, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const [permission, setPermission] = useState<{ granted: boolean }>();

  useEffect(() => {
    void requestUnlessGranted(getPermission, requestPermission).then(setPermission);
  }, [getPermission, requestPermission]);

  // The user may come back from Settings having granted it.
  useEffect(() => {
    if (permission?.granted !== false) return;
    return subscribeToResume(() => void getPermission().then(setPermission));
  }, [permission?.granted, getPermission]);

  return permission;
}
