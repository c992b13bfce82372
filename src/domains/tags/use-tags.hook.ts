import type { Tag } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { tagsQuery } from './tags.service';

/** Resolves a record's `tagIds`, in name order. A deleted tag is left out. */
export function useTags(tagIds: string[]): Tag[] {
  const { data: tags = [] } = useQuery(tagsQuery, { isEnabled: tagIds.length > 0 });
  return tags.filter(({ id }) => tagIds.includes(id));
}
