import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { defineJob, enqueueJob } from '../../infrastructure/jobs/job.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import { findMessage } from '../messages/messages.repository.ts';
import type { CustomerMessage } from '../messages/messages.schemas.ts';
import { findReplyForUpdate, updateMessage } from './delivery-state.service.ts';

export const deliverReplyJob = defineJob<{ conversationId: string }>('deliver_reply');

/** A conversation has one delivery job. Callers hold its lock, so the last `runAt` reflects its latest state. */
export function scheduleDelivery(context: Context, conversationId: string, runAt?: Date): void {
  enqueueJob(context, deliverReplyJob, { conversationId }, { jobKey: `deliver_reply:${conversationId}`, runAt });
}

export function getInitialDeliveryState({ channel }: ConversationRow): CustomerMessage['deliveryState'] {
  return channel === 'webchat' ? 'sent' : 'pending';
}

/** Refuses a just-stored reply that its channel cannot carry, and schedules the delivery of any other. */
export async function submitReply(
  context: Context,
  conversation: ConversationRow,
  message: CustomerMessage,
): Promise<void> {
  if (conversation.isChannelDisconnected) {
    throw new ApiError('channel_disconnected', "The conversation's channel is disconnected.");
  }
  if (message.deliveryState !== 'pending') return;

  await context.channelClients[conversation.channel]?.validateReply?.(context, conversation, message);
  scheduleDelivery(context, conversation.id);
}

/** Makes a failed reply pending again. Any other reply is returned unchanged, so a double tap sends once. */
export async function retryDelivery(context: Context, messageId: string): Promise<CustomerMessage> {
  const reply = requireRecord(await findReplyForUpdate(context, messageId), 'Message');
  if (reply.deliveryState !== 'failed') return requireRecord(await findMessage(context, messageId), 'Message');

  scheduleDelivery(context, reply.conversationId);
  recordDomainEvent(context, {
    type: 'conversation.delivery_retried',
    entityId: reply.conversationId,
    data: { messageId },
  });
  return updateMessage(context, messageId, {
    deliveryState: 'pending',
    failureReason: null,
    deferralCount: 0,
    attemptStartedAt: null,
    nextAttemptAt: null,
  });
}
