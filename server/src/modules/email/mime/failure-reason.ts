import type { DeliveryFailureReason } from '../../../infrastructure/database/schema.generated.ts';

/** RFC 3463 status codes, and the wording of servers that send none. */
const REASON_PATTERNS: [DeliveryFailureReason, RegExp][] = [
  ['mailbox_full', /\b[45]\.2\.2\b|mailbox (is )?full|over quota/i],
  ['message_too_large', /\b5\.(2\.3|3\.4)\b|too (large|big)|message size/i],
  ['recipient_unreachable', /\b5\.(1\.\d+|2\.1)\b/],
  ['rejected', /\b5\.7\.\d+\b/],
];

/** Reads an SMTP reply or the text of a bounce. */
export function getFailureReason(text: string): DeliveryFailureReason | undefined {
  return REASON_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}
