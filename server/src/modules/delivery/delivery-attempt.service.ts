import { addSeconds, subSeconds } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { runInNewTransaction } from '../../infrastructure/database/new-transaction.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import type { Delivery } from '../channels/channel-client.ts';
import {
  ChannelFaultError,
  HostUnreachableError,
  MessageRefusedError,
  TemporaryChannelError,
} from '../channels/channel-errors.ts';
import { setChannelFaults } from '../channels/channel-health.service.ts';
import { getChannelRow } from '../channels/channels.service.ts';
import { findConversationForUpdate } from '../conversations/conversations.repository.ts';
import { findMessage } from '../messages/messages.repository.ts';
import { countAttemptsSince, findOldestPendingReply, type ReplyRow, updateMessageRow } from './delivery.repository.ts';
import { scheduleDelivery } from './delivery-queue.service.ts';
import { findReplyForUpdate, markReplyFailed, markReplySent, updateMessage } from './delivery-state.service.ts';

/** An attempt that has no outcome after this long is presumed to have ended with its process. */
const ATTEMPT_TIMEOUT_SECONDS = 180;
const BACKOFF_DELAYS_SECONDS = [4, 16, 64, 256, 1024, 4096];
// 84 seconds of failures, so that a server's restart alerts nobody.
const DEFERRAL_COUNT_OF_OUTAGE = 3;
// Keeps one stalled server from occupying the worker that all channels share.
const MAX_CONCURRENT_ATTEMPTS_PER_CHANNEL = 10;
const BUSY_CHANNEL_DELAY_SECONDS = 2;

type Outcome = { externalId: string } | { error: unknown };

/** False once the attempt was deferred or the agent chose Retry: its reports then describe the past. */
export function isCurrentAttempt(reply: ReplyRow, attemptNumber: number): boolean {
  return reply.attemptStartedAt !== null && reply.attemptCount === attemptNumber;
}

async function isChannelBusy(context: Context, channelId: string): Promise<boolean> {
  await acquireAdvisoryLock(context, `delivery:${channelId}`);
  const earliestStartTime = subSeconds(context.clock.now(), ATTEMPT_TIMEOUT_SECONDS);
  return (await countAttemptsSince(context, channelId, earliestStartTime)) >= MAX_CONCURRENT_ATTEMPTS_PER_CHANNEL;
}

/** Records an attempt for the oldest pending reply. Returns nothing when no reply may be sent now. */
async function beginAttempt(context: Context, conversationId: string): Promise<Delivery | undefined> {
  const conversation = await findConversationForUpdate(context, conversationId);
  const reply = await findOldestPendingReply(context, conversationId);
  if (!conversation || !reply) return undefined;

  const now = context.clock.now();
  const dueAt = reply.attemptStartedAt
    ? addSeconds(reply.attemptStartedAt, ATTEMPT_TIMEOUT_SECONDS)
    : reply.nextAttemptAt;
  if (dueAt && dueAt > now) {
    scheduleDelivery(context, conversationId, dueAt);
    return undefined;
  }

  const channel = await getChannelRow(context, conversation.channelId);
  if (reply.attemptStartedAt || channel.disconnectedAt) {
    await markReplyFailed(context, reply, reply.attemptStartedAt ? 'unconfirmed' : 'channel_disconnected');
    scheduleDelivery(context, conversationId);
    return undefined;
  }

  if (await isChannelBusy(context, channel.id)) {
    scheduleDelivery(context, conversationId, addSeconds(now, BUSY_CHANNEL_DELAY_SECONDS));
    return undefined;
  }

  const attemptNumber = reply.attemptCount + 1;
  await updateMessageRow(context, reply.id, { attemptCount: attemptNumber, attemptStartedAt: now });
  const message = requireRecord(await findMessage(context, reply.id), 'Message');
  return { channel, conversation, message, attemptNumber };
}

async function sendDelivery(context: Context, delivery: Delivery): Promise<Outcome> {
  try {
    const client = context.channelClients[delivery.channel.type];
    if (!client) throw new ChannelFaultError('invalid_settings');
    return await client.sendMessage(context, delivery);
  } catch (error) {
    return { error };
  }
}

async function deferReply(context: Context, reply: ReplyRow): Promise<void> {
  const delaySeconds = BACKOFF_DELAYS_SECONDS[reply.deferralCount];
  if (delaySeconds === undefined) return markReplyFailed(context, reply, 'service_unavailable');
  await updateMessage(context, reply.id, {
    deliveryState: 'pending',
    failureReason: null,
    deferralCount: reply.deferralCount + 1,
    attemptStartedAt: null,
    nextAttemptAt: addSeconds(context.clock.now(), delaySeconds),
  });
}

async function recordError(context: Context, reply: ReplyRow, error: unknown): Promise<void> {
  if (error instanceof HostUnreachableError && reply.deferralCount >= DEFERRAL_COUNT_OF_OUTAGE) {
    await setChannelFaults(context, reply.channelId, { outboundFault: 'host_unreachable' });
  }
  if (error instanceof TemporaryChannelError) return deferReply(context, reply);
  if (error instanceof MessageRefusedError) return markReplyFailed(context, reply, error.reason);
  if (error instanceof ChannelFaultError) {
    await setChannelFaults(context, reply.channelId, { outboundFault: error.fault });
    return markReplyFailed(context, reply, 'channel_broken');
  }
  // The service may have taken the message, so only the agent may decide to send it again.
  context.logger.warn({ err: error, messageId: reply.id }, 'Delivery unconfirmed');
  return markReplyFailed(context, reply, 'unconfirmed');
}

async function scheduleNextReply(context: Context, conversationId: string): Promise<void> {
  const nextReply = await findOldestPendingReply(context, conversationId);
  if (nextReply) scheduleDelivery(context, conversationId, nextReply.nextAttemptAt ?? undefined);
}

/** For a refusal that the service reports after it accepted the reply's current attempt. */
export async function recordReportedError(context: Context, reply: ReplyRow, error: Error): Promise<void> {
  const isRepeatedReport = reply.deliveryState === 'failed' && reply.failureReason !== 'unconfirmed';
  if (reply.deliveredAt || isRepeatedReport) return;
  await recordError(context, reply, error);
  await scheduleNextReply(context, reply.conversationId);
}

async function finishAttempt(context: Context, delivery: Delivery, outcome: Outcome): Promise<void> {
  const { channel, conversation, message, attemptNumber } = delivery;
  const reply = await findReplyForUpdate(context, message.id);
  if (!reply || !isCurrentAttempt(reply, attemptNumber)) return;

  if ('externalId' in outcome) {
    await markReplySent(context, reply, outcome.externalId);
    if (channel.outboundFault) await setChannelFaults(context, channel.id, { outboundFault: null });
  } else if (reply.deliveryState === 'pending') {
    // In any other state, the service's own report arrived first and is more reliable than this error.
    await recordError(context, reply, outcome.error);
  }
  await scheduleNextReply(context, conversation.id);
}

/** The attempt is committed before the service is called, so that a crash can never cause a second send. */
export async function deliverNextReply(context: Context, conversationId: string): Promise<void> {
  const delivery = await runInNewTransaction(context, (transaction) => beginAttempt(transaction, conversationId));
  if (!delivery) return;
  const outcome = await sendDelivery(context, delivery);
  await runInNewTransaction(context, (transaction) => finishAttempt(transaction, delivery, outcome));
}
