import { createHash } from 'node:crypto';
import type { ParsedMail } from 'mailparser';
import { sanitizeText } from '../../../infrastructure/database/sanitize-text.ts';
import { MAX_CC_COUNT, MAX_SUBJECT_LENGTH } from '../email.schemas.ts';
import { isAutomaticMail } from './automatic-mail.ts';
import { type DeliveryReport, parseDeliveryReport } from './delivery-report.ts';
import { type EmailContent, extractContent } from './email-content.ts';
import { type EmailAddress, getRawHeader, isValidCcAddress, listAddresses, parseMessageIds } from './headers.ts';
import { MAX_HEADER_SIZE_BYTES, parseMime } from './parse-mime.ts';

const MAX_REFERENCE_COUNT = 50;

export interface ParsedEmail extends EmailContent {
  /** Equal for two deliveries of one mail, whatever headers the servers on the way have added. */
  fingerprint: string;
  messageId: string | null;
  /** The Message-IDs of the mail's ancestors, oldest first. */
  referenceIds: string[];
  /** Who receives our answer: Reply-To, or else From. Undefined when neither holds an address. */
  sender: EmailAddress | undefined;
  from: EmailAddress | undefined;
  /** The recipients in To and Cc, without the channel's own address and the sender. */
  cc: string[];
  subject: string;
  isAutomatic: boolean;
  /** The body could not be parsed; `files` holds the original. */
  isUnreadable: boolean;
  deliveryReport: DeliveryReport | undefined;
}

function getFingerprint(mail: ParsedMail, raw: Buffer): string {
  const hash = createHash('sha256');
  if (!getRawHeader(mail, 'message-id')) return hash.update(raw).digest('base64url');

  // Some contact forms give every mail the same Message-ID, so it cannot be the only key.
  const headers = ['message-id', 'from', 'reply-to', 'date'].map((name) => getRawHeader(mail, name));
  hash.update(JSON.stringify([headers, mail.text?.trim(), mail.html && mail.html.trim()]));
  for (const { content } of mail.attachments) hash.update(content);
  return hash.digest('base64url');
}

function listReferenceIds(mail: ParsedMail): string[] {
  const parentIds = parseMessageIds(getRawHeader(mail, 'in-reply-to')).slice(0, MAX_REFERENCE_COUNT);
  const ancestorIds = parseMessageIds(getRawHeader(mail, 'references')).filter((id) => !parentIds.includes(id));
  return [...ancestorIds, ...parentIds].slice(-MAX_REFERENCE_COUNT);
}

function parseHeaders(
  mail: ParsedMail,
  raw: Buffer,
  ownAddress: string,
): Omit<ParsedEmail, keyof EmailContent | 'isUnreadable'> {
  const [from] = listAddresses(mail.from);
  const replyTo = listAddresses(mail.replyTo).find(({ address }) => address !== ownAddress);
  const sender = replyTo && replyTo.address !== from?.address ? replyTo : from;
  const recipients = [...listAddresses(mail.to), ...listAddresses(mail.cc)]
    .map(({ address }) => address)
    .filter((address) => address !== ownAddress && address !== sender?.address && isValidCcAddress(address));

  return {
    fingerprint: getFingerprint(mail, raw),
    messageId: parseMessageIds(getRawHeader(mail, 'message-id'))[0] ?? null,
    referenceIds: listReferenceIds(mail),
    sender,
    from,
    cc: [...new Set(recipients)].slice(0, MAX_CC_COUNT),
    subject: sanitizeText(mail.subject ?? '', MAX_SUBJECT_LENGTH)
      .replace(/\s+/g, ' ')
      .trim(),
    isAutomatic: isAutomaticMail(mail, sender) || sender?.address === ownAddress,
    deliveryReport: parseDeliveryReport(mail),
  };
}

/** A body that yields no part at all has a broken MIME structure, which the parser does not report. */
function hasUnparsedBody(mail: ParsedMail, raw: Buffer): boolean {
  const hasBody = /\n\r?\n/.test(raw.toString('latin1', 0, MAX_HEADER_SIZE_BYTES).trimEnd());
  return hasBody && !mail.text && !mail.html;
}

async function parseUnreadableEmail(raw: Buffer, ownAddress: string): Promise<ParsedEmail> {
  const [headerText = ''] = raw.toString('latin1', 0, MAX_HEADER_SIZE_BYTES).split(/\r?\n\r?\n/, 1);
  const mail = await parseMime(Buffer.from(`${headerText}\r\n\r\n`, 'latin1'));
  return {
    ...parseHeaders(mail, raw, ownAddress),
    sections: [],
    files: [{ name: 'original.eml', mimeType: 'message/rfc822', content: raw }],
    isUnreadable: true,
  };
}

/** Accepts any bytes: a mail that cannot be parsed is returned with `isUnreadable` and whatever headers it has. */
export async function parseEmail(raw: Buffer, ownAddress: string): Promise<ParsedEmail> {
  try {
    const mail = await parseMime(raw);
    const email = { ...parseHeaders(mail, raw, ownAddress), ...(await extractContent(mail)), isUnreadable: false };
    const hasContent = email.files.length > 0 || email.sections.some(({ text }) => text !== '');
    const isReadable = mail.headers.size > 0 && (hasContent || !hasUnparsedBody(mail, raw));
    return isReadable ? email : await parseUnreadableEmail(raw, ownAddress);
  } catch {
    return parseUnreadableEmail(raw, ownAddress);
  }
}
