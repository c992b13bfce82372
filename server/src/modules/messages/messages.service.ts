import type { Context } from '../../infrastructure/context.ts';
import type { Page } from '../../infrastructure/http/pagination.ts';
import { applyMessageToConversation } from '../conversations/conversation-message.service.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import { getConversationRow } from '../conversations/conversations.service.ts';
import { emitNewMessage } from './messages.events.ts';
import { selectMessagePage } from './messages.repository.ts';
import type { CustomerMessage, MessagePageQuery } from './messages.schemas.ts';

type MessageValues = Pick<CustomerMessage, 'id' | 'direction' | 'body' | 'attachments' | 'details' | 'sentAt'> &
  Partial<Pick<CustomerMessage, 'authorId' | 'authorName' | 'quote' | 'deliveryState' | 'isAutomatic'>>;

export async function listMessages(
  context: Context,
  conversationId: string,
  query: MessagePageQuery,
): Promise<Page<CustomerMessage>> {
  const page = await selectMessagePage(context, conversationId, query);
  // Rows prove that the conversation is in the company; only an empty page needs the extra query for its 404.
  if (page.items.length === 0) await getConversationRow(context, conversationId);
  return page;
}

/** `conversation` must be locked: the lock makes its sequence numbers gapless and ordered by commit. */
export function buildNextMessage(conversation: ConversationRow, { id, ...values }: MessageValues): CustomerMessage {
  return {
    // PostgreSQL returns a UUID in lowercase, and clients compare ids as text.
    id: id.toLowerCase(),
    conversationId: conversation.id,
    sequence: conversation.lastSequence + 1,
    version: 1,
    authorId: null,
    authorName: null,
    quote: null,
    deliveryState: 'sent',
    failureReason: null,
    isAutomatic: false,
    deliveredAt: null,
    readAt: null,
    deletedAt: null,
    ...values,
  };
}

/** Updates the conversation for its just-inserted message, and emits the message. */
export async function publishMessage(
  context: Context,
  conversation: ConversationRow,
  message: CustomerMessage,
): Promise<void> {
  await applyMessageToConversation(context, conversation, message);
  emitNewMessage(context, conversation, message);
}
