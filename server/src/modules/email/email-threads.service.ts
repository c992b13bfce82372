import type { Context } from '../../infrastructure/context.ts';
import { findAddressOwner } from '../contacts/contact-addresses.repository.ts';
import { isAddressBlocked } from '../contacts/contact-blocking.repository.ts';
import { type ConversationRow, findConversationRow } from '../conversations/conversations.repository.ts';
import { selectConversationIdsByReference } from './emails.repository.ts';
import type { ParsedEmail } from './mime/parse-email.ts';
import { parseReplyMessageId } from './reply-message-id.ts';

/** Returns the conversation of the nearest known ancestor. The subject is never consulted. */
async function findReferencedConversation(
  context: Context,
  channelId: string,
  referenceIds: string[],
): Promise<ConversationRow | undefined> {
  if (referenceIds.length === 0) return undefined;
  const conversationIds = await selectConversationIdsByReference(context, channelId, {
    headerMessageIds: referenceIds,
    replyIds: referenceIds.flatMap((id) => parseReplyMessageId(id)?.messageId ?? []),
  });
  const conversationId = referenceIds
    .map((id) => conversationIds.get(parseReplyMessageId(id)?.messageId ?? id))
    .findLast(Boolean);
  return conversationId ? findConversationRow(context, conversationId) : undefined;
}

/**
 * Every reply in a conversation goes to its customer. A third party's mail therefore belongs there only when the
 * customer received it too, or when it is automatic and gets no answer.
 */
async function canJoinConversation(
  context: Context,
  conversation: ConversationRow,
  email: ParsedEmail,
): Promise<boolean> {
  const { sender, from, cc, isAutomatic } = email;
  const customerAddress = conversation.identityExternalId;
  if (!sender || sender.address === customerAddress || from?.address === customerAddress) return true;

  const owner = await findAddressOwner(context, [sender.address]);
  if (owner?.contactId === conversation.contactId) return true;

  if (await isAddressBlocked(context, sender.address)) return false;
  return isAutomatic || cc.includes(customerAddress);
}

/** Returns the conversation that `email` continues, or undefined when it starts its own. */
export async function findThread(
  context: Context,
  channelId: string,
  email: ParsedEmail,
): Promise<ConversationRow | undefined> {
  const conversation = await findReferencedConversation(context, channelId, email.referenceIds);
  return conversation && (await canJoinConversation(context, conversation, email)) ? conversation : undefined;
}
