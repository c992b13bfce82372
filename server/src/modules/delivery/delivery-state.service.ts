import type { Context } from '../../infrastructure/context.ts';
import type { DeliveryFailureReason } from '../../infrastructure/database/schema.generated.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import { getConversationForUpdate } from '../conversations/conversations.service.ts';
import { emitUpdatedMessage } from '../messages/messages.events.ts';
import { findMessage } from '../messages/messages.repository.ts';
import type { CustomerMessage } from '../messages/messages.schemas.ts';
import { restoreWaitingTime } from '../messages/waiting-time.service.ts';
import { findReplyRow, type ReplyRow, updateMessageRow } from './delivery.repository.ts';

/** Stores the change and sends the new version of the message to the agents. */
export async function updateMessage(
  context: Context,
  messageId: string,
  values: Parameters<typeof updateMessageRow>[2],
): Promise<CustomerMessage> {
  await updateMessageRow(context, messageId, values);
  const message = requireRecord(await findMessage(context, messageId), 'Message');
  emitUpdatedMessage(context, message);
  return message;
}

/** Locks the reply's conversation, which every change of delivery state requires. */
export async function findReplyForUpdate(context: Context, messageId: string): Promise<ReplyRow | undefined> {
  const reply = await findReplyRow(context, messageId);
  if (!reply) return undefined;
  await getConversationForUpdate(context, reply.conversationId);
  return findReplyRow(context, messageId);
}

/** Resolves an unconfirmed delivery too. A reported failure stands, because it always follows the acceptance. */
export async function markReplySent(context: Context, reply: ReplyRow, externalId: string): Promise<void> {
  if (reply.deliveryState !== 'pending' && reply.failureReason !== 'unconfirmed') return;
  await updateMessage(context, reply.id, { deliveryState: 'sent', failureReason: null, externalId });
}

/** A receipt overrides every other state, and each of its times is set once. */
export async function markReplyDelivered(
  context: Context,
  reply: ReplyRow,
  receipt: { externalId: string; deliveredAt: Date; readAt: Date | null },
): Promise<void> {
  if (reply.readAt || (reply.deliveredAt && !receipt.readAt)) return;
  await updateMessage(context, reply.id, {
    ...receipt,
    deliveredAt: reply.deliveredAt ?? receipt.deliveredAt,
    deliveryState: 'sent',
    failureReason: null,
  });
  if (reply.deliveryState !== 'failed') return;
  recordDomainEvent(context, {
    type: 'conversation.delivery_recovered',
    entityId: reply.conversationId,
    data: { messageId: reply.id },
  });
}

export async function markReplyFailed(context: Context, reply: ReplyRow, reason: DeliveryFailureReason): Promise<void> {
  if (reply.deliveredAt || reply.failureReason === reason) return;
  await updateMessage(context, reply.id, { deliveryState: 'failed', failureReason: reason });
  await restoreWaitingTime(context, reply);
  recordDomainEvent(context, {
    type: 'conversation.delivery_failed',
    entityId: reply.conversationId,
    data: { messageId: reply.id, reason },
  });
}
