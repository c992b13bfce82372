import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { findConversationRow } from '../conversations/conversations.repository.ts';
import { deleteSupersededNotifications, findMessageWithRecipients } from './inbox-notifications.repository.ts';
import { emitNotificationsChanged } from './notifications.events.ts';
import { lockEntityNotifications, notifyMembers } from './notifications.service.ts';

export const customerMessageSubscriber = defineSubscriber({
  name: 'notifications.customer_message',
  eventTypes: ['conversation.message_received'],
  handler: async (context, event) => {
    await lockEntityNotifications(context, event.entityId);
    const message = await findMessageWithRecipients(context, event.data.messageId);
    if (!message) return;

    await notifyMembers(context, {
      type: 'customer_message',
      entityId: event.entityId,
      memberIds: message.recipientIds,
      idempotencyKey: event.id,
      actorId: event.actorId,
      preview: message.body,
      sourceId: event.data.messageId,
    });
  },
});

export const assignmentSubscriber = defineSubscriber({
  name: 'notifications.conversation_assigned',
  eventTypes: ['conversation.assigned'],
  handler: async (context, event) => {
    const { assigneeId } = event.data;
    if (assigneeId === null) return;
    await lockEntityNotifications(context, event.entityId);
    const conversation = await findConversationRow(context, event.entityId);
    // A later assignment has its own event.
    if (conversation?.assigneeId !== assigneeId) return;

    emitNotificationsChanged(context, await deleteSupersededNotifications(context, conversation.id, assigneeId));
    await notifyMembers(context, {
      type: 'conversation_assigned',
      entityId: conversation.id,
      memberIds: [assigneeId],
      idempotencyKey: event.id,
      actorId: event.actorId,
    });
  },
});
