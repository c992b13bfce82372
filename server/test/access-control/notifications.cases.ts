import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestNotification } from '../factories/notification.factory.ts';

async function notifyAdmin(owner) {
  const conversation = await createTestConversation(owner);
  await createTestNotification(owner, conversation, { memberIds: [owner.admin.id] });
  return conversation.id;
}

export const accessCases = {
  listNotifications: async (owner) => ({ privateText: await notifyAdmin(owner) }),
  getNotificationCounts: async (owner) => {
    await notifyAdmin(owner);
    return { privateText: '"unread":1' };
  },
  markNotificationsRead: async (owner) => ({
    body: { entityId: await notifyAdmin(owner) },
    privateText: '"readCount":1',
  }),
  listReminders: 'no_record_id',
  getNotificationPrefs: 'no_record_id',
  updateNotificationPrefs: 'no_record_id',
  registerDeviceToken: 'no_record_id',
  unregisterDeviceToken: 'no_record_id',
};
