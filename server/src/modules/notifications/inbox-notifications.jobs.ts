import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { findConversationRow } from '../conversations/conversations.repository.ts';
import { getMessagePreview } from '../messages/message-preview.ts';
import { deleteSupersededNotifications, findMessageWithRecipients } from './inbox-notifications.repository.ts';
import { emitNotificationsChanged } from './notifications.events.ts';
import { deleteNotifications, lockEntityNotifications, notifyMembers } from './notifications.service.ts';

export const customerMessageSubscriber = defineSubscriber({
  name: 'notifications.customer_message',
  eventTypes: ['conversation.message_received'],
  isBatchable: true,
  handler: async (context, event) => {
    lockEntityNotifications(context, event.entityId);
    const message = await findMessageWithRecipients(context, event.data.messageId);
    if (!message) return;

    await notifyMembers(context, {
      type: 'customer_message',
      entityId: event.entityId,
      memberIds: message.recipientIds,
      idempotencyKey: event.id,
      actorId: event.actorId,
      preview: getMessagePreview(message.channel, message.preview),
      sourceId: message.sourceId,
      occurredAt: event.occurredAt,
      // The latest message's job pushes the same preview.
      isSilent: !message.isLatest,
    });
  },
});

export const assignmentSubscriber = defineSubscriber({
  name: 'notifications.conversation_assigned',
  eventTypes: ['conversation.assigned'],
  isBatchable: true,
  handler: async (context, event) => {
    const { assigneeId } = event.data;
    if (assigneeId === null) return;
    lockEntityNotifications(context, event.entityId);
    const conversation = await findConversationRow(context, event.entityId);
    // A later assignment has its own event.
    if (conversation?.assigneeId !== assigneeId) return;

    const [deletedNotifications] = await Promise.all([
      deleteSupersededNotifications(context, conversation.id, assigneeId),
      notifyMembers(context, {
        type: 'conversation_assigned',
        entityId: conversation.id,
        memberIds: [assigneeId],
        idempotencyKey: event.id,
        actorId: event.actorId,
        occurredAt: event.occurredAt,
      }),
    ]);
    emitNotificationsChanged(context, deletedNotifications);
  },
});

export const followUpDueSubscriber = defineSubscriber({
  name: 'notifications.follow_up_due',
  eventTypes: ['conversation.follow_up_due'],
  handler: async (context, event) => {
    const conversation = await findConversationRow(context, event.entityId);
    const isStillDue = conversation?.followUpAt?.toISOString() === event.data.followUpAt;
    if (!isStillDue) return;

    await notifyMembers(context, {
      type: 'follow_up_due',
      entityId: event.entityId,
      memberIds: [event.data.recipientId],
      idempotencyKey: event.id,
      actorId: event.actorId,
      occurredAt: event.occurredAt,
    });
  },
});

export const replyDeletedSubscriber = defineSubscriber({
  name: 'notifications.reply_deleted',
  eventTypes: ['conversation.reply_deleted'],
  handler: (context, event) => deleteNotifications(context, { sourceId: event.data.messageId }),
});
