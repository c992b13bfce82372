import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { getConversationRow } from '../conversations/conversations.service.ts';
import { getMessagePreview } from '../messages/message-preview.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { findReplyRow } from './delivery.repository.ts';

export const notifyDeliveryFailedSubscriber = defineSubscriber({
  name: 'notify_delivery_failed',
  eventTypes: ['conversation.delivery_failed'],
  handler: async (context, event) => {
    const reply = await findReplyRow(context, event.data.messageId);
    if (reply?.deliveryState !== 'failed') return;

    const { assigneeId, channel } = await getConversationRow(context, reply.conversationId);
    await notifyMembers(context, {
      type: 'delivery_failed',
      entityId: reply.conversationId,
      // An automation's reply has no author.
      memberIds: [reply.authorId ?? assigneeId],
      idempotencyKey: event.id,
      actorId: null,
      preview: getMessagePreview(channel, reply.body),
      sourceId: reply.id,
    });
  },
});
