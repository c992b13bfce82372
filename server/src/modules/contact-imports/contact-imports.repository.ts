import { type Insertable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import type { ContactImports, DB } from '../../infrastructure/database/schema.generated.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import type { ContactImport, ImportColumn, ImportMapping } from './contact-imports.schemas.ts';

export interface ImportRecord extends ContactImport {
  columns: ImportColumn[];
  mapping: ImportMapping;
  lastImportedRowNumber: number;
}

/**
 * Serializes a company's import batches with its erasures, so that no batch writes an erased row, and with its merges,
 * which would deadlock: a batch locks contacts in id order only within each chunk. Take it before row locks.
 */
export function acquireImportLock(context: Context): Promise<void> {
  return acquireAdvisoryLock(context, 'contact_import');
}

function buildImportQuery(context: Context): SelectQueryBuilder<DB, 'contactImports', ContactImport> {
  return context.database
    .selectFrom('contactImports')
    .select(['id', 'fileName', 'status', 'rowCount', 'processedRowCount', 'createdBy', 'createdAt'])
    .select(sql<ContactImport['outcomeCounts']>`outcome_counts`.as('outcomeCounts'))
    .where('companyId', '=', context.companyId);
}

export function findImport(
  context: Context,
  importId: string,
  { isForUpdate = false } = {},
): Promise<ImportRecord | undefined> {
  const query = buildImportQuery(context)
    .select([
      'lastImportedRowNumber',
      sql<ImportColumn[]>`columns`.as('columns'),
      sql<ImportMapping>`mapping`.as('mapping'),
    ])
    .where('id', '=', importId);
  return (isForUpdate ? query.forUpdate() : query).executeTakeFirst();
}

/** Without `createdBy`, returns every member's imports. */
export async function selectImportPage(
  context: Context,
  { cursor, limit }: PageQuery,
  createdBy?: string,
): Promise<Page<ContactImport>> {
  let query = buildImportQuery(context).orderBy('createdAt', 'desc').orderBy('id', 'desc');
  if (createdBy) query = query.where('createdBy', '=', createdBy);
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, timeCursorSchema);
    query = query.where(sql<boolean>`(created_at, id) < (${createdAt}, ${id})`);
  }
  return createPage(await query.limit(limit + 1).execute(), limit, ({ createdAt, id }) => [createdAt, id]);
}

/** Returns false when the id is taken. */
export async function insertImport(
  context: Context,
  values: Omit<Insertable<ContactImports>, 'companyId' | 'createdAt'>,
): Promise<boolean> {
  const insertedRows = await context.database
    .insertInto('contactImports')
    .values({ ...values, companyId: context.companyId, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return insertedRows.length > 0;
}

export async function updateImportRecord(
  context: Context,
  importId: string,
  values: Updateable<ContactImports>,
): Promise<void> {
  await context.database
    .updateTable('contactImports')
    .set(values)
    .where('companyId', '=', context.companyId)
    .where('id', '=', importId)
    .execute();
}

export async function recountImportRows(context: Context, importId: string): Promise<void> {
  await sql`
    update contact_imports set (row_count, outcome_counts) = (
      select count(*), jsonb_build_object(
        'created', count(*) filter (where outcome = 'created'),
        'updated', count(*) filter (where outcome = 'updated'),
        'unchanged', count(*) filter (where outcome = 'unchanged'),
        'rejected', count(*) filter (where outcome = 'rejected')
      )
      from contact_import_rows where import_id = contact_imports.id
    )
    where company_id = ${context.companyId} and id = ${importId}
  `.execute(context.database);
}

export async function deleteImportRecord(context: Context, importId: string): Promise<void> {
  await context.database
    .deleteFrom('contactImports')
    .where('companyId', '=', context.companyId)
    .where('id', '=', importId)
    .execute();
}
