import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { RequestContext } from '../../infrastructure/context.ts';
import { buildOpaqueParameter } from '../../infrastructure/database/opaque-parameter.repository.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import { createPage, decodeCursor, type KeysetCursor, type Page } from '../../infrastructure/http/pagination.ts';
import { buildDirectoryQuery } from './directories.repository.ts';
import type { DirectoryEntry, DirectoryEntryQuery } from './directories.schemas.ts';
import { buildDocumentQuery, convertToDocument } from './documents.repository.ts';

const sortKeySchema = z.tuple([z.enum(['directory', 'document']), z.string(), z.uuid()]);

type SortKey = z.infer<typeof sortKeySchema>;

/** `directoryId` is absent for the root. */
type EntryInput = KeysetCursor<string> & { directoryId?: string };

function buildEntryFilter(parentColumn: string, input: Placeholders<EntryInput>): RawBuilder<boolean> {
  const { directoryId, cursorValue, cursorId } = input;
  const parent = sql.ref(parentColumn);
  const isChild = directoryId
    ? sql<boolean>`${parent} = ${buildOpaqueParameter(directoryId, 'uuid')}`
    : sql<boolean>`${parent} is null`;
  return cursorId ? sql`${isChild} and (search_text, id) > (${cursorValue}, ${cursorId})` : isChild;
}

// In both queries, sorting by the parent column lets the index give the order for IS NULL too.
const childDirectoriesQuery = new PreparedQuery((context, input: Placeholders<EntryInput>, limit: number) =>
  buildDirectoryQuery(context)
    .select('searchText')
    .where(buildEntryFilter('parentId', input))
    .orderBy(sql`parent_id, search_text, id`)
    .limit(sql.lit(limit + 1)),
);

const childDocumentsQuery = new PreparedQuery((context, input: Placeholders<EntryInput>, limit: number) =>
  buildDocumentQuery(context)
    .select('searchText')
    .where(buildEntryFilter('directoryId', input))
    .orderBy(sql`directory_id, search_text, id`)
    .limit(sql.lit(limit + 1)),
);

function getEntryInput(type: DirectoryEntry['type'], directoryId?: string, startKey?: SortKey): EntryInput {
  if (startKey?.[0] !== type) return { directoryId };
  const [, cursorValue, cursorId] = startKey;
  return { directoryId, cursorValue, cursorId };
}

/** Returns the subdirectories and then the documents, each in name order. */
export async function selectDirectoryEntryPage(
  context: RequestContext,
  { directoryId, cursor, limit }: DirectoryEntryQuery,
): Promise<Page<DirectoryEntry>> {
  const startKey = cursor ? decodeCursor(cursor, sortKeySchema) : undefined;
  const isPastDirectories = startKey?.[0] === 'document';
  const [directories, documentRows] = await Promise.all([
    isPastDirectories
      ? []
      : childDirectoriesQuery.execute(context, getEntryInput('directory', directoryId, startKey), limit),
    childDocumentsQuery.execute(context, getEntryInput('document', directoryId, startKey), limit),
  ]);
  const documents = documentRows.map((row) => convertToDocument(context, row));
  return createPage([...directories, ...documents], limit, ({ type, searchText, id }) => [type, searchText, id]);
}
