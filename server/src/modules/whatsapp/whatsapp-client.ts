import { buffer } from 'node:stream/consumers';
import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { ChannelClient, Delivery } from '../channels/channel-client.ts';
import { ChannelFaultError, MessageRefusedError, TemporaryChannelError } from '../channels/channel-errors.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import { openFileStream } from '../files/downloads.service.ts';
import type { Attachment } from '../files/files.schemas.ts';
import type { CustomerMessage } from '../messages/messages.schemas.ts';
import { postMessage, uploadMedia, verifyAndSubscribe } from './cloud-api.ts';
import { type CloudApiAccount, getCloudApiAccount } from './cloud-api-request.ts';
import { formatCallbackData } from './statuses.service.ts';
import { buildTemplatePayload } from './template-format.ts';
import { refreshTemplates } from './templates.service.ts';
import { findUserIds } from './users.repository.ts';
import { assertWithinLimits, canSendAt, getMediaRule } from './whatsapp.policy.ts';
import { findExternalIdBySequence } from './whatsapp.repository.ts';

/** A user id must go in `recipient`: in `to` it is accepted and never delivered. */
async function buildAddress(context: Context, conversation: ConversationRow): Promise<object> {
  // A customer whom an agent wrote to first has no stored ids yet, and is identified by the phone's digits.
  const ids = (await findUserIds(context, conversation.identityId)) ?? { waId: conversation.identityExternalId };
  if (ids.waId) return { to: `+${ids.waId}` };
  if (ids.userId) return { recipient: ids.userId };
  throw new MessageRefusedError('recipient_unreachable');
}

async function buildQuote(context: Context, { quote, conversationId }: CustomerMessage): Promise<object> {
  const externalId = quote && (await findExternalIdBySequence(context, conversationId, quote.sequence));
  return externalId ? { context: { message_id: externalId } } : {};
}

/** Nothing has been sent yet, so a database failure is temporary rather than an unknown outcome. */
async function buildEnvelope(context: Context, { conversation, message }: Delivery): Promise<object> {
  try {
    return { ...(await buildAddress(context, conversation)), ...(await buildQuote(context, message)) };
  } catch (error) {
    if (error instanceof MessageRefusedError) throw error;
    throw new TemporaryChannelError('Loading the recipient or the quote failed.', { cause: error });
  }
}

async function readAttachment(context: Context, { storageKey, name, mime }: Attachment): Promise<File> {
  try {
    const bytes = await buffer(await openFileStream(context, storageKey));
    return new File([new Uint8Array(bytes)], name, { type: mime });
  } catch (error) {
    throw new TemporaryChannelError(`Cannot read the file ${storageKey}.`, { cause: error });
  }
}

async function buildContent(context: Context, account: CloudApiAccount, message: CustomerMessage): Promise<object> {
  const content = message.details.whatsapp?.content;
  if (content?.type === 'template') return { type: 'template', template: buildTemplatePayload(content) };

  const [attachment] = message.attachments;
  if (!attachment) return { type: 'text', text: { body: message.body, preview_url: true } };

  const { type } = getMediaRule(attachment);
  const media = {
    id: await uploadMedia(account, await readAttachment(context, attachment)),
    ...(message.body !== '' && { caption: message.body }),
    ...(type === 'document' && { filename: attachment.name }),
  };
  return { type, [type]: media };
}

export const whatsappClient: ChannelClient = {
  testConnection: async (context, channel) => {
    try {
      await verifyAndSubscribe(await getCloudApiAccount(context.config, channel));
      await refreshTemplates(context, channel);
    } catch (error) {
      // No message is involved, so a refusal means that an id is wrong or belongs to another account.
      throw error instanceof MessageRefusedError ? new ChannelFaultError('invalid_settings') : error;
    }
  },

  validateReply: (context, conversation, message) => {
    if (!canSendAt(conversation, message, context.clock.now())) {
      throw new ApiError('whatsapp_window_closed', 'Outside the 24-hour reply window, only a template can be sent.');
    }
    assertWithinLimits(message);
    return Promise.resolve();
  },

  sendMessage: async (context, delivery) => {
    const { channel, conversation, message } = delivery;
    if (!canSendAt(conversation, message, context.clock.now())) throw new MessageRefusedError('window_closed');

    const account = await getCloudApiAccount(context.config, channel);
    const externalId = await postMessage(account, {
      ...(await buildEnvelope(context, delivery)),
      ...(await buildContent(context, account, message)),
      biz_opaque_callback_data: formatCallbackData(delivery),
    });
    return { externalId };
  },
};
