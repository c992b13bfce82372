import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';

/** Moves the company's pending jobs whose key is `keyPrefix` and a subject's id to `minutes` earlier. */
export async function advanceTimerJobs(context: Context, keyPrefix: string, minutes: number): Promise<void> {
  // The queue's view has no payload, so the subject's events identify the company.
  await sql`
    with timers as materialized (
      select id, run_at, replace(key, ${keyPrefix}, '')::uuid as subject_id
      from graphile_worker.jobs where starts_with(key, ${keyPrefix})
    )
    select (graphile_worker.reschedule_jobs(array[id], run_at - make_interval(mins => ${minutes}))).id from timers
    where exists (select from domain_events where company_id = ${context.companyId} and entity_id = subject_id)
  `.execute(context.database);
}
