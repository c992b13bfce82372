import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { createPage, decodeCursor, type Page, sequenceCursorSchema } from '../../infrastructure/http/pagination.ts';
import type { ImportRecord } from './contact-imports.repository.ts';
import type { ImportRow, ImportRowQuery } from './contact-imports.schemas.ts';
import type { TableRow } from './parsing/table.ts';

const INSERT_BATCH_SIZE = 2000;

export type StoredRow = TableRow & Pick<ImportRow, 'outcome'>;
export type RowResult = Omit<ImportRow, 'id'>;

function buildRowQuery(
  context: Context,
  importId: string,
  afterRowNumber: number,
): SelectQueryBuilder<DB, 'contactImportRows', Pick<ImportRow, 'rowNumber' | 'outcome'>> {
  return context.database
    .selectFrom('contactImportRows')
    .select(['rowNumber', 'outcome'])
    .where('companyId', '=', context.companyId)
    .where('importId', '=', importId)
    .where('rowNumber', '>', afterRowNumber)
    .orderBy('rowNumber');
}

/** Selects at most `maxRowCount` of the next rows, and none only after the last row. */
export function selectStoredRows(
  context: Context,
  importId: string,
  afterRowNumber: number,
  maxRowCount: number,
): Promise<StoredRow[]> {
  // A range, because the rows are too new for statistics: with LIMIT, PostgreSQL would sort all that remain.
  const endRowNumber = sql<number>`(
    select min(row_number) + ${maxRowCount} from contact_import_rows
    where import_id = ${importId} and row_number > ${afterRowNumber}
  )`;
  return buildRowQuery(context, importId, afterRowNumber)
    .select('cells')
    .where('rowNumber', '<', endRowNumber)
    .execute();
}

export async function selectRowPage(
  context: Context,
  importId: string,
  { cursor, limit, outcome }: ImportRowQuery,
): Promise<Page<ImportRow>> {
  const [afterRowNumber] = cursor ? decodeCursor(cursor, sequenceCursorSchema) : [0];
  let query = buildRowQuery(context, importId, afterRowNumber)
    .select(['name', 'address', 'contactId'])
    .select([sql<string>`row_number::text`.as('id'), sql<ImportRow['rejection']>`rejection`.as('rejection')]);
  if (outcome) query = query.where('outcome', '=', outcome);
  return createPage(await query.limit(limit + 1).execute(), limit, ({ rowNumber }) => [rowNumber]);
}

export async function insertRows(context: Context, importId: string, rows: TableRow[]): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await sql`
      insert into contact_import_rows (company_id, import_id, row_number, cells)
      select ${context.companyId}, ${importId}, *
      from json_to_recordset(${JSON.stringify(rows.slice(offset, offset + INSERT_BATCH_SIZE))})
        as ("rowNumber" integer, cells text[])
    `.execute(context.database);
  }
}

/** While importing, this also empties the cells of the accepted rows, whose data is now in their contacts. */
export async function updateRowResults(
  context: Context,
  { id, status }: ImportRecord,
  results: RowResult[],
): Promise<void> {
  const resultsByRowNumber = Object.fromEntries(
    results.map(({ rowNumber, outcome, name, address, rejection, contactId }) => [
      rowNumber,
      { outcome, name, address, rejection, contactId },
    ]),
  );
  // A lookup by key, because the rows are too new for the statistics that planning a join needs.
  await sql`
    update contact_import_rows set (outcome, name, address, rejection, contact_id, cells) = (
      select result.*, case when ${status === 'importing'} and result.outcome <> 'rejected' then '{}' else cells end
      from jsonb_to_record(${JSON.stringify(resultsByRowNumber)}::jsonb -> row_number::text)
        as result (outcome contact_import_outcome, name text, address text, rejection jsonb, "contactId" uuid)
    )
    where company_id = ${context.companyId} and import_id = ${id}
      and row_number between ${results[0]?.rowNumber ?? 0} and ${results.at(-1)?.rowNumber ?? 0}
      and row_number = any(${results.map(({ rowNumber }) => rowNumber)})
  `.execute(context.database);
}
