import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import {
  type MemberQueryContext,
  type Placeholders,
  PreparedQuery,
} from '../../infrastructure/database/prepared-query.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import { buildTextMatch } from '../../infrastructure/search/text-match.repository.ts';
import { getAttachmentKind } from '../files/file-types.ts';
import type { FileRow } from '../files/files.repository.ts';
import { hasRole } from '../members/members.policy.ts';
import { getDocumentFormat } from './document-format.ts';
import { createShareUrl } from './document-link.ts';
import type { Document } from './documents.schemas.ts';

type DocumentRow = Pick<FileRow, 'storageKey' | 'mime' | 'sizeBytes' | 'width' | 'height' | 'durationSec'> &
  Pick<Document, 'id' | 'directoryId' | 'name' | 'folderPath' | 'visibleToTeamIds' | 'updatedAt'>;

const folderPathColumn = sql<string>`'/' || coalesce((
  select array_to_string(path_names, '/') from document_directories where id = documents.directory_id
), '')`.as('folderPath');

/** The access rule, for a query on `documents`. Managers maintain the documents, so they see all of them. */
export function buildVisibilityFilter({ actor, companyId }: MemberQueryContext): RawBuilder<boolean> {
  const companyFilter = sql<boolean>`documents.company_id = ${companyId}`;
  if (hasRole(actor, 'manager')) return companyFilter;
  return sql`${companyFilter} and (
    documents.visible_to_team_ids = '{}'
    or documents.visible_to_team_ids && array(select team_id from team_members where member_id = ${actor.id})
  )`;
}

export function buildDocumentQuery(
  context: MemberQueryContext,
): SelectQueryBuilder<DB, 'documents' | 'files', DocumentRow> {
  return context.database
    .selectFrom('documents')
    .innerJoin('files', 'files.storageKey', 'documents.storageKey')
    .select(['id', 'directoryId', 'documents.name', 'visibleToTeamIds', 'updatedAt', folderPathColumn])
    .select(['files.storageKey', 'mime', 'sizeBytes', 'width', 'height', 'durationSec'])
    .where(buildVisibilityFilter(context));
}

export function convertToDocument<TRow extends DocumentRow>(context: RequestContext, row: TRow): Document & TRow {
  const kind = getAttachmentKind(row);
  const format = getDocumentFormat({ kind, name: row.name });
  return { type: 'document', kind, format, waveform: null, shareUrl: createShareUrl(context, row.id), ...row };
}

const documentQuery = new PreparedQuery((context, { documentId }: Placeholders<{ documentId: string }>) =>
  buildDocumentQuery(context).where('id', '=', documentId),
);

export async function findDocument(context: RequestContext, documentId: string): Promise<Document | undefined> {
  const row = await documentQuery.executeTakeFirst(context, { documentId });
  return row && convertToDocument(context, row);
}

export async function selectDocuments(context: RequestContext, documentIds: string[]): Promise<Document[]> {
  const rows = await buildDocumentQuery(context)
    .where('id', '=', sql<string>`any(${documentIds}::uuid[])`)
    .execute();
  return rows.map((row) => convertToDocument(context, row));
}

/** Returns the documents whose name contains every one of `words`, newest first. */
export async function selectMatchingDocumentPage(
  context: RequestContext,
  words: string[],
  { cursor, limit }: PageQuery,
): Promise<Page<Document>> {
  let query = buildDocumentQuery(context).orderBy('updatedAt', 'desc').orderBy('id', 'desc');
  for (const word of words) query = query.where(buildTextMatch('documents.searchText', word));
  if (cursor) {
    const [updatedAt, id] = decodeCursor(cursor, timeCursorSchema);
    query = query.where(sql<boolean>`(updated_at, id) < (${updatedAt}, ${id})`);
  }
  const documents = (await query.limit(limit + 1).execute()).map((row) => convertToDocument(context, row));
  return createPage(documents, limit, ({ updatedAt, id }) => [updatedAt, id]);
}
