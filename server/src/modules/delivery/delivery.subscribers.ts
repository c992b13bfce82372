import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { getConversationRow } from '../conversations/conversations.service.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { findReplyRow } from './delivery.repository.ts';

export const notifyDeliveryFailedSubscriber = defineSubscriber({
  name: 'notify_delivery_failed',
  eventTypes: ['conversation.delivery_failed'],
  handler: async (context, event) => {
    const reply = await findReplyRow(context, event.data.messageId);
    if (reply?.deliveryState !== 'failed') return;

    // An automation's reply has no author.
    const memberId = reply.authorId ?? (await getConversationRow(context, reply.conversationId)).assigneeId;
    await notifyMembers(context, {
      type: 'delivery_failed',
      entityId: reply.conversationId,
      memberIds: [memberId],
      idempotencyKey: event.id,
      actorId: null,
      preview: reply.body,
      sourceId: reply.id,
    });
  },
});
