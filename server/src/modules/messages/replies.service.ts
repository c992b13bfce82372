import { type Context, getActorMemberId } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { assignConversation } from '../conversations/conversation-assignment.service.ts';
import { getConversationForUpdate } from '../conversations/conversations.service.ts';
import { findMessage } from './messages.repository.ts';
import type { CustomerMessage, NewReply } from './messages.schemas.ts';
import { appendMessage } from './messages.service.ts';

export async function sendReply(context: Context, conversationId: string, reply: NewReply): Promise<CustomerMessage> {
  const conversation = await getConversationForUpdate(context, conversationId);
  const authorId = getActorMemberId(context);

  const existingMessage = await findMessage(context, reply.id);
  if (existingMessage) {
    const isRetry = existingMessage.conversationId === conversation.id && existingMessage.authorId === authorId;
    if (!isRetry) throw new ApiError('id_conflict', 'The id belongs to another message.');
    return existingMessage;
  }

  if (conversation.assigneeId === null) await assignConversation(context, conversation, authorId);
  recordDomainEvent(context, {
    type: 'conversation.reply_sent',
    entityId: conversation.id,
    data: { messageId: reply.id },
  });
  return appendMessage(context, conversation, {
    id: reply.id,
    body: reply.body,
    direction: 'out',
    authorId,
    deliveryState: 'sent',
    sentAt: context.clock.now(),
  });
}
