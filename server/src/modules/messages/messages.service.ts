import type { Context } from '../../infrastructure/context.ts';
import type { Page } from '../../infrastructure/http/pagination.ts';
import { applyMessageToConversation } from '../conversations/conversation-message.service.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import { getConversationRow } from '../conversations/conversations.service.ts';
import { emitNewMessage } from './messages.events.ts';
import { selectMessagePage } from './messages.repository.ts';
import type { CustomerMessage, MessagePageQuery } from './messages.schemas.ts';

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
export function getNextSequence(conversation: ConversationRow): number {
  return conversation.lastSequence + 1;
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
