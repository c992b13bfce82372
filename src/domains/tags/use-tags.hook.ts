import type { Tag } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { tagsQuery } from './tags.service';

/** For a list whose rows call `useTags`. Without it, each tagged row that scrolls into view may refetch the tags. */
export function useTagsObserver(): void {
  useQuery(tagsQuery);
}

/** Resolves a record's `tagIds`, in name order. A deleted tag is left out. */
export function useTags(tagIds: string[]): Tag[] {
  const { data: tags = [] } = useQuery(tagsQuery, { isEnabled: tagIds.length > 0 });
  return tags.filter(({ id }) => tagIds.includes(id));
}
