import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import type { Delivery } from '../channels/channel-client.ts';
import { MessageRefusedError } from '../channels/channel-errors.ts';
import type { ChannelRow } from '../channels/channels.repository.ts';
import { isCurrentAttempt, recordReportedError } from '../delivery/delivery-attempt.service.ts';
import { findReplyForUpdate, markReplyDelivered, markReplySent } from '../delivery/delivery-state.service.ts';
import { convertErrorCode } from './cloud-api-errors.ts';
import { convertTimestamp } from './inbound.service.ts';
import type { WebhookStatus } from './webhook.schemas.ts';
import { findMessageByExternalId } from '../messages/messages.repository.ts';

const callbackDataSchema = z.tuple([z.uuid(), z.coerce.number()]);

/** Meta echoes this in each status, which identifies the reply even when the send response is late or lost. */
export function formatCallbackData({ message, attemptNumber }: Delivery): string {
  return `${message.id}:${attemptNumber}`;
}

/** Statuses arrive repeated and in any order; the `markReply` functions only ever move a reply forward. */
export async function applyStatus(context: Context, channel: ChannelRow, status: WebhookStatus): Promise<void> {
  const [callbackMessageId, attemptNumber] =
    callbackDataSchema.safeParse(status.biz_opaque_callback_data?.split(':')).data ?? [];
  const messageId = callbackMessageId ?? (await findMessageByExternalId(context, channel.id, status.id))?.id;
  const reply = messageId ? await findReplyForUpdate(context, messageId) : undefined;
  if (reply?.channelId !== channel.id) return;

  if (status.status !== 'sent' && status.status !== 'failed') {
    const deliveredAt = convertTimestamp(context, status.timestamp);
    const readAt = status.status === 'delivered' ? null : deliveredAt;
    return markReplyDelivered(context, reply, { externalId: status.id, deliveredAt, readAt });
  }

  if (!isCurrentAttempt(reply, attemptNumber ?? reply.attemptCount)) return;
  if (status.status === 'sent') return markReplySent(context, reply, status.id);

  const [error] = status.errors;
  await recordReportedError(context, reply, error ? convertErrorCode(error.code) : new MessageRefusedError('rejected'));
}
