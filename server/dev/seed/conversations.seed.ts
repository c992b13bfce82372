import { randomUUID } from 'node:crypto';
import { addMinutes, addSeconds, sub, subMinutes } from 'date-fns';
import type { ChannelRow } from '../../src/modules/channels/channels.repository.ts';
import { updateContact } from '../../src/modules/contacts/contacts.service.ts';
import { updateConversation } from '../../src/modules/conversations/conversation-update.service.ts';
import type { ConversationRow } from '../../src/modules/conversations/conversations.repository.ts';
import { getConversationRow, markConversationRead } from '../../src/modules/conversations/conversations.service.ts';
import { hasInboxAccess } from '../../src/modules/members/members.policy.ts';
import { receiveCustomerMessage } from '../../src/modules/messages/inbound-messages.service.ts';
import { updateRepliesAsRead } from '../../src/modules/messages/messages.repository.ts';
import { sendReply } from '../../src/modules/messages/replies.service.ts';
import { CLOSED_CONVERSATIONS } from './closed-conversations.data.ts';
import { FEATURED_CONVERSATIONS } from './featured-conversations.data.ts';
import { LONG_CONVERSATION } from './long-conversation.data.ts';
import { OPEN_CONVERSATIONS } from './open-conversations.data.ts';
import type { SampleAuthor, SampleConversation } from './sample-conversation.ts';
import { SECOND_COMPANY_CONVERSATIONS } from './second-company-conversations.data.ts';
import { runAsMemberAt, runAsSystemAt, type Seed } from './seed-context.ts';
import { seedSamples } from './seed-samples.ts';

const MESSAGE_INTERVAL_MINUTES = 4;

interface TimedMessage {
  author: SampleAuthor;
  body: string;
  sentAt: Date;
}

function listTimedMessages({ exchanges }: SampleConversation, now: Date): TimedMessage[] {
  return exchanges.flatMap(({ age, messages }) =>
    messages.map(([author, body], index) => ({
      author,
      body,
      sentAt: subMinutes(sub(now, age), (messages.length - 1 - index) * MESSAGE_INTERVAL_MINUTES),
    })),
  );
}

async function seedMessages(seed: Seed, channel: ChannelRow, sample: SampleConversation): Promise<ConversationRow> {
  const now = seed.runtime.clock.now();
  const sender = { externalId: randomUUID(), name: sample.contact.name };
  let conversationId = '';

  for (const { author, body, sentAt } of listTimedMessages(sample, now)) {
    const id = randomUUID();
    if (author === 'customer') {
      conversationId = await runAsSystemAt(seed, channel.companyId, sentAt, async (context) => {
        const message = await receiveCustomerMessage(context, { id, externalId: id, channel, sender, body, sentAt });
        await updateRepliesAsRead(context, message.conversationId, message.sequence);
        return message.conversationId;
      });
    } else {
      await runAsMemberAt(seed, seed.members[author], sentAt, (context) =>
        sendReply(context, conversationId, { id, body }),
      );
    }
  }
  return runAsSystemAt(seed, channel.companyId, now, (context) => getConversationRow(context, conversationId));
}

async function seedContactDetails(
  seed: Seed,
  conversation: ConversationRow,
  sample: SampleConversation,
): Promise<void> {
  const { org, phone, email } = sample.contact;
  await runAsSystemAt(seed, conversation.companyId, addSeconds(conversation.createdAt, 1), (context) =>
    updateContact(context, conversation.contactId, {
      org,
      phones: phone ? [{ value: phone, label: 'mobile' }] : undefined,
      emails: email ? [{ value: email, label: org ? 'work' : 'home' }] : undefined,
    }),
  );
}

async function seedReadState(seed: Seed, conversation: ConversationRow, sample: SampleConversation): Promise<void> {
  const unreadCount = sample.isUnread ? (sample.exchanges.at(-1)?.messages.length ?? 0) : 0;
  const agents = Object.values(seed.members).filter(
    (member) => member.companyId === conversation.companyId && hasInboxAccess(member),
  );
  for (const agent of agents) {
    await runAsMemberAt(seed, agent, conversation.lastMessageAt, (context) =>
      markConversationRead(context, conversation.id, conversation.lastSequence - unreadCount),
    );
  }
}

async function seedAssigneeAndStatus(
  seed: Seed,
  conversation: ConversationRow,
  { assignee, isClosed }: SampleConversation,
): Promise<void> {
  if (!assignee && !isClosed) return;
  const actor = Object.values(seed.members).find(({ id }) => id === conversation.assigneeId) ?? seed.members.maya;
  await runAsMemberAt(seed, actor, addMinutes(conversation.lastMessageAt, 1), (context) =>
    updateConversation(context, conversation.id, {
      assigneeId: assignee && seed.members[assignee].id,
      status: isClosed ? 'closed' : 'open',
    }),
  );
}

async function seedConversation(seed: Seed, channel: ChannelRow, sample: SampleConversation): Promise<void> {
  const conversation = await seedMessages(seed, channel, sample);
  await seedContactDetails(seed, conversation, sample);
  await seedReadState(seed, conversation, sample);
  await seedAssigneeAndStatus(seed, conversation, sample);
  seed.conversationIds.set(sample.contact.name, conversation.id);
}

export async function seedConversations(seed: Seed): Promise<void> {
  const samples = [LONG_CONVERSATION, ...FEATURED_CONVERSATIONS, ...OPEN_CONVERSATIONS, ...CLOSED_CONVERSATIONS];
  // Priya has a separate member record in the second company.
  const secondCompanySeed = { ...seed, members: { ...seed.members, priya: seed.secondCompany.admin } };
  await seedSamples(samples, (sample) => seedConversation(seed, seed.webchatChannel, sample));
  await seedSamples(SECOND_COMPANY_CONVERSATIONS, (sample) =>
    seedConversation(secondCompanySeed, seed.secondCompany.webchatChannel, sample),
  );
}
