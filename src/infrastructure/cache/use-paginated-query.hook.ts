import { isLongList, joinPages, type Page, type PaginatedQuery } from './paginated-query';
import { getQueryController } from './query-registry';
import { type QueryResult, useQuery } from './use-query.hook';

export interface PaginatedQueryResult<TItem> extends QueryResult<Page<TItem>> {
  /** Changes when the list does, for example with its filter. */
  key: string;
  loadNextPage: () => Promise<void>;
  /** Replaces a long list with its first page, since every refetch reloads all the loaded pages. */
  resetToFirstPage: () => Promise<void>;
}

export function usePaginatedQuery<TItem extends { id: string }>(
  query: PaginatedQuery<TItem>,
  options?: { isEnabled?: boolean },
): PaginatedQueryResult<TItem> {
  const result = useQuery(query, options);
  const visibleItemCount = result.data?.items.length ?? 0;

  async function loadNextPage(): Promise<void> {
    if (!result.data) return;
    await getQueryController(query).enqueueRequest(async (page) => {
      // A request that was ahead in the queue may have loaded this page already.
      if (!page?.nextCursor || page.items.length > visibleItemCount) return null;
      return { data: joinPages(page, (await query.fetchPage({ cursor: page.nextCursor })).data) };
    });
  }

  async function resetToFirstPage(): Promise<void> {
    if (!result.data || !isLongList(result.data)) return;
    const controller = getQueryController(query);
    // Another observer may be scrolled to a later page.
    if (controller.observerCount === 1) await controller.enqueueRequest(() => query.fetchData(undefined));
  }

  return { ...result, key: query.key, loadNextPage, resetToFirstPage };
}
