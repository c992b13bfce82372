import { createHash } from 'node:crypto';
import { addHours, fromUnixTime, min } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { createTimeOrderedId } from '../../infrastructure/database/time-ordered-id.ts';
import type { ChannelRow } from '../channels/channels.repository.ts';
import type { MessageDetails } from '../channels/message-details.schemas.ts';
import { updateMessage } from '../delivery/delivery-state.service.ts';
import { receiveCustomerMessage } from '../messages/inbound-messages.service.ts';
import { findMessageByExternalId } from '../messages/messages.repository.ts';
import type { CustomerMessage } from '../messages/messages.schemas.ts';
import { scheduleMediaDownload } from './media-download.service.ts';
import type { ParsedContent } from './message-content.ts';
import { resolveSender, saveSenderIds, type WhatsappProfile } from './senders.service.ts';
import type { WebhookMessage } from './webhook.schemas.ts';
import { extendReplyWindow } from './whatsapp.repository.ts';
import type { WhatsappContent } from './whatsapp.schemas.ts';

const REPLY_WINDOW_HOURS = 24;

export interface InboundUpdate {
  channel: ChannelRow;
  profile: WhatsappProfile;
  source: WebhookMessage;
}

/** A missing or future timestamp becomes the current time. */
export function convertTimestamp({ clock }: Context, unixSeconds: number | undefined): Date {
  return unixSeconds ? min([fromUnixTime(unixSeconds), clock.now()]) : clock.now();
}

function buildDetails({ context, referral }: WebhookMessage, content: WhatsappContent): MessageDetails {
  return {
    notices: content.type === 'unparsed' ? [{ type: 'unparsed_content' }] : undefined,
    whatsapp: {
      content,
      isForwarded: context?.forwarded ?? context?.frequently_forwarded,
      referralHeadline: referral?.headline,
    },
  };
}

async function linkQuotedMessage(
  context: Context,
  { channel, source }: InboundUpdate,
  message: CustomerMessage,
): Promise<void> {
  if (!source.context?.id) return;
  const quotedMessage = await findMessageByExternalId(context, channel.id, source.context.id);
  if (quotedMessage?.conversationId === message.conversationId && quotedMessage.sequence < message.sequence) {
    await updateMessage(context, message.id, { quotedSequence: quotedMessage.sequence });
  }
}

/** Adds a message to the sender's conversation. A repeated delivery changes nothing. */
export async function storeInboundMessage(
  context: Context,
  update: InboundUpdate,
  { body, content }: ParsedContent,
): Promise<CustomerMessage> {
  const { channel, profile, source } = update;
  const externalId = source.id ?? createHash('sha256').update(JSON.stringify(source)).digest('hex');
  // Checked before the sender is resolved: after a number change, a repeat carries ids that no identity has.
  const existingMessage = await findMessageByExternalId(context, channel.id, externalId);
  if (existingMessage) return existingMessage;

  const id = createTimeOrderedId();
  const message = await receiveCustomerMessage(context, {
    id,
    externalId,
    channel,
    sender: await resolveSender(context, profile),
    body,
    details: buildDetails(source, content),
    isAutomatic: content.type === 'system',
    sentAt: convertTimestamp(context, source.timestamp),
  });
  if (message.id !== id) return message;

  await saveSenderIds(context, message.conversationId, profile, source);
  if (!message.isAutomatic) {
    await extendReplyWindow(context, message.conversationId, addHours(message.sentAt, REPLY_WINDOW_HOURS));
  }
  if (content.type === 'media') scheduleMediaDownload(context, message.id);
  await linkQuotedMessage(context, update, message);
  return message;
}
