import type { PaginatedQueryResult } from './use-paginated-query.hook';
import type { QueryResult } from './use-query.hook';

/** Adapts an unpaginated `query` for `PaginatedList`, with `items` as its only page. */
export function createSinglePageQuery<TItem>(
  query: QueryResult<unknown>,
  key: string,
  items: TItem[] | undefined,
): PaginatedQueryResult<TItem> {
  return {
    ...query,
    key,
    data: items && { items, nextCursor: null },
    loadNextPage: () => Promise.resolve(),
    resetToFirstPage: () => Promise.resolve(),
  };
}
