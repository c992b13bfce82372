import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Cleanup } from '../../session-service';
import type { LocalNotification, LocalNotifier, NotificationPermission } from '../local-notifier';

// Without a handler, the system hides a notification that triggers while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

function convertPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  const isProvisional = status.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  return { isGranted: status.granted || isProvisional, canRequest: status.canAskAgain };
}

async function createChannel({ id, name }: LocalNotification['channel']): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.HIGH });
}

async function submitNotification(notification: LocalNotification, triggerAt?: Date): Promise<void> {
  const { id, title, body, channel, data } = notification;
  await createChannel(channel);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: triggerAt
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: channel.id }
      : { channelId: channel.id },
  });
}

function subscribeToTaps(handler: (data: unknown) => void): Cleanup {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // The module keeps the last response, and would report it again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const nativeLocalNotifier: LocalNotifier = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async (channel) => {
    // Android 13 and later show no prompt until a channel exists.
    await createChannel(channel);
    return convertPermission(await Notifications.requestPermissionsAsync());
  },
  showNotification: submitNotification,
  scheduleNotification: submitNotification,
  listScheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  cancelScheduledNotification: Notifications.cancelScheduledNotificationAsync,
  dismissShownNotifications: Notifications.dismissAllNotificationsAsync,
  onTap: subscribeToTaps,
};
