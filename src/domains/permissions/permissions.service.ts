import { t } from 'i18next';
import { Linking } from 'react-native';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showToast } from '@/components/overlays/toast.store';

export type PermissionName = 'camera' | 'microphone' | 'notifications';

type PermissionCall = () => Promise<{ granted: boolean }>;

export async function openSystemSettings(): Promise<void> {
  try {
    await Linking.openSettings();
  } catch {
    showToast({ message: t('permissions.settingsUnavailable'), isError: true });
  }
}

/** On Android, Expo's request pauses the app even for a granted permission, which cancels a touch in progress. */
export async function requestUnlessGranted(
  getPermission: PermissionCall,
  requestPermission: PermissionCall,
): Promise<{ granted: boolean }> {
  const permission = await getPermission();
  return permission.granted ? permission : requestPermission();
}

/**
 * Calls `requestPermission`, which shows the system's prompt at first use. After a refusal it explains why
 * the app needs the permission and offers Open Settings. Resolves to whether the permission is granted.
 */
export async function ensurePermission(name: PermissionName, requestPermission: PermissionCall): Promise<boolean> {
  if ((await requestPermission()).granted) return true;

  const shouldOpenSettings = await requestConfirmation({
    title: t(`permissions.${name}.title`),
    message: t(`permissions.${name}.reason`),
    confirmLabel: t('permissions.openSettings'),
  });
  if (shouldOpenSettings) await openSystemSettings();
  return false;
}
