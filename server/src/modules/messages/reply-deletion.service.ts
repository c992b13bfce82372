import type { RequestContext } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import { getConversationForUpdate } from '../conversations/conversations.service.ts';
import { emitVisitorMessageUpdate } from '../webchat/webchat.events.ts';
import { emitUpdatedMessage } from './messages.events.ts';
import { assertWithinDeletionWindow } from './messages.policy.ts';
import { findMessage, incrementQuotingMessageVersions, updateMessageAsDeleted } from './messages.repository.ts';
import type { CustomerMessage } from './messages.schemas.ts';
import { restoreWaitingTime } from './waiting-time.service.ts';

function assertCanDeleteReply(context: RequestContext, conversation: ConversationRow, message: CustomerMessage): void {
  if (message.authorId !== context.actor.id) throw new ApiError('forbidden', 'Only its author can delete a reply.');
  if (conversation.channel !== 'webchat') {
    throw new ApiError('forbidden', `A reply on the channel ${conversation.channel} cannot be recalled.`);
  }
  assertWithinDeletionWindow(context, message.sentAt);
}

export async function deleteReply(
  context: RequestContext,
  conversationId: string,
  messageId: string,
): Promise<CustomerMessage> {
  const conversation = await getConversationForUpdate(context, conversationId);
  const message = await findMessage(context, messageId);
  if (message?.conversationId !== conversation.id) throw new ApiError('not_found', 'Message not found.');
  if (message.deletedAt && message.authorId === context.actor.id) return message;
  assertCanDeleteReply(context, conversation, message);

  const deletedMessage = await updateMessageAsDeleted(context, messageId);
  const quotingMessages = await incrementQuotingMessageVersions(context, deletedMessage);
  for (const changedMessage of [deletedMessage, ...quotingMessages]) {
    emitUpdatedMessage(context, changedMessage);
    emitVisitorMessageUpdate(context, conversation.identityExternalId, changedMessage);
  }
  await restoreWaitingTime(context, message);
  recordDomainEvent(context, { type: 'conversation.reply_deleted', entityId: conversation.id, data: { messageId } });
  return deletedMessage;
}
