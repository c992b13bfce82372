import type { Context } from '../../infrastructure/context.ts';
import { runInNewTransaction } from '../../infrastructure/database/new-transaction.ts';
import type { ChannelClient, Delivery } from '../channels/channel-client.ts';
import { MessageRefusedError, TemporaryChannelError } from '../channels/channel-errors.ts';
import type { ChannelRow } from '../channels/channels.repository.ts';
import { recordUndeliveredCc } from './bounces.service.ts';
import { composeEmail } from './compose-email.service.ts';
import { emailSettingsSchema } from './email.schemas.ts';
import { openInbox } from './imap/imap-connection.ts';
import { resolveMailEndpoint } from './mail-endpoint.ts';
import { sendSmtpMessage, testSmtpLogin } from './smtp-client.ts';

async function testConnection({ config }: Context, channel: ChannelRow): Promise<void> {
  await testSmtpLogin(await resolveMailEndpoint(config, channel, 'smtp'));
  if (!emailSettingsSchema.parse(channel.settings).imap) return;
  const { client } = await openInbox(await resolveMailEndpoint(config, channel, 'imap'));
  client.close();
}

async function sendMessage(context: Context, delivery: Delivery): Promise<{ externalId: string }> {
  const endpoint = await resolveMailEndpoint(context.config, delivery.channel, 'smtp');
  const mail = await composeEmail(context, delivery).catch((error: unknown) => {
    throw new TemporaryChannelError('Loading the thread or the attachments failed.', { cause: error });
  });

  const rejectedAddresses = await sendSmtpMessage(endpoint, mail);
  if (rejectedAddresses.includes(delivery.conversation.identityExternalId)) {
    throw new MessageRefusedError('recipient_unreachable');
  }
  if (rejectedAddresses.length > 0) {
    await runInNewTransaction(context, (transaction) =>
      recordUndeliveredCc(transaction, delivery.message.id, rejectedAddresses),
    );
  }
  return { externalId: mail.messageId };
}

export const emailClient: ChannelClient = { testConnection, sendMessage };
