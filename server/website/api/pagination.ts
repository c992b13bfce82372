const MAX_PAGE_SIZE = 100;

type PageFetcher<TItem> = (query: {
  cursor?: string;
  limit: number;
}) => Promise<{ data: { items: TItem[]; nextCursor: string | null } }>;

export async function fetchAllPages<TItem>(fetchPage: PageFetcher<TItem>): Promise<TItem[]> {
  const items: TItem[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
