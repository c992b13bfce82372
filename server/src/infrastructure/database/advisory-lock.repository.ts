import { sql } from 'kysely';
import { type Context, deferQuery } from '../context.ts';
import { type Placeholders, PreparedQuery } from './prepared-query.ts';

const lockQuery = new PreparedQuery(
  ({ companyId }, { key }: Placeholders<{ key: string }>) =>
    sql`select pg_advisory_xact_lock(hashtextextended(${companyId} || ':' || ${key}, 0))`,
);

/** Serializes transactions on `key` within a company, for a rule that has no row to lock yet. */
export async function acquireAdvisoryLock(context: Context, key: string): Promise<void> {
  await lockQuery.execute(context, { key });
}

/** Takes the same lock without a round trip of its own: the transaction's next query waits for it. */
export function deferAdvisoryLock(context: Context, key: string): void {
  lockQuery.executeDeferred(context, { key });
}

/** Makes the transaction's later statements fail when they wait longer than `timeoutMs` for any lock. */
export function deferLockTimeout(context: Context, timeoutMs: number): void {
  deferQuery(context, sql`set local lock_timeout = ${sql.lit(timeoutMs)}`.compile(context.database));
}
