import { sql } from 'kysely';
import type { Context } from '../context.ts';

/** Serializes transactions on `key` within a company, for a rule that has no row to lock yet. */
export async function acquireAdvisoryLock(context: Context, key: string): Promise<void> {
  const companyKey = `${context.companyId}:${key}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${companyKey}, 0))`.execute(context.database);
}
