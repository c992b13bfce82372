import type { ParsedMail } from 'mailparser';
import type { DeliveryFailureReason } from '../../../infrastructure/database/schema.generated.ts';
import { getFailureReason } from './failure-reason.ts';
import { getRawHeader, listAddresses, parseMessageIds } from './headers.ts';

// The report's fields and the returned message's headers are at the start of their parts.
const MAX_SCANNED_LENGTH = 100_000;
const MAX_EXPLANATION_LENGTH = 1000;

/** A mail server's report on a message that we sent. */
export interface DeliveryReport {
  /** False for a delay warning or a report of success. */
  hasFailed: boolean;
  failureReason: DeliveryFailureReason | undefined;
  /** Empty when the report does not name them. */
  failedAddresses: string[];
  /** The candidates for the Message-ID of our message, most likely first. */
  originalMessageIds: string[];
}

function getPartText(mail: ParsedMail, contentTypePattern: RegExp): string | undefined {
  const part = mail.attachments.find(({ contentType }) => contentTypePattern.test(contentType));
  return part?.content.toString('utf8', 0, MAX_SCANNED_LENGTH).replaceAll('\r\n', '\n');
}

function getFieldValue(text: string, fieldName: string): string | undefined {
  return new RegExp(`^${fieldName}:(.*(?:\\n[ \\t].*)*)`, 'im').exec(text)?.[1]?.trim();
}

function listFailedAddresses(statusText: string): string[] {
  return statusText
    .split('\n\n')
    .filter((recipientBlock) => /^failed/i.test(getFieldValue(recipientBlock, 'Action') ?? ''))
    .map((block) => getFieldValue(block, 'Original-Recipient') ?? getFieldValue(block, 'Final-Recipient') ?? '')
    .map((recipient) => recipient.replace(/^[^;]*;|[<>\s]/g, '').toLowerCase());
}

function listOriginalMessageIds(mail: ParsedMail): string[] {
  const returnedText =
    getPartText(mail, /\/(rfc822|global)(-headers)?$/) ?? mail.text?.slice(0, MAX_SCANNED_LENGTH) ?? '';
  return [
    ...parseMessageIds(getFieldValue(returnedText, 'Message-ID')),
    ...parseMessageIds(getFieldValue(returnedText, 'X-Microsoft-Original-Message-ID')),
    // Our own id ends References, where it survives a provider that replaces Message-ID.
    ...parseMessageIds(getFieldValue(returnedText, 'References')).slice(-1),
    ...parseMessageIds(getRawHeader(mail, 'in-reply-to')),
  ];
}

/** Many servers send bounces that are not RFC 3464 reports. */
function isNonStandardBounce(mail: ParsedMail): boolean {
  const from = listAddresses(mail.from)[0]?.address ?? getRawHeader(mail, 'from') ?? '';
  return (
    getRawHeader(mail, 'x-failed-recipients') !== undefined ||
    /(^|<)mailer-daemon\b/i.test(from) ||
    (from.startsWith('postmaster@') && getRawHeader(mail, 'return-path') === '<>')
  );
}

export function parseDeliveryReport(mail: ParsedMail): DeliveryReport | undefined {
  const isReport = /report-type="?(global-)?delivery-status/i.test(getRawHeader(mail, 'content-type') ?? '');
  if (!isReport && !isNonStandardBounce(mail)) return undefined;

  const originalMessageIds = listOriginalMessageIds(mail);
  const statusText = getPartText(mail, /delivery-status$/);
  const failureReason = getFailureReason(statusText ?? mail.text?.slice(0, MAX_EXPLANATION_LENGTH) ?? '');
  if (statusText !== undefined) {
    const failedAddresses = listFailedAddresses(statusText);
    return { hasFailed: failedAddresses.length > 0, failureReason, failedAddresses, originalMessageIds };
  }

  const failedRecipients = getRawHeader(mail, 'x-failed-recipients')?.toLowerCase();
  return {
    hasFailed: failedRecipients !== undefined || !/^warning\b|\(delay\)|^delivery delayed/i.test(mail.subject ?? ''),
    failureReason,
    failedAddresses: failedRecipients?.split(/[, ]+/) ?? [],
    originalMessageIds,
  };
}
