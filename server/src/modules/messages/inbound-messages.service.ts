import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { Channel } from '../channels/channels.schemas.ts';
import type { MessageDetails } from '../channels/message-details.schemas.ts';
import type { IdentityRow } from '../contacts/identities.repository.ts';
import { resolveIdentity, type Sender } from '../contacts/identities.service.ts';
import { setConversationStatus } from '../conversations/conversation-status.service.ts';
import { type ConversationRow, findLatestConversationForUpdate } from '../conversations/conversations.repository.ts';
import {
  createConversation,
  getConversationForUpdate,
  getConversationRow,
} from '../conversations/conversations.service.ts';
import { getBlockedConversation } from './blocked-messages.service.ts';
import { attachMessageFiles } from './message-attachments.service.ts';
import { findMessageByExternalId } from './messages.repository.ts';
import type { CustomerMessage } from './messages.schemas.ts';
import { appendMessage } from './messages.service.ts';

export interface InboundMessage {
  id: string;
  /** The channel's id for the message. A second delivery with the same value changes nothing. */
  externalId: string;
  channel: Pick<Channel, 'id' | 'type'>;
  sender: Sender;
  /** For a channel with threads: the conversation to continue, or null for a new one. Defaults to the sender's latest. */
  conversationId?: string | null;
  body: string;
  /** Files from `storeFile`, or the uploads of the web chat session `uploaderId`. */
  storageKeys?: string[];
  uploaderId?: string;
  details?: MessageDetails;
  isAutomatic?: boolean;
  sentAt: Date;
}

async function openConversation(
  context: Context,
  channelId: string,
  identity: IdentityRow,
  conversationId: InboundMessage['conversationId'],
): Promise<ConversationRow> {
  if (conversationId === null) return createConversation(context, channelId, identity);
  const conversation = conversationId
    ? await getConversationForUpdate(context, conversationId)
    : await findLatestConversationForUpdate(context, channelId, identity.id);
  return conversation
    ? setConversationStatus(context, conversation, 'open')
    : createConversation(context, channelId, identity);
}

/** The one entry point for a customer's message, whatever the channel. */
export async function receiveCustomerMessage(context: Context, inbound: InboundMessage): Promise<CustomerMessage> {
  const { channel, sender, conversationId, storageKeys, uploaderId = null, ...messageValues } = inbound;
  // The identity's lock serializes one sender's messages, repeats included.
  const identity = await resolveIdentity(context, channel.type, sender);

  const existingMessage = await findMessageByExternalId(context, channel.id, inbound.externalId);
  if (existingMessage) {
    const { identityId } = await getConversationRow(context, existingMessage.conversationId);
    if (identityId !== identity.id) throw new ApiError('id_conflict', "The id belongs to another sender's message.");
    return existingMessage;
  }

  const contactContext: Context = { ...context, actor: { type: 'contact', id: identity.contactId } };
  const conversation = identity.isContactBlocked
    ? await getBlockedConversation(contactContext, channel.id, identity)
    : await openConversation(contactContext, channel.id, identity, conversationId);
  if (!identity.isContactBlocked) {
    recordDomainEvent(contactContext, {
      type: 'conversation.message_received',
      entityId: conversation.id,
      data: { messageId: inbound.id },
    });
  }
  return appendMessage(contactContext, conversation, {
    attachments: await attachMessageFiles(context, { id: inbound.id, storageKeys }, uploaderId),
    direction: 'in',
    deliveryState: 'sent',
    ...messageValues,
  });
}
