import { add, addMinutes, type Duration, startOfHour } from 'date-fns';
import { updateConversation } from '../../src/modules/conversations/conversation-update.service.ts';
import { getConversationRow } from '../../src/modules/conversations/conversations.service.ts';
import { runFollowUpTimer } from '../../src/modules/conversations/follow-up-timer.service.ts';
import type { MemberKey } from './members.data.ts';
import { runAsMemberAt, runAsSystemAt, type Seed } from './seed-context.ts';
import { seedSamples } from './seed-samples.ts';
import { seedTag } from './tags.seed.ts';

interface SampleTriage {
  contactName: string;
  member: MemberKey;
  tagNames?: string[];
  /** From now; negative for a follow-up that is already due. */
  followUpOffset?: Duration;
  isSnoozed?: boolean;
}

const SAMPLES: SampleTriage[] = [
  { contactName: 'Lucía Fernández', member: 'maya', tagNames: ['VIP'] },
  { contactName: 'Amara Okafor', member: 'maya', tagNames: ['Quote', 'Wholesale'] },
  { contactName: 'Hiro Sato', member: 'maya', followUpOffset: { hours: -1 } },
  { contactName: 'Nadia Haddad', member: 'maya', tagNames: ['Repair'] },
  { contactName: 'Eva Walner', member: 'priya', tagNames: ['Quote'], followUpOffset: { days: 3 } },
  { contactName: 'Ravi Menon', member: 'maya', tagNames: ['Delivery'], followUpOffset: { hours: -3 } },
  { contactName: 'Charlotte Dubois', member: 'maya', followUpOffset: { days: 5 }, isSnoozed: true },
];

async function seedSample(seed: Seed, sample: SampleTriage): Promise<void> {
  const { contactName, member, tagNames = [], followUpOffset, isSnoozed } = sample;
  const id = seed.conversationIds.get(contactName);
  if (!id) throw new Error(`No seeded conversation has the contactName "${contactName}".`);

  const now = seed.runtime.clock.now();
  const dueAt = followUpOffset && startOfHour(add(now, followUpOffset));
  const tags = await Promise.all(tagNames.map((name) => seedTag(seed, name)));
  const conversation = await runAsSystemAt(seed, seed.company.id, now, (context) => getConversationRow(context, id));
  await runAsMemberAt(seed, seed.members[member], addMinutes(conversation.lastMessageAt, 2), (context) =>
    updateConversation(context, id, {
      addTagIds: tags.map((tag) => tag.id),
      followUp: dueAt && { dueAt, isConditional: false },
      status: isSnoozed ? 'snoozed' : 'open',
    }),
  );
  if (dueAt && dueAt < now) {
    await runAsSystemAt(seed, seed.company.id, dueAt, (context) => runFollowUpTimer(context, id));
  }
}

export async function seedInboxTriage(seed: Seed): Promise<void> {
  await seedSamples(SAMPLES, (sample) => seedSample(seed, sample));
}
