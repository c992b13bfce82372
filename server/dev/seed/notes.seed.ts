import { randomUUID } from 'node:crypto';
import { type Duration, sub } from 'date-fns';
import { getConversationRow } from '../../src/modules/conversations/conversations.service.ts';
import { createNote, updateNote } from '../../src/modules/notes/notes.service.ts';
import type { MemberKey } from './members.data.ts';
import { runAsMemberAt, type Seed } from './seed-context.ts';
import { seedSamples } from './seed-samples.ts';

interface SampleNote {
  contactName: string;
  author: MemberKey;
  age: Duration;
  body: string;
  /** A pinned sample is written on the contact; the others on the contact's latest conversation. */
  isPinned?: boolean;
}

const SAMPLE_NOTES: SampleNote[] = [
  {
    contactName: 'Lucía Fernández',
    author: 'priya',
    age: { days: 11 },
    body: 'Deliveries only before 11:00, at the rear door.',
    isPinned: true,
  },
  {
    contactName: 'Lucía Fernández',
    author: 'maya',
    age: { hours: 23 },
    body: '@Daniel Kim can the workshop still make Friday with the change to walnut?',
  },
  {
    contactName: 'Lucía Fernández',
    author: 'daniel',
    age: { hours: 1, minutes: 20 },
    body: 'Yes. Four are finished and the last two are being oiled today.',
  },
  {
    contactName: 'Amara Okafor',
    author: 'maya',
    age: { days: 8 },
    body: 'Trade customer: 15% off from ten pieces, invoiced at 30 days.',
    isPinned: true,
  },
  {
    contactName: 'Amara Okafor',
    author: 'daniel',
    age: { hours: 1 },
    body: '@Maya Ortiz 48 chairs will take nine weeks, not six. Could you tell her before she signs?',
  },
  {
    contactName: 'Nadia Haddad',
    author: 'owen',
    age: { hours: 22 },
    body: 'That batch of hinges had short screws. The guarantee covers it, and Marek can fit new ones on his round.',
  },
];

async function seedNote(seed: Seed, { contactName, author, age, body, isPinned }: SampleNote): Promise<void> {
  const conversationId = seed.conversationIds.get(contactName);
  if (!conversationId) throw new Error(`No seeded conversation has the contactName "${contactName}".`);

  await runAsMemberAt(seed, seed.members[author], sub(seed.runtime.clock.now(), age), async (context) => {
    const { contactId } = await getConversationRow(context, conversationId);
    const note = await createNote(context, {
      id: randomUUID(),
      body,
      ...(isPinned ? { contactId } : { conversationId }),
    });
    if (isPinned) await updateNote(context, note.id, { isPinned });
  });
}

export async function seedNotes(seed: Seed): Promise<void> {
  await seedSamples(SAMPLE_NOTES, (sample) => seedNote(seed, sample));
}
