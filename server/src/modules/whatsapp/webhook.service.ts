import type { Context } from '../../infrastructure/context.ts';
import { runInNewTransaction } from '../../infrastructure/database/new-transaction.ts';
import type { ChannelRow } from '../channels/channels.repository.ts';
import { applyInboundUpdate } from './message-updates.service.ts';
import { getSenderProfile } from './senders.service.ts';
import { applyStatus } from './statuses.service.ts';
import type { ChangeValue } from './webhook.schemas.ts';
import { findChannelByPhoneNumberId } from './whatsapp.repository.ts';
import { whatsappSettingsSchema } from './whatsapp-channel.schemas.ts';

type Operation = (transaction: Context) => Promise<void>;

/** A Meta app has one webhook address for all its numbers, so a change may be for another of the company's channels. */
async function findReceivingChannel(
  context: Context,
  webhookChannel: ChannelRow,
  { metadata }: ChangeValue,
): Promise<ChannelRow | undefined> {
  const { phoneNumberId } = whatsappSettingsSchema.parse(webhookChannel.settings);
  if (metadata.phone_number_id === phoneNumberId) return webhookChannel;
  return findChannelByPhoneNumberId(context, metadata.phone_number_id);
}

function listOperations(channel: ChannelRow, { contacts, messages, statuses }: ChangeValue): Operation[] {
  const updates = messages
    .toSorted((first, second) => (first.timestamp ?? 0) - (second.timestamp ?? 0))
    .map((source) => ({ channel, source, profile: getSenderProfile(source, contacts) }));
  return [
    ...updates.map<Operation>((update) => (transaction) => applyInboundUpdate(transaction, update)),
    ...statuses.map<Operation>((status) => (transaction) => applyStatus(transaction, channel, status)),
  ];
}

/**
 * Commits each message and status on its own, so that one failure never blocks the next.
 * Any failure is thrown at the end: the request then fails, and Meta repeats it.
 */
export async function processChanges(
  context: Context,
  webhookChannel: ChannelRow,
  changes: ChangeValue[],
): Promise<void> {
  const errors: unknown[] = [];
  for (const change of changes) {
    const channel = await findReceivingChannel(context, webhookChannel, change);
    if (!channel) continue;
    for (const operation of listOperations(channel, change)) {
      await runInNewTransaction(context, operation).catch((error: unknown) => errors.push(error));
    }
  }
  if (errors.length > 0) throw errors[0];
}
