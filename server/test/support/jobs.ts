import { sql } from 'kysely';
import { executeJob, executeJobBatch } from '../../src/infrastructure/jobs/job-execution.ts';
import { moveOutboxJobs } from '../../src/infrastructure/jobs/jobs.repository.ts';
import { clock, server } from './test-server.ts';

function findJobHandler(jobName) {
  return server.jobHandlers.find(({ name }) => name === jobName);
}

async function dequeueDueJob() {
  await moveOutboxJobs(server.runtime, server.jobHandlers);
  const { rows } = await sql`
    with due as (
      select id, task_identifier from graphile_worker.jobs where run_at <= ${clock.now()} order by run_at, id limit 1
    )
    select due.task_identifier as name, job.payload from due, graphile_worker.complete_jobs(array[due.id]) job
  `.execute(server.runtime.database);
  return rows[0];
}

/** Runs every job that is due by the fake clock, and those that they enqueue. A job's error fails the test. */
export async function runDueJobs() {
  for (let job = await dequeueDueJob(); job; job = await dequeueDueJob()) {
    const handler = findJobHandler(job.name);
    if (Array.isArray(job.payload)) await executeJobBatch(server.runtime, handler, job.payload);
    else await executeJob(server.runtime, handler, job.payload);
  }
}

/** Runs the buffered jobs named `jobName` as one batch. The queue would split them at an arbitrary outbox id. */
export async function runBufferedJobsAsBatch(jobName) {
  const { rows } = await sql`
    with deleted as (delete from job_outbox where job_spec ->> 'identifier' = ${jobName} returning id, job_spec)
    select job_spec -> 'payload' as payload from deleted order by id`.execute(server.runtime.database);
  const batch = rows.map(({ payload }) => payload);
  await executeJobBatch(server.runtime, findJobHandler(jobName), batch);
}

/** Also deletes the jobs that a stopped worker left locked, which graphile-worker's `complete_jobs` skips. */
export async function deletePendingJobs() {
  await server.runtime.database.deleteFrom('jobOutbox').execute();
  await sql`delete from graphile_worker._private_jobs`.execute(server.runtime.database);
}
