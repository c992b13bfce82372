import { addDays, startOfDay, subDays } from 'date-fns';
import type { Context } from '../../../infrastructure/context.ts';
import { defineJob, enqueueJob } from '../../../infrastructure/jobs/job.ts';
import { deleteRunsBefore } from '../runs.repository.ts';

const RETENTION_DAYS = 90;

export const runRetentionJob = defineJob<Record<string, never>>('automations.run_retention');

/** One job deletes all the runs of a day. */
export function scheduleRunDeletion(context: Context): void {
  const runAt = addDays(startOfDay(context.clock.now()), RETENTION_DAYS + 1);
  enqueueJob(context, runRetentionJob, {}, { runAt, jobKey: `run_retention:${context.companyId}:${runAt.getTime()}` });
}

export function deleteExpiredRuns(context: Context): Promise<void> {
  return deleteRunsBefore(context, subDays(context.clock.now(), RETENTION_DAYS));
}
