import { sql } from 'kysely';
import type { PendingJob, UnscopedContext } from '../context.ts';

export async function insertJobs(context: UnscopedContext, jobs: PendingJob[]): Promise<void> {
  const jobSpecs = jobs.map((job) => ({
    identifier: job.name,
    payload: job.payload,
    run_at: job.runAt,
    job_key: job.jobKey,
    max_attempts: job.maxAttempts,
  }));
  await sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobSpecs)})
    ))`.execute(context.database);
}

export async function upsertHeartbeat(context: UnscopedContext, workerPoolId: string): Promise<void> {
  await context.database
    .insertInto('workerHeartbeats')
    .values({ workerPoolId, lastSeenAt: sql`now()` })
    .onConflict((conflict) => conflict.column('workerPoolId').doUpdateSet({ lastSeenAt: sql`now()` }))
    .execute();
}

export async function unlockJobsOfExpiredWorkers(context: UnscopedContext, timeoutSeconds: number): Promise<void> {
  await sql`
    with expired as (
      delete from worker_heartbeats
      where last_seen_at < now() - make_interval(secs => ${timeoutSeconds})
      returning worker_pool_id
    )
    select graphile_worker.force_unlock_workers(array[worker_pool_id]) from expired`.execute(context.database);
}
