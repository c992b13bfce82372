import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createTag, listTags, type Tag, type TagTone } from '@/infrastructure/api/generated';
import { zTag } from '@/infrastructure/api/generated/zod.gen';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';
import { fetchAllItems } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';
import { findQueryController } from '@/infrastructure/cache/query-registry';

/** Every tag of the company, in name order. */
export const tagsQuery: Query<Tag[]> = {
  key: 'tags',
  dependsOn: [{ resource: 'tag' }],
  fetchData: () => fetchAllItems((query) => listTags({ query })),
  persistSchema: z.array(zTag),
};

/** Resolves to the existing tag when the name is taken. */
export async function saveNewTag(name: string, tone: TagTone): Promise<Tag> {
  const request = createTag({ body: { id: randomUUID(), name, tone } });
  const tag = await runMutation({ request, changes: { resource: 'tag' } });
  findQueryController(tagsQuery)?.updateData((tags) => [...tags.filter(({ id }) => id !== tag.id), tag]);
  return tag;
}
