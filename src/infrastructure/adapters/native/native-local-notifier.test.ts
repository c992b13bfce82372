import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { nativeLocalNotifier } from './native-local-notifier';

jest.mock('expo-notifications', () => {
  let lastResponse = { notification: { request: { content: { data: { entityId: 'launch' } } } } };
  return {
    AndroidImportance: { HIGH: 6 },
    IosAuthorizationStatus: { PROVISIONAL: 3 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  };
});

const channel = { id: 'inbox', name: 'Inbox' };
const notification = { id: 'reminder-1', title: 'Hiro Sato', body: 'Follow-up due', channel, data: {} };

describe('nativeLocalNotifier', () => {
  beforeEach(() => jest.clearAllMocks());

  it('schedules under the id of the notification, in its channel', async () => {
    const triggerAt = new Date('2027-01-12T09:00Z');

    await nativeLocalNotifier.scheduleNotification(notification, triggerAt);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: { title: 'Hiro Sato', body: 'Follow-up due', data: {}, sound: true },
      trigger: { type: 'date', date: triggerAt, channelId: 'inbox' },
    });
  });

  it('creates a channel only on Android', async () => {
    await nativeLocalNotifier.showNotification(notification);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it.each([
    { name: 'a refusal', status: { granted: false }, isGranted: false },
    { name: 'a provisional grant', status: { granted: false, ios: { status: 3 } }, isGranted: true },
  ])('reports isGranted as $isGranted for $name', async ({ status, isGranted }) => {
    Notifications.requestPermissionsAsync.mockResolvedValue(status);

    expect(await nativeLocalNotifier.requestPermission(channel)).toMatchObject({ isGranted });
  });

  it('reports the tap that launched the app only once', () => {
    const handler = jest.fn();

    nativeLocalNotifier.onTap(handler);
    nativeLocalNotifier.onTap(handler);

    expect(handler.mock.calls).toEqual([[{ entityId: 'launch' }]]);
  });
});
