import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildProfile } from '@test/factories/member.factory';
import { buildNotification, buildNotificationPrefs } from '@test/factories/notification.factory';
import { buildPage } from '@test/factories/page.factory';
import { DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { adapters, server, startTestSession } from '@test/test-session';
import { signOut } from '@/domains/session/session.service';
import { deviceRegistrationService } from './device-registration.service';
import { usePushNotifications } from './hooks/use-push-notifications.hook';
import { showPush } from './notification-scheduler';
import { remindersService } from './reminders.service';
import { NotificationSettingsScreen } from './screens/notification-settings.screen';
import { NotificationsScreen } from './screens/notifications.screen';

const notification = buildNotification();

function waitForRequestBodies(route, expectedBodies) {
  return waitFor(() => expect(server.listRequests(route).map(({ body }) => body)).toEqual(expectedBodies));
}

describe('NotificationsScreen', () => {
  beforeEach(() => {
    server.respondTo('GET /notifications', buildPage([notification]));
    server.respondTo('GET /notifications/counts', { unread: 1 });
    server.respondTo('POST /notifications/read', { readCount: 1 });
  });

  it('opens the record of a pressed notification', async () => {
    const { navigationActions } = await renderScreen(NotificationsScreen);

    fireEvent.press(await screen.findByText('Is the order ready?'));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'Conversation', params: { conversationId: notification.entityId } } },
    ]);
  });

  it('marks a pressed notification as read', async () => {
    await renderScreen(NotificationsScreen);

    fireEvent.press(await screen.findByText('Is the order ready?'));

    await waitForRequestBodies('POST /notifications/read', [
      { type: 'customer_message', entityId: notification.entityId },
    ]);
  });

  it('does not truncate a reminder that has no record to open', async () => {
    const reminder = buildNotification({ type: 'automation_reminder', preview: 'Count the till' });
    server.respondTo('GET /notifications', buildPage([reminder]));

    await renderScreen(NotificationsScreen);

    expect((await screen.findByText('Count the till')).props.numberOfLines).toBeUndefined();
  });

  it('marks all as read', async () => {
    await renderScreen(NotificationsScreen);

    fireEvent.press(await screen.findByLabelText('Mark all as read'));

    await waitForRequestBodies('POST /notifications/read', [{}]);
  });

  it("links to the system's settings after a refusal", async () => {
    adapters.localNotifier.permission = { isGranted: false, canRequest: false };
    await renderScreen(NotificationsScreen);

    fireEvent.press(await screen.findByText('Open Settings'));

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('NotificationSettingsScreen', () => {
  beforeEach(async () => {
    server.respondTo('GET /me/notification-prefs', buildNotificationPrefs());
    await renderScreen(NotificationSettingsScreen);
  });

  it('has seven toggles', async () => {
    expect(await screen.findAllByRole('switch')).toHaveLength(7);
  });

  it('sends only the toggled category', async () => {
    fireEvent.press(await screen.findByLabelText('Chat'));

    await waitForRequestBodies('PATCH /me/notification-prefs', [{ chat: false }]);
  });

  it('restores a toggle whose save failed', async () => {
    server.respondTo('PATCH /me/notification-prefs', DROPPED_CONNECTION);

    fireEvent.press(await screen.findByLabelText('Chat'));

    await screen.findByText(/connection/i);
    expect(screen.getByLabelText('Chat')).toBeChecked();
  });
});

describe('NotificationSettingsScreen without inbox access', () => {
  it('does not mention the inbox', async () => {
    server.respondTo('GET /me/notification-prefs', buildNotificationPrefs());

    await renderScreen(NotificationSettingsScreen, { profile: buildProfile({ role: 'member' }) });

    await screen.findByLabelText('Chat');
    expect(screen.queryAllByText(/inbox/i)).toHaveLength(0);
  });
});

describe('push', () => {
  function PushListener() {
    usePushNotifications();
    return null;
  }

  it('registers the device without prompting for permission', async () => {
    await startTestSession({ services: [deviceRegistrationService] });

    await waitFor(() => expect(server.listRequests('PUT /me/device-token')).toHaveLength(1));
    expect(adapters.localNotifier.permission.canRequest).toBe(true);
  });

  it('unregisters a device that blocks notifications', async () => {
    adapters.localNotifier.permission = { isGranted: false, canRequest: false };

    await startTestSession({ services: [deviceRegistrationService] });

    await waitForRequestBodies('DELETE /me/device-token', [null]);
  });

  it('shows a push that arrives over the socket', async () => {
    await renderScreen(PushListener);

    await server.sockets.replayEvents(['notification:new', notification]);

    await waitFor(() =>
      expect(adapters.localNotifier.shownNotifications).toMatchObject([
        { title: 'Tom Becker', body: 'New message: Is the order ready?' },
      ]),
    );
  });

  it('explains the permission when the first prompt is refused', async () => {
    adapters.localNotifier.isPromptAccepted = false;
    await renderScreen(PushListener);

    act(() => adapters.pushGateway.emitPush(notification));

    expect(await screen.findByText('Allow notifications')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  const reminder = { ...buildNotification({ type: 'follow_up_due' }), triggerAt: '2099-01-12T09:00:00.000Z' };

  function waitForTriggerTimes(expectedTimes) {
    const listTimes = () => adapters.localNotifier.scheduledNotifications.map(({ triggerAt }) => triggerAt.toJSON());
    return waitFor(() => expect(listTimes()).toEqual(expectedTimes));
  }

  async function changeReminders(items) {
    server.respondTo('GET /reminders', { items });
    await server.sockets.replayEvents(['resource:changed', { resource: 'conversation' }]);
  }

  beforeEach(async () => {
    server.respondTo('GET /reminders', { items: [reminder] });
    await startTestSession({ services: [remindersService] });
    await waitForTriggerTimes([reminder.triggerAt]);
  });

  it('replaces a rescheduled reminder', async () => {
    await changeReminders([{ ...reminder, triggerAt: '2099-01-13T09:00:00.000Z' }]);

    await waitForTriggerTimes(['2099-01-13T09:00:00.000Z']);
  });

  it('says how soon an event starts', async () => {
    const times = { triggerAt: '2099-01-13T08:50:00.000Z', startsAt: '2099-01-13T09:00:00.000Z' };

    await changeReminders([{ ...reminder, ...times, type: 'event_reminder', preview: 'Showroom' }]);

    await waitFor(() =>
      expect(adapters.localNotifier.scheduledNotifications).toMatchObject([{ body: 'Starts in 10 min: Showroom' }]),
    );
  });

  it('cancels a reminder that the server no longer lists', async () => {
    await changeReminders([]);

    await waitForTriggerTimes([]);
  });

  it('shows one banner when the reminder triggers before the push', async () => {
    adapters.localNotifier.triggerScheduledNotifications();
    await showPush(reminder);

    expect(adapters.localNotifier.shownNotifications).toHaveLength(1);
  });

  it('shows one banner when the push arrives before the reminder triggers', async () => {
    await showPush(reminder);
    adapters.localNotifier.triggerScheduledNotifications();

    expect(adapters.localNotifier.shownNotifications).toHaveLength(1);
  });

  it('erases every local notification at sign-out', async () => {
    await showPush(notification);

    await signOut();

    await waitFor(() =>
      expect(adapters.localNotifier).toMatchObject({ shownNotifications: [], scheduledNotifications: [] }),
    );
  });
});
