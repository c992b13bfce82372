import type { Kysely, Updateable } from 'kysely';
import type { Context } from '../context.ts';
import type { DB } from './schema.generated.ts';

type TenantTable = { [Table in keyof DB]: 'id' | 'companyId' extends keyof DB[Table] ? Table : never }[keyof DB];

// Kysely cannot resolve the columns of a table that is a type parameter. The signatures below check them instead.
function getUntypedDatabase({ database }: Context): Kysely<Record<string, Record<string, unknown>>> {
  return database as unknown as Kysely<Record<string, Record<string, unknown>>>;
}

/** Does nothing unless the row belongs to the context's company. */
export async function updateRowById<TTable extends TenantTable>(
  context: Context,
  table: TTable,
  id: string,
  values: Updateable<DB[TTable]>,
): Promise<void> {
  await getUntypedDatabase(context)
    .updateTable<string>(table)
    .set(values)
    .where('companyId', '=', context.companyId)
    .where('id', '=', id)
    .execute();
}

/** Does nothing unless the row belongs to the context's company. */
export async function deleteRowById(context: Context, table: TenantTable, id: string): Promise<void> {
  await getUntypedDatabase(context)
    .deleteFrom<string>(table)
    .where('companyId', '=', context.companyId)
    .where('id', '=', id)
    .execute();
}
