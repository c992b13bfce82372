import { type RawBuilder, sql } from 'kysely';
import type { UnscopedContext } from '../../infrastructure/context.ts';

export interface RetentionRule {
  tableName: string;
  retentionDays: number;
  /** Deletes at most `limit` rows that expired before `cutoffTime`, in all companies, and returns their count. */
  deleteBatch: (context: UnscopedContext, cutoffTime: Date, limit: number) => Promise<number>;
}

function defineTableRule(
  tableName: string,
  retentionDays: number,
  buildCondition: (cutoff: RawBuilder<unknown>) => RawBuilder<unknown>,
): RetentionRule {
  const table = sql.table(tableName);

  async function deleteBatch({ database }: UnscopedContext, cutoffTime: Date, limit: number): Promise<number> {
    const isExpired = buildCondition(sql`${cutoffTime}::timestamptz`);
    // With "skip locked", instances that run this at the same time take different rows.
    const { rows } = await sql`
      delete from ${table}
      where ctid = any(array(select ctid from ${table} where ${isExpired} limit ${limit} for update skip locked))
      returning 1`.execute(database);
    return rows.length;
  }

  return { tableName, retentionDays, deleteBatch };
}

async function deleteFailedJobs({ database }: UnscopedContext, cutoffTime: Date, limit: number): Promise<number> {
  const { rows } = await sql`
    select id from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and run_at < ${cutoffTime} limit ${limit}
    ))`.execute(database);
  return rows.length;
}

export const RETENTION_RULES: RetentionRule[] = [
  defineTableRule('auth_sessions', 0, (cutoff) => sql`expires_at < ${cutoff}`),
  defineTableRule('email_tokens', 0, (cutoff) => sql`expires_at < ${cutoff}`),
  defineTableRule('online_members', 0, (cutoff) => sql`expires_at < ${cutoff}`),
  defineTableRule('rate_limits', 0, (cutoff) => sql`expire < extract(epoch from ${cutoff}) * 1000`),
  defineTableRule('assistant_usage', 7, (cutoff) => sql`date < ${cutoff}`),
  // A session gets its identity with its first message.
  defineTableRule(
    'webchat_sessions',
    30,
    (cutoff) => sql`created_at < ${cutoff} and not exists (
      select from contact_identities
      where company_id = webchat_sessions.company_id and channel = 'webchat' and external_id = webchat_sessions.id::text
    )`,
  ),
  defineTableRule('invitations', 90, (cutoff) => sql`accepted_at is null and expires_at < ${cutoff}`),
  defineTableRule('notification_keys', 90, (cutoff) => sql`created_at < ${cutoff}`),
  // In the next two rules, listing every parent id lets PostgreSQL use the index on (parent id, time).
  defineTableRule(
    'notifications',
    90,
    (cutoff) => sql`member_id = any(array(select id from members)) and created_at < ${cutoff}`,
  ),
  defineTableRule(
    'automation_runs',
    90,
    (cutoff) => sql`automation_id = any(array(select id from automations)) and ran_at < ${cutoff}`,
  ),
  { tableName: 'graphile_worker.jobs', retentionDays: 90, deleteBatch: deleteFailedJobs },
];
