import { AppState } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { ensurePermission } from '@/domains/permissions/permissions.service';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { NotificationPermission } from '@/infrastructure/adapters/local-notifier';
import { readStoredValue, writeStoredValue } from '@/infrastructure/storage/device-storage';
import { getNotificationChannel } from './notification-content';

const HAS_PROMPTED_KEY = 'has-prompted-for-notifications';

/** Empty until the permission has been read. */
export const usePermissionStore = create<Partial<NotificationPermission>>(() => ({}));

export async function refreshPermission(): Promise<NotificationPermission> {
  const permission = await getAdapters().localNotifier.getPermission();
  usePermissionStore.setState(permission);
  return permission;
}

/** Shows the system's prompt, and after a refusal the explanation, which it does not wait for. */
export async function requestPermission(): Promise<boolean> {
  await writeStoredValue(HAS_PROMPTED_KEY, true);
  // The prompt needs one channel, and every role has this one.
  const permission = await getAdapters().localNotifier.requestPermission(getNotificationChannel('chat'));
  usePermissionStore.setState(permission);
  void ensurePermission('notifications', () => Promise.resolve({ granted: permission.isGranted }));
  return permission.isGranted;
}

/** Prompts at the first notification. Later prompts need the member's own action. */
export async function requestPermissionAtFirstUse(): Promise<boolean> {
  const { isGranted, canRequest } = await refreshPermission();
  if (isGranted || !canRequest || AppState.currentState !== 'active') return isGranted;
  const hasPrompted = await readStoredValue(HAS_PROMPTED_KEY, z.boolean());
  return hasPrompted ? false : requestPermission();
}
