import { sql } from 'kysely';
import type { UnscopedContext } from '../context.ts';

export interface JobQueueStats {
  dueCount: number;
  retryingCount: number;
  failedCount: number;
  /** How long the oldest due job has waited. */
  lagSeconds: number;
}

// Only a worker moves jobs from the outbox to the queue, so they accumulate there when no worker runs.
const allJobs = sql`(
  select locked_at, attempts, max_attempts, last_error, run_at, created_at from graphile_worker.jobs
  union all
  select null, 0, 1, null, (job_spec ->> 'run_at')::timestamptz, null from job_outbox
)`;

export function selectJobQueueStats({ database, clock }: UnscopedContext): Promise<JobQueueStats> {
  const now = sql`${clock.now()}::timestamptz`;
  const isDue = sql`locked_at is null and attempts < max_attempts and run_at <= ${now}`;
  // A job that a trigger enqueues has a run_at in 1970.
  const oldestDueTime = sql`min(greatest(run_at, created_at)) filter (where ${isDue})`;

  return database
    .selectFrom(allJobs.as('jobs'))
    .select([
      sql<number>`(count(*) filter (where ${isDue}))::int`.as('dueCount'),
      sql<number>`(count(*) filter (where last_error is not null and attempts < max_attempts))::int`.as(
        'retryingCount',
      ),
      sql<number>`(count(*) filter (where locked_at is null and attempts >= max_attempts))::int`.as('failedCount'),
      sql<number>`greatest(extract(epoch from ${now} - ${oldestDueTime}), 0)::float8`.as('lagSeconds'),
    ])
    .executeTakeFirstOrThrow();
}
