import type { Insertable, Selectable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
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

export function selectCurrentCompany(context: Context): Promise<CompanyRow> {
  return context.database
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', context.companyId)
    .executeTakeFirstOrThrow();
}
