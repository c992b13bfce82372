import { sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import { deleteRowById, updateRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { Document } from './documents.schemas.ts';

export type DocumentValues = Pick<
  Document,
  'id' | 'directoryId' | 'name' | 'storageKey' | 'visibleToTeamIds' | 'updatedAt'
>;

export async function isCreatedByActor(
  context: RequestContext,
  table: 'documents' | 'documentDirectories',
  id: string,
): Promise<boolean> {
  const row = await context.database
    .selectFrom(table)
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('id', '=', id)
    .where('creatorId', '=', context.actor.id)
    .executeTakeFirst();
  return row !== undefined;
}

/** Finds another document of the same directory whose name differs at most in case. */
export function findDocumentWithSameName(
  context: RequestContext,
  { id, directoryId, name }: DocumentValues,
): Promise<{ id: string } | undefined> {
  return context.database
    .selectFrom('documents')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('directoryId', directoryId === null ? 'is' : '=', directoryId)
    .where(sql<boolean>`search_text = normalize_search_text(${name}) and lower(name) = lower(${name})`)
    .where('id', '<>', id)
    .executeTakeFirst();
}

export async function insertDocument(context: RequestContext, values: DocumentValues): Promise<void> {
  await context.database
    .insertInto('documents')
    .values({ ...values, companyId: context.companyId, creatorId: context.actor.id })
    .execute();
}

export async function updateDocumentRow(context: RequestContext, { id, ...values }: DocumentValues): Promise<void> {
  await updateRowById(context, 'documents', id, values);
}

/** A download is saved under the file's name, so it follows the document's. */
export async function updateFileName(context: RequestContext, { storageKey, name }: DocumentValues): Promise<void> {
  await context.database
    .updateTable('files')
    .set({ name })
    .where('companyId', '=', context.companyId)
    .where('storageKey', '=', storageKey)
    .execute();
}

export async function deleteDocumentRow(context: RequestContext, documentId: string): Promise<void> {
  await deleteRowById(context, 'documents', documentId);
}
