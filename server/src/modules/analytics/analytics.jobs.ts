import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { restoreFailedReply, revokeFirstReply } from './first-replies.service.ts';

export const firstReplySubscribers = [
  defineSubscriber({
    name: 'analytics.revoke_first_reply',
    eventTypes: ['conversation.reply_deleted', 'conversation.delivery_failed'],
    handler: (context, { entityId, data }) => revokeFirstReply(context, entityId, data.messageId),
  }),
  defineSubscriber({
    name: 'analytics.restore_first_reply',
    eventTypes: ['conversation.delivery_retried', 'conversation.delivery_recovered'],
    handler: (context, { entityId }) => restoreFailedReply(context, entityId),
  }),
];
