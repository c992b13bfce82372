import { randomInt, randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../src/infrastructure/context.ts';
import type { ChannelRow } from '../../src/modules/channels/channels.repository.ts';
import { createChannel, getChannelRow } from '../../src/modules/channels/channels.service.ts';
import { updateMessage } from '../../src/modules/delivery/delivery-state.service.ts';
import { sendReply } from '../../src/modules/messages/replies.service.ts';
import { storeInboundMessage } from '../../src/modules/whatsapp/inbound.service.ts';
import { parseMessageContent } from '../../src/modules/whatsapp/message-content.ts';
import { FAKE_CREDENTIALS } from '../whatsapp/fake-webhook.ts';
import { runAsMemberAt, runAsSystemAt, type Seed } from './seed-context.ts';
import { ORDERING_CUSTOMER, ORDERING_MESSAGES, WHATSAPP_CONTACT_NAMES } from './whatsapp.data.ts';
import { markConversationRead } from '../../src/modules/conversations/conversations.service.ts';

const ORDER_AGE_MINUTES = 300;
const MESSAGE_INTERVAL_MINUTES = 3;

async function createSampleChannel(context: Context): Promise<ChannelRow> {
  const { id } = await createChannel(context, {
    id: randomUUID(),
    type: 'whatsapp',
    name: 'Showroom WhatsApp',
    settings: { phoneNumberId: String(randomInt(1e14)), businessAccountId: String(randomInt(1e14)) },
    credentials: FAKE_CREDENTIALS,
  });
  return getChannelRow(context, id);
}

/** Their history is seeded as web chat, because WhatsApp would refuse its replies that came after 24 hours. */
async function moveConversations(context: Context, channelId: string, conversationIds: string[]): Promise<void> {
  await sql`
    with moved as (
      update conversations set channel = 'whatsapp', channel_id = ${channelId}, reply_window_ends_at = (
        select max(sent_at) + interval '24 hours' from customer_messages
        where conversation_id = conversations.id and direction = 'in'
      )
      where id = any(${conversationIds})
      returning id, identity_id, contact_id
    ), moved_identities as (
      update contact_identities set channel = 'whatsapp', external_id = ltrim(contacts.phone, '+'), unverified_email = null
      from moved join contacts on contacts.id = moved.contact_id
      where contact_identities.id = moved.identity_id
    ), moved_events as (
      update domain_events set data = data || '{"channel": "whatsapp"}'
      from moved where entity_id = moved.id and type = 'conversation.created'
    ), moved_first_replies as (
      update domain_events set data = data || ${JSON.stringify({ channelId })}::jsonb
      from moved where entity_id = moved.id and type = 'conversation.first_replied'
    )
    update customer_messages set channel_id = ${channelId}, details = '{"whatsapp": {"content": {"type": "text"}}}'
    from moved where conversation_id = moved.id`.execute(context.database);
}

/** The reply is marked as read in its own transaction, so the delivery job finds nothing to send. */
function seedReadReply(seed: Seed, conversationId: string, body: string, sentAt: Date): Promise<void> {
  return runAsMemberAt(seed, seed.members.maya, sentAt, async (context) => {
    const reply = await sendReply(context, conversationId, { id: randomUUID(), body });
    await updateMessage(context, reply.id, { deliveryState: 'sent', deliveredAt: sentAt, readAt: sentAt });
    await markConversationRead(context, conversationId, reply.sequence);
  });
}

async function seedOrderConversation(seed: Seed, channel: ChannelRow): Promise<void> {
  let conversationId = '';
  for (const [index, source] of ORDERING_MESSAGES.entries()) {
    const sentAt = subMinutes(seed.runtime.clock.now(), ORDER_AGE_MINUTES - index * MESSAGE_INTERVAL_MINUTES);
    if (typeof source === 'string') {
      await seedReadReply(seed, conversationId, source, sentAt);
    } else {
      const message = await runAsSystemAt(seed, seed.company.id, sentAt, (context) =>
        storeInboundMessage(context, { channel, profile: ORDERING_CUSTOMER, source }, parseMessageContent(source)),
      );
      conversationId = message.conversationId;
    }
  }
  seed.conversationIds.set(ORDERING_CUSTOMER.name, conversationId);
}

export async function seedWhatsapp(seed: Seed): Promise<void> {
  const conversationIds = WHATSAPP_CONTACT_NAMES.flatMap((name) => seed.conversationIds.get(name) ?? []);
  const channel = await runAsSystemAt(seed, seed.company.id, seed.runtime.clock.now(), async (context) => {
    const createdChannel = await createSampleChannel(context);
    await moveConversations(context, createdChannel.id, conversationIds);
    return createdChannel;
  });
  await seedOrderConversation(seed, channel);
}
