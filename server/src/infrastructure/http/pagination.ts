import { z } from 'zod';
import { ApiError } from './api-error.ts';

const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 30;

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<TItem> {
  items: TItem[];
  nextCursor: string | null;
}

/** The sort keys of the usual orders: by time, by text, and by sequence within a thread. */
export const timeCursorSchema = z.tuple([z.iso.datetime().transform((time) => new Date(time)), z.uuid()]);
export const textCursorSchema = z.tuple([z.string(), z.uuid()]);
export const sequenceCursorSchema = z.tuple([z.int32()]);

export function createPageSchema<TItem>(itemSchema: z.ZodType<TItem>): z.ZodType<Page<TItem>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function decodeCursor<TSortKey>(cursor: string, sortKeySchema: z.ZodType<TSortKey>): TSortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', 'cursor: expected the nextCursor of an earlier page of this list.');
  }
}

/** The position after which a page starts. Both values are absent for the first page. */
export interface KeysetCursor<TValue> {
  cursorValue?: TValue;
  cursorId?: string;
}

export function decodeKeysetCursor<TValue>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<[TValue, string]>,
): KeysetCursor<TValue> {
  const [cursorValue, cursorId] = cursor ? decodeCursor(cursor, sortKeySchema) : [];
  return { cursorValue, cursorId };
}

export function decodeSequenceCursor(cursor: string | undefined): number | undefined {
  return cursor ? decodeCursor(cursor, sequenceCursorSchema)[0] : undefined;
}

export function encodeCursor(sortKey: unknown[]): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** `rows` comes from a query with `limit + 1`; the extra row shows that another page exists. */
export function createPage<TItem>(rows: TItem[], limit: number, getSortKey: (item: TItem) => unknown[]): Page<TItem> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: encodeCursor(getSortKey(lastItem)) };
}
