import type { Context } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { ChannelRow } from '../channels/channels.repository.ts';
import { getChannelRow } from '../channels/channels.service.ts';
import { getContact } from '../contacts/contacts.service.ts';
import type { IdentityRow } from '../contacts/identities.repository.ts';
import { resolveIdentity } from '../contacts/identities.service.ts';
import { setConversationStatus } from '../conversations/conversation-status.service.ts';
import { type ConversationRow, findLatestConversationForUpdate } from '../conversations/conversations.repository.ts';
import { createConversation } from '../conversations/conversations.service.ts';
import { findMessage } from '../messages/messages.repository.ts';
import type { CustomerMessage } from '../messages/messages.schemas.ts';
import { sendReply } from '../messages/replies.service.ts';
import type { NewConversation } from './new-conversations.schemas.ts';
import { resolveRecipient } from './recipients.service.ts';

/** Each email starts its own thread. On WhatsApp the customer sees a single chat, so it continues. */
async function getTargetConversation(
  context: Context,
  channel: ChannelRow,
  identity: IdentityRow,
): Promise<ConversationRow> {
  const conversation =
    channel.type === 'email' ? undefined : await findLatestConversationForUpdate(context, channel.id, identity.id);
  return conversation
    ? setConversationStatus(context, conversation, 'open')
    : createConversation(context, channel.id, identity);
}

/** Returns the message, whose `conversationId` names the conversation. */
export async function startConversation(
  context: Context,
  { contactId, channelId, address, message }: NewConversation,
): Promise<CustomerMessage> {
  // A repeated request may arrive while the first is still creating the conversation.
  await acquireAdvisoryLock(context, `message:${message.id}`);
  const existingMessage = await findMessage(context, message.id);
  if (existingMessage) return sendReply(context, existingMessage.conversationId, message);

  const contact = await getContact(context, contactId);
  const channel = await getChannelRow(context, channelId);
  const recipient = await resolveRecipient(context, channel.type, contact, address);
  const identity = await resolveIdentity(context, channel.type, recipient);
  if (identity.isContactBlocked) throw new ApiError('recipient_blocked', 'The contact is blocked.');

  const conversation = await getTargetConversation(context, channel, identity);
  return sendReply(context, conversation.id, message);
}
