import { CompiledQuery, sql } from 'kysely';
import type { PendingJob, UnscopedContext } from '../context.ts';
import type { Statement } from '../database/database.ts';
import type { JobHandler } from './job.ts';

const MAX_MOVED_JOB_COUNT = 1000;
const MAX_BATCH_SIZE = 50;

const JOBS_INSERT = 'select enqueue_jobs($1)';
const OUTBOX_INSERT = 'insert into job_outbox (job_spec) select json_array_elements($1)';

function serializeJobSpecs(jobs: PendingJob[]): string {
  const jobSpecs = jobs.map((job) => ({
    identifier: job.name,
    payload: job.payload,
    run_at: job.runAt,
    job_key: job.jobKey,
    max_attempts: job.maxAttempts,
  }));
  return JSON.stringify(jobSpecs);
}

export function buildJobsInsert(jobs: PendingJob[]): Statement {
  return { sql: JOBS_INSERT, parameters: [serializeJobSpecs(jobs)] };
}

/** Adding a job to the queue sends NOTIFY, and PostgreSQL commits such transactions one at a time. The outbox does not. */
export function buildOutboxInsert(jobs: PendingJob[]): Statement {
  return { sql: OUTBOX_INSERT, parameters: [serializeJobSpecs(jobs)] };
}

/** For a caller without a transaction. The others use `enqueueJob`. */
export async function insertJobs(context: UnscopedContext, jobs: PendingJob[]): Promise<void> {
  await context.database.executeQuery(CompiledQuery.raw(JOBS_INSERT, [serializeJobSpecs(jobs)]));
}

/** Like `insertJobs`, through the outbox. */
export async function insertBufferedJobs(context: UnscopedContext, jobs: PendingJob[]): Promise<void> {
  await context.database.executeQuery(CompiledQuery.raw(OUTBOX_INSERT, [serializeJobSpecs(jobs)]));
}

/**
 * Moves buffered jobs to the queue. Those of a batchable handler become one job with a `JobBatch` payload for each
 * company and each range of `MAX_BATCH_SIZE` outbox ids.
 */
export async function moveOutboxJobs(context: UnscopedContext, handlers: JobHandler[]): Promise<void> {
  const batchableNames = handlers.filter(({ isBatchable }) => isBatchable).map(({ name }) => name);
  await sql`
    with moved as (
      delete from job_outbox
      where id = any(array(select id from job_outbox order by id limit ${MAX_MOVED_JOB_COUNT} for update skip locked))
      returning id, job_spec, job_spec ->> 'identifier' as name, job_spec -> 'payload' as payload
    ), jobs as (
      select id, job_spec from moved where name <> all(${batchableNames})
      union all
      select min(id), json_build_object(
        'identifier', name, 'payload', json_agg(payload order by id), 'run_at', min(job_spec ->> 'run_at')
      )
      from moved where name = any(${batchableNames})
      group by name, payload ->> 'companyId', id / ${MAX_BATCH_SIZE}
    )
    select (graphile_worker.add_jobs(
      array_agg(json_populate_record(null::graphile_worker.job_spec, job_spec) order by id)
    )).id
    from jobs having count(*) > 0
  `.execute(context.database);
}

export async function upsertHeartbeat(context: UnscopedContext, workerPoolId: string): Promise<void> {
  await context.database
    .insertInto('workerHeartbeats')
    .values({ workerPoolId, lastSeenAt: sql`now()` })
    .onConflict((conflict) => conflict.column('workerPoolId').doUpdateSet({ lastSeenAt: sql`now()` }))
    .execute();
}

/** Also covers a worker that stopped before its first heartbeat was stored. */
export async function unlockJobsOfExpiredWorkers(context: UnscopedContext, timeoutSeconds: number): Promise<void> {
  const cutoffTime = sql`now() - make_interval(secs => ${timeoutSeconds})`;
  await sql`
    with expired as (delete from worker_heartbeats where last_seen_at < ${cutoffTime})
    select graphile_worker.force_unlock_workers(array[locked_by]) from graphile_worker.jobs
    left join worker_heartbeats on worker_pool_id = locked_by
    where locked_by is not null and coalesce(last_seen_at, locked_at) < ${cutoffTime}
    group by locked_by`.execute(context.database);
}
