import isDeepEqual from 'fast-deep-equal';
import { z } from 'zod';
import type { Query } from './query';

const PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
// What two requests reload.
const MAX_SHORT_LIST_LENGTH = PAGE_SIZE + MAX_PAGE_SIZE;

export interface Page<TItem> {
  items: TItem[];
  nextCursor: string | null;
}

type PageFetcher<TItem> = (pageQuery: { cursor?: string; limit?: number }) => Promise<{ data: Page<TItem> }>;

export interface PaginatedQueryOptions<TItem> extends Pick<Query<unknown>, 'key' | 'dependsOn'> {
  fetchPage: PageFetcher<TItem>;
  /** With a schema, the first page is kept across restarts. */
  persistItemSchema?: z.ZodType<TItem>;
}

/** Its data is every loaded page, joined into one. */
export interface PaginatedQuery<TItem> extends Query<Page<TItem>> {
  fetchPage: PageFetcher<TItem>;
}

/** Drops an item that moved from one page to the next between the two requests. */
export function joinPages<TItem extends { id: string }>(page: Page<TItem>, nextPage: Page<TItem>): Page<TItem> {
  const loadedIds = new Set(page.items.map(({ id }) => id));
  const newItems = nextPage.items.filter(({ id }) => !loadedIds.has(id));
  return { items: [...page.items, ...newItems], nextCursor: nextPage.nextCursor };
}

/** Fetches from the start of the list until `isComplete` holds or the list ends. */
export async function fetchPagesUntil<TItem extends { id: string }>(
  fetchPage: PageFetcher<TItem>,
  isComplete: (items: TItem[]) => boolean,
): Promise<Page<TItem>> {
  let { data: page } = await fetchPage({ limit: PAGE_SIZE });
  while (page.nextCursor && !isComplete(page.items)) {
    page = joinPages(page, (await fetchPage({ cursor: page.nextCursor, limit: MAX_PAGE_SIZE })).data);
  }
  return page;
}

/** For the short lists that pickers need whole, such as members and tags. */
export async function fetchAllItems<TItem extends { id: string }>(
  fetchPage: PageFetcher<TItem>,
): Promise<{ data: TItem[] }> {
  return { data: (await fetchPagesUntil(fetchPage, () => false)).items };
}

export function isLongList({ items }: Page<unknown>): boolean {
  return items.length > MAX_SHORT_LIST_LENGTH;
}

/** An unchanged item keeps its object identity, so that its memoized row does not render again. */
export function reuseUnchangedItems<TItem extends { id: string }>(
  cachedPage: Page<TItem>,
  page: Page<TItem>,
): Page<TItem> {
  const cachedItemsById = new Map(cachedPage.items.map((item) => [item.id, item]));
  const items = page.items.map((item) => {
    const cachedItem = cachedItemsById.get(item.id);
    return cachedItem && isDeepEqual(cachedItem, item) ? cachedItem : item;
  });
  return { ...page, items };
}

// The first page's cursor is no longer known; the refetch that precedes any further page restores it.
function trimToFirstPage<TItem>(page: Page<TItem>): Page<TItem> {
  return page.items.length > PAGE_SIZE ? { items: page.items.slice(0, PAGE_SIZE), nextCursor: null } : page;
}

export function definePaginatedQuery<TItem extends { id: string }>({
  persistItemSchema,
  ...options
}: PaginatedQueryOptions<TItem>): PaginatedQuery<TItem> {
  return {
    ...options,
    // A refresh reloads as many items as are loaded, so that the scroll position survives.
    fetchData: async (cachedPage) => ({
      data: await fetchPagesUntil(options.fetchPage, (items) => items.length >= (cachedPage?.items.length ?? 0)),
    }),
    mergeData: reuseUnchangedItems,
    trimData: trimToFirstPage,
    isCostlyToRefetch: isLongList,
    persistSchema:
      persistItemSchema && z.object({ items: z.array(persistItemSchema), nextCursor: z.string().nullable() }),
  };
}
