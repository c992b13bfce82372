import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { RequestContext } from '../../infrastructure/context.ts';
import { createPage, decodeCursor, type Page } from '../../infrastructure/http/pagination.ts';
import { buildDirectoryQuery } from './directories.repository.ts';
import type { DirectoryEntry, DirectoryEntryQuery } from './directories.schemas.ts';
import { buildDocumentQuery, convertToDocument } from './documents.repository.ts';

const sortKeySchema = z.tuple([z.enum(['directory', 'document']), z.string(), z.uuid()]);

type SortKey = z.infer<typeof sortKeySchema>;
type SortedEntry = DirectoryEntry & { searchText: string };

interface EntryRange {
  directoryId: string | null;
  /** Exclusive. */
  startKey: SortKey | undefined;
  rowCount: number;
}

function buildStartFilter(type: DirectoryEntry['type'], startKey: SortKey | undefined): RawBuilder<boolean> {
  if (startKey?.[0] !== type) return sql`true`;
  const [, searchText, id] = startKey;
  return sql`(search_text, id) > (${searchText}, ${id})`;
}

// In both queries, sorting by the parent column lets the index give the order for IS NULL too.
function selectChildDirectories(context: RequestContext, range: EntryRange): Promise<SortedEntry[]> {
  return buildDirectoryQuery(context)
    .select('searchText')
    .where('parentId', range.directoryId === null ? 'is' : '=', range.directoryId)
    .where(buildStartFilter('directory', range.startKey))
    .orderBy(sql`parent_id, search_text, id`)
    .limit(range.rowCount)
    .execute();
}

async function selectChildDocuments(context: RequestContext, range: EntryRange): Promise<SortedEntry[]> {
  const rows = await buildDocumentQuery(context)
    .select('searchText')
    .where('directoryId', range.directoryId === null ? 'is' : '=', range.directoryId)
    .where(buildStartFilter('document', range.startKey))
    .orderBy(sql`directory_id, search_text, id`)
    .limit(range.rowCount)
    .execute();
  return rows.map((row) => ({ ...convertToDocument(context, row), searchText: row.searchText }));
}

/** Returns the subdirectories and then the documents, each in name order. */
export async function selectDirectoryEntryPage(
  context: RequestContext,
  { directoryId, cursor, limit }: DirectoryEntryQuery,
): Promise<Page<DirectoryEntry>> {
  const startKey = cursor ? decodeCursor(cursor, sortKeySchema) : undefined;
  const range = { directoryId: directoryId ?? null, startKey, rowCount: limit + 1 };

  const directories = startKey?.[0] === 'document' ? [] : await selectChildDirectories(context, range);
  const documents = await selectChildDocuments(context, { ...range, rowCount: range.rowCount - directories.length });
  return createPage([...directories, ...documents], limit, ({ type, searchText, id }) => [type, searchText, id]);
}
