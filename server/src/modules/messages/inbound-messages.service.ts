import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { Channel } from '../channels/channels.schemas.ts';
import type { MessageDetails } from '../channels/message-details.schemas.ts';
import type { ResolvedIdentity } from '../contacts/identities.repository.ts';
import { resolveIdentity, type Sender } from '../contacts/identities.service.ts';
import { setConversationStatus } from '../conversations/conversation-status.service.ts';
import {
  type ConversationRow,
  findLatestConversationForUpdate,
  insertConversation,
} from '../conversations/conversations.repository.ts';
import {
  createConversation,
  getConversationForUpdate,
  getConversationRow,
} from '../conversations/conversations.service.ts';
import { attachMessageFiles } from './message-attachments.service.ts';
import { findMessageByExternalId, insertMessage } from './messages.repository.ts';
import type { CustomerMessage } from './messages.schemas.ts';
import { buildNextMessage, publishMessage } from './messages.service.ts';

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

async function findContinuedConversation(
  context: Context,
  { channel, conversationId }: Pick<InboundMessage, 'channel' | 'conversationId'>,
  identity: ResolvedIdentity,
): Promise<ConversationRow | undefined> {
  if (conversationId === undefined || identity.isContactBlocked) {
    return findLatestConversationForUpdate(context, channel.id, identity.id);
  }
  return conversationId === null ? undefined : getConversationForUpdate(context, conversationId);
}

/** A blocked contact's message opens nothing and records no event, so no subscriber reacts. */
async function openConversation(
  context: Context,
  channelId: string,
  identity: ResolvedIdentity,
  conversation: ConversationRow | undefined,
): Promise<ConversationRow> {
  if (identity.isContactBlocked) {
    const { id: identityId, contactId, channel } = identity;
    return conversation ?? insertConversation(context, { identityId, contactId, channel, channelId, status: 'closed' });
  }
  return conversation
    ? setConversationStatus(context, conversation, 'open')
    : createConversation(context, channelId, identity);
}

/** The one entry point for a customer's message, whatever the channel. */
export async function receiveCustomerMessage(context: Context, inbound: InboundMessage): Promise<CustomerMessage> {
  const { channel, sender, conversationId, uploaderId = null } = inbound;
  // The identity's lock serializes one sender's messages, repeats included.
  const identity = await resolveIdentity(context, channel.type, sender);

  const [existingMessage, continuedConversation] = await Promise.all([
    findMessageByExternalId(context, channel.id, inbound.externalId),
    findContinuedConversation(context, { channel, conversationId }, identity),
  ]);
  if (existingMessage) {
    const { identityId } = await getConversationRow(context, existingMessage.conversationId);
    if (identityId !== identity.id) throw new ApiError('id_conflict', "The id belongs to another sender's message.");
    return existingMessage;
  }

  const contactContext: Context = { ...context, actor: { type: 'contact', id: identity.contactId } };
  const conversation = await openConversation(contactContext, channel.id, identity, continuedConversation);
  if (!identity.isContactBlocked) {
    recordDomainEvent(contactContext, {
      type: 'conversation.message_received',
      entityId: conversation.id,
      data: { messageId: inbound.id },
    });
  }
  const message = buildNextMessage(conversation, {
    id: inbound.id,
    direction: 'in',
    body: inbound.body,
    attachments: await attachMessageFiles(context, inbound, uploaderId),
    details: inbound.details ?? {},
    isAutomatic: inbound.isAutomatic ?? false,
    sentAt: inbound.sentAt,
  });
  insertMessage(context, conversation.channelId, message, inbound.externalId);
  await publishMessage(contactContext, conversation, message);
  return message;
}
