import { type Context, getActorMemberId, getActorMemberName } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { MessageDetails } from '../channels/message-details.schemas.ts';
import { assignConversation } from '../conversations/conversation-assignment.service.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import { getConversationForUpdate } from '../conversations/conversations.service.ts';
import { getInitialDeliveryState, submitReply } from '../delivery/delivery-queue.service.ts';
import { resolveReplyContent } from '../whatsapp/templates.service.ts';
import { attachMessageFiles } from './message-attachments.service.ts';
import { assertQuoteExists } from './messages.policy.ts';
import { findColleagueReply, findMessage, insertMessage, selectQuote } from './messages.repository.ts';
import type { CustomerMessage, NewReply } from './messages.schemas.ts';
import { buildNextMessage, publishMessage } from './messages.service.ts';

async function assertNoUnseenReply(context: Context, conversation: ConversationRow, reply: NewReply): Promise<void> {
  const { lastSeenSequence = conversation.lastSequence } = reply;
  if (lastSeenSequence >= conversation.lastSequence) return;

  const colleagueReply = await findColleagueReply(context, conversation.id, lastSeenSequence);
  if (colleagueReply) {
    throw new ApiError('reply_conflict', `A colleague replied after lastSeenSequence ${lastSeenSequence}.`, {
      sequence: colleagueReply.sequence,
    });
  }
}

export async function sendReply(
  context: Context,
  conversationId: string,
  reply: NewReply & { details?: MessageDetails },
): Promise<CustomerMessage> {
  // A transaction's queries run in order, so the retry check sees what the lock's previous holder committed.
  const [conversation, existingMessage] = await Promise.all([
    getConversationForUpdate(context, conversationId),
    findMessage(context, reply.id),
  ]);
  const authorId = getActorMemberId(context);

  if (existingMessage) {
    const isRetry = existingMessage.conversationId === conversation.id && existingMessage.authorId === authorId;
    if (!isRetry) throw new ApiError('id_conflict', 'The id belongs to another message.');
    return existingMessage;
  }

  assertQuoteExists(conversation, reply);
  await assertNoUnseenReply(context, conversation, reply);

  if (conversation.assigneeId === null) await assignConversation(context, conversation, authorId);
  recordDomainEvent(context, {
    type: 'conversation.reply_sent',
    entityId: conversation.id,
    data: { messageId: reply.id },
  });
  const { body, details } = await resolveReplyContent(context, conversation, reply);
  const message = buildNextMessage(conversation, {
    id: reply.id,
    direction: 'out',
    authorId,
    authorName: getActorMemberName(context),
    body,
    attachments: await attachMessageFiles(context, reply, authorId),
    quote: reply.quotedSequence ? await selectQuote(context, conversation.id, reply.quotedSequence) : null,
    details: { ...details, automation: reply.details?.automation },
    deliveryState: getInitialDeliveryState(conversation),
    sentAt: context.clock.now(),
  });
  insertMessage(context, conversation.channelId, message);
  await publishMessage(context, conversation, message);
  await submitReply(context, conversation, message);
  return message;
}
