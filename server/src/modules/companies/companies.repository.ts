import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import type { Companies } from '../../infrastructure/database/schema.generated.ts';

export type CompanyRow = Selectable<Companies>;

export function insertCompany(
  context: Context,
  values: Omit<Insertable<Companies>, 'id' | 'createdAt'>,
): Promise<CompanyRow> {
  return context.database
    .insertInto('companies')
    .values({ ...values, id: context.companyId, createdAt: context.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

const companyQuery = new PreparedQuery(({ database, companyId }) =>
  database.selectFrom('companies').selectAll().where('id', '=', companyId),
);

export function selectCurrentCompany(context: Context): Promise<CompanyRow> {
  return companyQuery.executeTakeFirstOrThrow(context, {});
}

export function updateCompanyRow(context: Context, values: Updateable<Companies>): Promise<CompanyRow> {
  return context.database
    .updateTable('companies')
    .set(values)
    .where('id', '=', context.companyId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function selectTimeZoneNames(context: Context): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select name from pg_timezone_names`.execute(context.database);
  return rows.map(({ name }) => name);
}
