import type { Attachment, ParsedMail } from 'mailparser';
import { sanitizeText } from '../../../infrastructure/database/sanitize-text.ts';
import type { TextSection } from '../email.schemas.ts';
import { getRawHeader } from './headers.ts';
import { convertHtmlToText, type EmailFile, extractDataImages } from './html-body.ts';
import { parseMime } from './parse-mime.ts';
import { splitQuotedText } from './quoted-text.ts';

const MAX_DISPLAYED_TEXT_LENGTH = 20_000;
const MAX_FILE_FIELD_LENGTH = 255;
const MAX_FORWARDED_MESSAGE_COUNT = 5;
const FORWARD_SUBJECT_PATTERN = /^(fwd?|rv|enc|tr|wg) ?:/i;
const SIGNATURE_TYPE_PATTERN = /^application\/(x-)?(pkcs7|pgp)-signature$/;

export interface EmailContent {
  sections: TextSection[];
  files: EmailFile[];
}

/** Prefers the HTML part: a plain alternative is often hard-wrapped for a wide screen, or only a stub. */
function getBodyText({ html, text = '' }: ParsedMail): string {
  const htmlText = html ? convertHtmlToText(html) : '';
  if (htmlText) return htmlText;
  if (htmlText === undefined && text.trim() === '') throw new Error('The HTML body exceeds the conversion limits.');
  return text;
}

function getForwardedText(mail: ParsedMail): string {
  const fields = { From: mail.from?.text, Date: getRawHeader(mail, 'date'), Subject: mail.subject };
  const headerLines = Object.entries(fields).flatMap(([name, value]) => (value ? `${name}: ${value}` : []));
  return `${headerLines.join('\n')}\n\n${getBodyText(mail)}`;
}

function listFiles(mail: ParsedMail, excludedParts: Attachment[] = []): EmailFile[] {
  const partFiles = mail.attachments
    .filter((part) => part.size > 0 && !excludedParts.includes(part) && !SIGNATURE_TYPE_PATTERN.test(part.contentType))
    .map(({ filename, contentType, content }) => ({
      name: sanitizeText(filename ?? contentType.replace('/', '.'), MAX_FILE_FIELD_LENGTH),
      mimeType: sanitizeText(contentType, MAX_FILE_FIELD_LENGTH),
      content,
    }));
  return mail.html ? [...partFiles, ...extractDataImages(mail.html)] : partFiles;
}

function normalizeWhitespace(text: string): string {
  const lines = text.split('\n').map((line) => line.trimEnd());
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Attached messages are appended as text, since a phone rarely opens an .eml file. */
export async function extractContent(mail: ParsedMail): Promise<EmailContent> {
  const forwardedParts = mail.attachments
    .filter(({ contentType }) => contentType === 'message/rfc822')
    .slice(0, MAX_FORWARDED_MESSAGE_COUNT);
  const forwardedMails = await Promise.all(forwardedParts.map(({ content }) => parseMime(content)));

  const fullText = [getBodyText(mail), ...forwardedMails.map(getForwardedText)].join('\n\n');
  const files = [...listFiles(mail, forwardedParts), ...forwardedMails.flatMap((forwarded) => listFiles(forwarded))];
  let text = normalizeWhitespace(sanitizeText(fullText, MAX_DISPLAYED_TEXT_LENGTH));
  if (fullText.length > MAX_DISPLAYED_TEXT_LENGTH) {
    text += '…';
    files.unshift({ name: 'email.txt', mimeType: 'text/plain', content: Buffer.from(fullText) });
  }

  const isForward = forwardedMails.length > 0 || FORWARD_SUBJECT_PATTERN.test(mail.subject ?? '');
  return { sections: splitQuotedText(text, { isForward }), files };
}
