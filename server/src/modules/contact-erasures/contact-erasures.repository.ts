import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';

export async function incrementErasureCount(context: Context): Promise<void> {
  await context.database
    .insertInto('contactErasureCounts')
    .values({ companyId: context.companyId, erasureCount: 1 })
    .onConflict((conflict) =>
      conflict.column('companyId').doUpdateSet({ erasureCount: sql`contact_erasure_counts.erasure_count + 1` }),
    )
    .execute();
}

export async function selectErasureCount(context: Context): Promise<number> {
  const row = await context.database
    .selectFrom('contactErasureCounts')
    .select('erasureCount')
    .where('companyId', '=', context.companyId)
    .executeTakeFirst();
  return row?.erasureCount ?? 0;
}

/** Includes the records of deleted and merged contacts, which can still be restored. */
export async function selectExistingIds(context: Context, ids: string[]): Promise<string[]> {
  const filter = sql`company_id = ${context.companyId} and id = any(${ids})`;
  const { rows } = await sql<{ id: string }>`
    select id from contacts where ${filter}
    union all select id from conversations where ${filter}
    union all select id from notes where ${filter}
    union all select id from tickets where ${filter}
  `.execute(context.database);
  return rows.map(({ id }) => id);
}
