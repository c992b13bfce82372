import { randomUUID } from 'node:crypto';
import { sub } from 'date-fns';
import { createChatGroup } from '../../src/modules/chat/chat-groups.service.ts';
import { setChatReaction } from '../../src/modules/chat/chat-message-updates.service.ts';
import { postChatMessage } from '../../src/modules/chat/chat-messages.service.ts';
import { markChatThreadRead, openDirectThread } from '../../src/modules/chat/chat-threads.service.ts';
import { uploadSampleFile } from './chat-files.ts';
import { SAMPLE_CHAT_THREADS, type SampleChatMessage, type SampleChatThread } from './chat.data.ts';
import { runAsMemberAt, type Seed } from './seed-context.ts';
import { seedSamples } from './seed-samples.ts';

function startThread(seed: Seed, { name, members, messages }: SampleChatThread): Promise<{ id: string }> {
  const [creatorKey, ...otherKeys] = members;
  const memberIds = otherKeys.map((key) => seed.members[key].id);
  const createdAt = sub(seed.runtime.clock.now(), messages[0].age);
  return runAsMemberAt<{ id: string }>(seed, seed.members[creatorKey], createdAt, (context) =>
    name
      ? createChatGroup(context, { id: randomUUID(), name, memberIds })
      : openDirectThread(context, seed.members[otherKeys[0]].id),
  );
}

/** Returns the message's sequence. */
async function seedMessage(
  seed: Seed,
  threadId: string,
  lastSequence: number,
  sample: SampleChatMessage,
): Promise<number> {
  const { author, age, body = '', file, call, quotesPrevious, reactions = [] } = sample;
  const sentAt = sub(seed.runtime.clock.now(), age);
  const { id: messageId, sequence } = await runAsMemberAt(seed, seed.members[author], sentAt, async (context) =>
    postChatMessage(context, threadId, {
      id: randomUUID(),
      body,
      storageKeys: file && [await uploadSampleFile(context, file)],
      quotedSequence: quotesPrevious ? lastSequence : undefined,
      ...(call && { type: 'call', details: { call } }),
    }),
  );
  for (const [memberKey, emoji] of reactions) {
    await runAsMemberAt(seed, seed.members[memberKey], sentAt, (context) =>
      setChatReaction(context, { threadId, messageId }, emoji),
    );
  }
  return sequence;
}

async function seedThread(seed: Seed, sample: SampleChatThread): Promise<void> {
  const { id: threadId } = await startThread(seed, sample);
  let lastSequence = 0;
  for (const message of sample.messages) lastSequence = await seedMessage(seed, threadId, lastSequence, message);

  for (const memberKey of sample.members) {
    const lastReadSequence = lastSequence - (sample.unreadCounts?.[memberKey] ?? 0);
    await runAsMemberAt(seed, seed.members[memberKey], seed.runtime.clock.now(), (context) =>
      markChatThreadRead(context, threadId, lastReadSequence),
    );
  }
}

export async function seedChat(seed: Seed): Promise<void> {
  await seedSamples(SAMPLE_CHAT_THREADS, (sample) => seedThread(seed, sample));
}
