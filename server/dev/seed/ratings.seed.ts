import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { rateConversation } from '../../src/modules/ratings/ratings.service.ts';
import { runAsSystemAt, type Seed } from './seed-context.ts';

const SAMPLE_RATINGS = [
  { score: 5, comment: 'Quick, friendly and clear. Thank you!' },
  { score: 4, comment: '' },
  { score: 5, comment: 'Nice to talk to someone who knows the furniture.' },
  { score: 3, comment: 'Helpful, but I couldn’t find this on the website.' },
  { score: 5, comment: '' },
  { score: 4, comment: 'All sorted.' },
];

export async function seedRatings(seed: Seed): Promise<void> {
  const conversations = await seed.runtime.database
    .selectFrom('conversations')
    .select(['id', 'lastMessageAt'])
    .where('companyId', '=', seed.company.id)
    .where('channel', '=', 'webchat')
    .where('status', '=', 'closed')
    .orderBy('lastMessageAt', 'desc')
    .execute();

  for (const [index, { id, lastMessageAt }] of conversations.entries()) {
    const rating = SAMPLE_RATINGS[index];
    if (!rating) return;
    await runAsSystemAt(seed, seed.company.id, addMinutes(lastMessageAt, 3), (context) =>
      rateConversation(context, id, { ...rating, id: randomUUID() }),
    );
  }
}
