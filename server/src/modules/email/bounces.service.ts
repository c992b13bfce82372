import type { Context } from '../../infrastructure/context.ts';
import { messageDetailsSchema } from '../channels/message-details.schemas.ts';
import { isCurrentAttempt } from '../delivery/delivery-attempt.service.ts';
import { findReplyForUpdate, markReplyFailed, updateMessage } from '../delivery/delivery-state.service.ts';
import type { ReplyRow } from '../delivery/delivery.repository.ts';
import type { DeliveryReport } from './mime/delivery-report.ts';
import { parseReplyMessageId } from './reply-message-id.ts';

/** The reply stays sent: the customer has it, and Retry would send it to them twice. */
export async function recordUndeliveredCc(context: Context, messageId: string, addresses: string[]): Promise<void> {
  const reply = await findReplyForUpdate(context, messageId);
  const details = messageDetailsSchema.parse(reply?.details ?? {});
  if (!details.email) return;

  const undeliveredCc = [...new Set([...(details.email.undeliveredCc ?? []), ...addresses])];
  await updateMessage(context, messageId, {
    details: JSON.stringify({ ...details, email: { ...details.email, undeliveredCc } }),
  });
}

/** Returns the reply that bounced, or undefined when the report is not a failure of a reply's latest attempt. */
export async function applyDeliveryReport(context: Context, report: DeliveryReport): Promise<ReplyRow | undefined> {
  const attempt = report.originalMessageIds.map(parseReplyMessageId).find(Boolean);
  if (!attempt || !report.hasFailed) return undefined;
  const reply = await findReplyForUpdate(context, attempt.messageId);
  if (!reply || !isCurrentAttempt(reply, attempt.attemptNumber)) return undefined;

  const { failedAddresses } = report;
  const cc = messageDetailsSchema.parse(reply.details).email?.cc ?? [];
  const isCcOnly = failedAddresses.length > 0 && failedAddresses.every((address) => cc.includes(address));
  if (isCcOnly) await recordUndeliveredCc(context, reply.id, failedAddresses);
  else await markReplyFailed(context, reply, report.failureReason ?? 'recipient_unreachable');
  return reply;
}
