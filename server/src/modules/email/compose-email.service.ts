import { buffer as readBuffer } from 'node:stream/consumers';
import type { MailComposerAttachment, MailComposerOptions } from 'nodemailer/lib/mail-composer';
import type { Context } from '../../infrastructure/context.ts';
import type { Delivery } from '../channels/channel-client.ts';
import { openFileStream } from '../files/downloads.service.ts';
import type { Attachment } from '../files/files.schemas.ts';
import type { CustomerMessage } from '../messages/messages.schemas.ts';
import { formatSubject } from './email-subject.ts';
import { emailSettingsSchema } from './email.schemas.ts';
import { findLatestEmailDetails, selectPrecedingEmails, type ThreadEmail } from './emails.repository.ts';
import { formatReplyMessageId } from './reply-message-id.ts';

/** RFC 3834: tells the recipient's autoresponder not to answer. */
const AUTOMATIC_REPLY_HEADERS = { 'Auto-Submitted': 'auto-replied', 'X-Auto-Response-Suppress': 'All' };

/** Returns the ancestors that the customer's latest mail names, that mail, and our replies since, oldest first. */
function listAncestorIds(precedingEmails: ThreadEmail[]): string[] {
  const ancestorIds: string[] = [];
  for (const { direction, headerMessageId, referenceIds } of precedingEmails) {
    if (headerMessageId) ancestorIds.unshift(headerMessageId);
    if (direction === 'in') return [...(referenceIds ?? []), ...ancestorIds];
  }
  return ancestorIds;
}

function formatText({ quote, body }: CustomerMessage, signature: string): string {
  const quotedText = quote?.preview && quote.preview.replace(/^/gm, '> ');
  return [quotedText, body, signature && `-- \n${signature}`].filter(Boolean).join('\n\n');
}

async function loadAttachment(context: Context, attachment: Attachment): Promise<MailComposerAttachment> {
  const content = await readBuffer(await openFileStream(context, attachment.storageKey));
  return { filename: attachment.name, contentType: attachment.mime, content };
}

export async function composeEmail(
  context: Context,
  { channel, conversation, message, attemptNumber }: Delivery,
): Promise<MailComposerOptions & { messageId: string }> {
  const { address, senderName, signature } = emailSettingsSchema.parse(channel.settings);
  const { subject = '', cc = [] } = message.details.email ?? {};
  const latestEmail = await findLatestEmailDetails(context, conversation.id, message.sequence);
  const ancestorIds = listAncestorIds(await selectPrecedingEmails(context, conversation.id, message.sequence));
  const messageId = formatReplyMessageId({ messageId: message.id, attemptNumber }, address);

  return {
    from: { name: senderName, address },
    to: { name: '', address: conversation.identityExternalId },
    cc: cc.filter((ccAddress) => ccAddress !== address && ccAddress !== conversation.identityExternalId),
    subject: formatSubject(subject, latestEmail?.subject) || senderName,
    date: context.clock.now(),
    messageId,
    inReplyTo: ancestorIds.at(-1),
    // Some providers replace Message-ID. In References, our id still comes back with the customer's answer.
    references: [...ancestorIds, messageId],
    headers: message.authorId === null ? AUTOMATIC_REPLY_HEADERS : {},
    text: formatText(message, signature),
    attachments: await Promise.all(message.attachments.map((attachment) => loadAttachment(context, attachment))),
  };
}
