import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../src/infrastructure/context.ts';
import type { ChannelRow } from '../../src/modules/channels/channels.repository.ts';
import { createChannel, getChannelRow } from '../../src/modules/channels/channels.service.ts';
import { updateMessage } from '../../src/modules/delivery/delivery-state.service.ts';
import { getEmailReplyDefaults } from '../../src/modules/email/reply-defaults.service.ts';
import { sendReply } from '../../src/modules/messages/replies.service.ts';
import { sendCustomerEmail } from '../email/customer-email.ts';
import { getSmtpSink, SAMPLE_MAILBOX_ADDRESS, SINK_HOST } from '../email/smtp-sink.ts';
import { EMAIL_SUBJECTS, THREAD_CUSTOMER, THREAD_EMAILS } from './email.data.ts';
import { freezeClock, runAsMemberAt, runAsSystemAt, type Seed } from './seed-context.ts';

const THREAD_AGE_MINUTES = 240;
const EMAIL_INTERVAL_MINUTES = 11;

async function createSampleChannel(context: Context): Promise<ChannelRow> {
  const { port } = await getSmtpSink();
  const { id } = await createChannel(context, {
    id: randomUUID(),
    type: 'email',
    name: 'Customer care',
    settings: {
      address: SAMPLE_MAILBOX_ADDRESS,
      senderName: 'Alder & Oak',
      signature: 'Alder & Oak\nFurniture made in Bristol',
      smtp: { host: SINK_HOST, port, security: 'none', username: '' },
      imap: null,
    },
    credentials: {},
  });
  return getChannelRow(context, id);
}

/** The sample conversations are all seeded as web chat, whose replies need no delivery. */
async function moveConversation(
  context: Context,
  channelId: string,
  conversationId: string,
  subject: string,
): Promise<void> {
  await sql`
    with moved as (
      update conversations set channel = 'email', channel_id = ${channelId} from contacts
      where conversations.id = ${conversationId} and contacts.id = conversations.contact_id
      returning conversations.id, identity_id, contacts.name, contacts.email
    ), moved_identity as (
      update contact_identities set channel = 'email', external_id = moved.email, unverified_email = null
      from moved where contact_identities.id = moved.identity_id
    ), moved_event as (
      update domain_events set data = data || '{"channel": "email"}'
      from moved where entity_id = moved.id and type = 'conversation.created'
    ), moved_first_replies as (
      update domain_events set data = data || ${JSON.stringify({ channelId })}::jsonb
      from moved where entity_id = moved.id and type = 'conversation.first_replied'
    )
    update customer_messages set channel_id = ${channelId}, delivered_at = null, read_at = null,
      details = jsonb_strip_nulls(jsonb_build_object('email', jsonb_build_object(
        'subject', case sequence when 1 then '' else 'Re: ' end || ${subject}::text,
        'cc', '[]'::jsonb,
        'sender', case direction when 'in' then jsonb_build_object('name', moved.name, 'address', moved.email) end
      )))
    from moved where conversation_id = moved.id`.execute(context.database);
}

/** The reply is marked as sent in its own transaction, so the delivery job finds nothing to send. */
function seedSentReply(seed: Seed, conversationId: string, body: string, sentAt: Date): Promise<void> {
  return runAsMemberAt(seed, seed.members.maya, sentAt, async (context) => {
    const { subject, cc } = await getEmailReplyDefaults(context, conversationId);
    const { id } = await sendReply(context, conversationId, {
      id: randomUUID(),
      body,
      details: { email: { subject, cc } },
    });
    await updateMessage(context, id, { deliveryState: 'sent' });
  });
}

async function seedThread(seed: Seed, channel: ChannelRow): Promise<void> {
  let conversationId = '';
  for (const [index, email] of THREAD_EMAILS.entries()) {
    const sentAt = subMinutes(seed.runtime.clock.now(), THREAD_AGE_MINUTES - index * EMAIL_INTERVAL_MINUTES);
    if (typeof email === 'string') {
      await seedSentReply(seed, conversationId, email, sentAt);
    } else {
      const runtime = freezeClock(seed.runtime, sentAt);
      conversationId = (await sendCustomerEmail(runtime, channel, email)).conversationId ?? conversationId;
    }
  }
  seed.conversationIds.set(THREAD_CUSTOMER.name, conversationId);
}

export async function seedEmail(seed: Seed): Promise<void> {
  const channel = await runAsSystemAt(seed, seed.company.id, seed.runtime.clock.now(), async (context) => {
    const createdChannel = await createSampleChannel(context);
    for (const [contactName, subject] of Object.entries(EMAIL_SUBJECTS)) {
      const conversationId = seed.conversationIds.get(contactName);
      if (conversationId) await moveConversation(context, createdChannel.id, conversationId, subject);
    }
    return createdChannel;
  });
  await seedThread(seed, channel);
}
