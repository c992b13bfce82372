import { type Context, getActorMemberId } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { Page } from '../../infrastructure/http/pagination.ts';
import { emitSocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import { attachFiles } from '../files/attachments.service.ts';
import type { Attachment } from '../files/files.schemas.ts';
import { resolveMentions } from '../mentions/mentions.service.ts';
import { assertQuoteExists } from '../messages/messages.policy.ts';
import type { MessagePageQuery } from '../messages/messages.schemas.ts';
import { findChatMessage, selectChatMessagePage } from './chat-message-view.repository.ts';
import { insertChatMessage } from './chat-messages.repository.ts';
import type { ChatMessage, NewChatMessage } from './chat-messages.schemas.ts';
import { scheduleChatNotifications } from './chat-notifications.service.ts';
import type { ChatThreadRow } from './chat-threads.repository.ts';
import { getChatThreadForUpdate, getChatThreadRow } from './chat-threads.service.ts';
import { listChatRooms, messageNewEvent } from './chat.events.ts';
import { CHAT_MESSAGE_HOLDER_TYPE } from './chat.policy.ts';

/** `type` defaults to what the files imply, and `authorId` to the acting member. */
type ChatMessageValues = NewChatMessage & Partial<Pick<ChatMessage, 'type' | 'authorId' | 'details'>>;

export async function listChatMessages(
  context: Context,
  threadId: string,
  query: MessagePageQuery & { hasFiles?: true },
): Promise<Page<ChatMessage>> {
  const page = await selectChatMessagePage(context, threadId, query);
  // Rows prove the actor's membership; only an empty page needs the extra query for its 404.
  if (page.items.length === 0) await getChatThreadRow(context, threadId);
  return page;
}

function getMessageType(attachments: Attachment[]): ChatMessage['type'] {
  if (attachments.length === 0) return 'text';
  if (attachments.every(({ kind }) => kind === 'image')) return 'image';
  return attachments.every(({ kind, waveform }) => kind === 'audio' && waveform !== null) ? 'voice' : 'file';
}

function requireRetry(message: ChatMessage | undefined, thread: ChatThreadRow, authorId: string | null): ChatMessage {
  if (message?.threadId === thread.id && message.authorId === authorId) return message;
  throw new ApiError('id_conflict', 'The id belongs to another message.');
}

/** A text takes two statements: the thread's row lock, which keeps sequences gapless, and the insert. */
export async function postChatMessage(
  context: Context,
  threadId: string,
  values: ChatMessageValues,
): Promise<ChatMessage> {
  const { id, body, storageKeys = [], details = {}, authorId = getActorMemberId(context) } = values;
  const thread = await getChatThreadForUpdate(context, threadId);

  // The insert detects a retry, but too late to keep its files from being attached to a message that was deleted.
  const existingMessage = storageKeys.length > 0 ? await findChatMessage(context, id) : undefined;
  if (existingMessage) return requireRetry(existingMessage, thread, authorId);

  assertQuoteExists(thread, values);
  const attachments = await attachFiles(context, { holderType: CHAT_MESSAGE_HOLDER_TYPE, holderId: id }, storageKeys);
  const message = await insertChatMessage(context, {
    id,
    threadId: thread.id,
    sequence: thread.lastSequence + 1,
    type: values.type ?? getMessageType(attachments),
    authorId,
    body,
    attachments,
    mentions: await resolveMentions(context, body, (member) => thread.memberIds.includes(member.id)),
    details,
    quotedSequence: values.quotedSequence ?? null,
  });
  if (!message) return requireRetry(await findChatMessage(context, id), thread, authorId);

  scheduleChatNotifications(context, thread);
  emitSocketEvent(context, messageNewEvent, listChatRooms(thread), message);
  return message;
}
