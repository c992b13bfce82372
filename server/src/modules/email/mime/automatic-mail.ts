import type { ParsedMail } from 'mailparser';
import { type EmailAddress, getRawHeader } from './headers.ts';

/** RFC 3834's markers, and those that mailing lists and out-of-office responders use in their place. */
const AUTOMATIC_HEADER_PATTERNS = {
  'auto-submitted': /^(?!no\b)./i,
  'return-path': /^<>$/,
  precedence: /^(bulk|list|junk|auto_reply)\b/i,
  'x-auto-response-suppress': /\b(all|autoreply|dr)\b/i,
  'list-id': /./,
  'list-unsubscribe': /./,
  'feedback-id': /./,
  'x-autoreply': /^yes\b/i,
  'x-autorespond': /./,
  'x-loop': /./,
};

const AUTOMATIC_SUBJECT_PATTERN =
  /^(auto(matic)?[ -]?(reply|response)|out of (the )?office( autoreply)?|respuesta automática|fuera de la oficina|automatische antwort|réponse automatique|resposta automática) ?:/i;

const UNATTENDED_ADDRESS_PATTERN = /^(no[-_.]?reply|do[-_.]?not[-_.]?reply|mailer-daemon|postmaster)\b/;

/** `sender` is the address that would receive an answer, so a contact form's no-reply From does not count. */
export function isAutomaticMail(mail: ParsedMail, sender: EmailAddress | undefined): boolean {
  return (
    Object.entries(AUTOMATIC_HEADER_PATTERNS).some(([name, pattern]) => pattern.test(getRawHeader(mail, name) ?? '')) ||
    AUTOMATIC_SUBJECT_PATTERN.test(mail.subject ?? '') ||
    sender === undefined ||
    UNATTENDED_ADDRESS_PATTERN.test(sender.address)
  );
}
