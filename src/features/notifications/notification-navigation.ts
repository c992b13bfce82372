import { StackActions } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import isDeepEqual from 'fast-deep-equal';
import type { StackParams } from '@/domains/routes/route-params';
import type { PushMessage } from '@/infrastructure/api/generated';
import { useAppLockStore } from '@/infrastructure/lock/app-lock.store';
import { getNotificationTarget } from './notification-types';
import { saveReadState } from './notifications.service';

type StackNavigation = NativeStackNavigationProp<StackParams>;
type NotificationReference = Pick<PushMessage, 'type' | 'entityId'>;

export function isTargetOnScreen(navigation: StackNavigation, { type, entityId }: NotificationReference): boolean {
  if (useAppLockStore.getState().isLocked) return false;
  const { name, params } = getNotificationTarget(type, entityId);
  const route = navigation.getState().routes.at(-1);
  const routeParams: Record<string, unknown> = { ...route?.params };
  return (
    route?.name === name && Object.entries({ ...params }).every(([key, value]) => isDeepEqual(routeParams[key], value))
  );
}

export function openNotification(navigation: StackNavigation, { type, entityId }: NotificationReference): void {
  // Offline, the record still opens from the cache and the notification stays unread.
  saveReadState({ type, entityId }).catch(() => undefined);
  if (isTargetOnScreen(navigation, { type, entityId })) return;
  const { name, params } = getNotificationTarget(type, entityId);
  navigation.dispatch(StackActions.push(name, params));
}
