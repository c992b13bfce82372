import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { assertWithinDeletionWindow } from '../messages/messages.policy.ts';
import { deleteNotifications } from '../notifications/notifications.service.ts';
import { findChatMessage } from './chat-message-view.repository.ts';
import {
  buildDeletedValues,
  deleteReactions,
  incrementQuotingVersions,
  updateChatMessageRow,
  upsertReaction,
} from './chat-messages.repository.ts';
import type { ChatMessage, ReactionEmoji } from './chat-messages.schemas.ts';
import type { ChatThreadRow } from './chat-threads.repository.ts';
import { getChatThreadForUpdate } from './chat-threads.service.ts';
import { emitChatMessageUpdated } from './chat.events.ts';

interface MessageReference {
  threadId: string;
  messageId: string;
}

async function getMessageForUpdate(
  context: Context,
  { threadId, messageId }: MessageReference,
): Promise<{ thread: ChatThreadRow; message: ChatMessage }> {
  const thread = await getChatThreadForUpdate(context, threadId);
  const message = await findChatMessage(context, messageId);
  if (message?.threadId !== thread.id) throw new ApiError('not_found', 'Chat message not found.');
  return { thread, message };
}

export async function deleteChatMessage(context: RequestContext, reference: MessageReference): Promise<ChatMessage> {
  const { thread, message } = await getMessageForUpdate(context, reference);
  if (message.authorId !== context.actor.id) throw new ApiError('forbidden', 'Only its author can delete a message.');
  if (message.type === 'call' || message.type === 'activity') {
    throw new ApiError('forbidden', `A message of the type ${message.type} cannot be deleted.`);
  }
  if (message.deletedAt) return message;
  assertWithinDeletionWindow(context, message.createdAt);

  await deleteReactions(context, message);
  await deleteNotifications(context, { sourceId: message.id });
  const deletedMessage = await updateChatMessageRow(context, message.id, buildDeletedValues(context));
  const quotingMessages = await incrementQuotingVersions(context, deletedMessage);
  for (const changedMessage of [deletedMessage, ...quotingMessages]) {
    emitChatMessageUpdated(context, thread, changedMessage);
  }
  return deletedMessage;
}

/** A member has one reaction per message. A null `emoji` removes it. */
export async function setChatReaction(
  context: RequestContext,
  reference: MessageReference,
  emoji: ReactionEmoji | null,
): Promise<ChatMessage> {
  const { thread, message } = await getMessageForUpdate(context, reference);
  if (message.deletedAt) throw new ApiError('not_found', 'The chat message was deleted.');

  await (emoji ? upsertReaction(context, message, emoji) : deleteReactions(context, message, context.actor.id));
  const updatedMessage = await updateChatMessageRow(context, message.id);
  emitChatMessageUpdated(context, thread, updatedMessage);
  return updatedMessage;
}
