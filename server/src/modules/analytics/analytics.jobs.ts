import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { restoreRetriedReply, revokeFirstReply } from './first-replies.service.ts';

export const firstReplySubscribers = [
  defineSubscriber({
    name: 'analytics.revoke_first_reply',
    eventTypes: ['conversation.reply_deleted', 'conversation.delivery_failed'],
    handler: (context, { entityId, data }) => revokeFirstReply(context, entityId, data.messageId),
  }),
  defineSubscriber({
    name: 'analytics.restore_first_reply',
    eventTypes: ['conversation.delivery_retried'],
    handler: (context, { entityId }) => restoreRetriedReply(context, entityId),
  }),
];
