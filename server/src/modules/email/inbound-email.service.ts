import type { Context } from '../../infrastructure/context.ts';
import { runInNewTransaction } from '../../infrastructure/database/new-transaction.ts';
import { createTimeOrderedId } from '../../infrastructure/database/time-ordered-id.ts';
import type { ChannelRow } from '../channels/channels.repository.ts';
import type { MessageDetails, MessageNotice } from '../channels/message-details.schemas.ts';
import type { Sender } from '../contacts/identities.service.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import { receiveCustomerMessage } from '../messages/inbound-messages.service.ts';
import type { CustomerMessage } from '../messages/messages.schemas.ts';
import { applyDeliveryReport } from './bounces.service.ts';
import { type StoredEmailFiles, storeEmailFiles } from './email-files.service.ts';
import { findThread } from './email-threads.service.ts';
import { emailSettingsSchema, MAX_RAW_EMAIL_SIZE_BYTES } from './email.schemas.ts';
import { hasInboundEmail, insertInboundEmail } from './emails.repository.ts';
import { type ParsedEmail, parseEmail } from './mime/parse-email.ts';
import { parseReplyMessageId } from './reply-message-id.ts';

// RFC 2606 reserves .invalid, so an answer can reach nobody.
const UNKNOWN_SENDER: Sender = { externalId: 'unknown@sender.invalid', name: 'Unknown sender' };

/** Our reply comes back when its Cc has an alias of the mailbox. */
function isOwnReply({ from, messageId, referenceIds }: ParsedEmail, ownAddress: string): boolean {
  return from?.address === ownAddress && [messageId, referenceIds.at(-1)].some((id) => id && parseReplyMessageId(id));
}

/** A third party who answers within a thread gets no contact: the message names them in its details. */
function getConversationSender({ sender }: ParsedEmail, thread: ConversationRow | undefined): Sender {
  if (thread) return { externalId: thread.identityExternalId, name: thread.identityExternalId };
  if (!sender) return UNKNOWN_SENDER;
  return { externalId: sender.address, name: sender.name ?? sender.address, email: sender.address };
}

function buildDetails(email: ParsedEmail, fileNotices: MessageNotice[]): MessageDetails {
  const { subject, cc, sender, from, sections } = email;
  return {
    notices: email.isUnreadable ? [{ type: 'unparsed_content' }, ...fileNotices] : fileNotices,
    email: {
      subject,
      cc,
      sender,
      viaAddress: from?.address === sender?.address ? undefined : from?.address,
      sections: sections.some(({ isQuoted }) => isQuoted) ? sections : undefined,
    },
  };
}

async function createMessage(
  context: Context,
  channel: ChannelRow,
  email: ParsedEmail,
  files: StoredEmailFiles,
): Promise<CustomerMessage> {
  const thread = await findThread(context, channel.id, email);
  const ownText = email.sections.flatMap(({ text, isQuoted }) => (isQuoted ? [] : text)).join('\n\n');
  return receiveCustomerMessage(context, {
    id: createTimeOrderedId(),
    externalId: email.fingerprint,
    channel,
    conversationId: thread?.id ?? null,
    sender: getConversationSender(email, thread),
    body: ownText === '' && email.files.length === 0 ? email.subject : ownText,
    storageKeys: files.storageKeys,
    details: buildDetails(email, files.notices),
    isAutomatic: email.isAutomatic,
    sentAt: context.clock.now(),
  });
}

/**
 * The one entry point for a mail, from IMAP or from a pipe. When it resolves, the mail is committed and may be
 * acknowledged; repeating it changes nothing. `raw` past the size limit is taken to be cut off. Returns the
 * conversation that changed, if any. Call it outside a transaction.
 */
export async function receiveEmail(context: Context, channel: ChannelRow, raw: Buffer): Promise<string | undefined> {
  const { address } = emailSettingsSchema.parse(channel.settings);
  const email = await parseEmail(raw, address);
  const { fingerprint, deliveryReport } = email;
  if (isOwnReply(email, address) || (await hasInboundEmail(context, channel.id, fingerprint))) return undefined;

  const isTruncated = raw.length > MAX_RAW_EMAIL_SIZE_BYTES;
  const files = await storeEmailFiles(context, deliveryReport ? [] : email.files, isTruncated);
  return runInNewTransaction(context, async (transaction) => {
    const message = deliveryReport
      ? await applyDeliveryReport(transaction, deliveryReport)
      : await createMessage(transaction, channel, email, files);
    if (!message) return undefined;

    await insertInboundEmail(transaction, {
      channelId: channel.id,
      fingerprint,
      conversationId: message.conversationId,
      messageId: message.id,
      headerMessageId: email.messageId,
      referenceIds: email.referenceIds,
      raw,
    });
    return message.conversationId;
  });
}
