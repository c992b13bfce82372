import { addHours } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import type { JobDefinition } from '../../infrastructure/jobs/job.ts';
import { insertBufferedJobs } from '../../infrastructure/jobs/jobs.repository.ts';

const CLEANUP_DELAY_HOURS = 24;

/** Unlike `enqueueJob`, this needs no transaction: files are stored outside one. */
export function scheduleFileCleanup<TData extends object>(
  context: Context,
  job: JobDefinition<TData>,
  data: NoInfer<TData>,
): Promise<void> {
  const runAt = addHours(context.clock.now(), CLEANUP_DELAY_HOURS);
  return insertBufferedJobs(context, [{ name: job.name, payload: { companyId: context.companyId, data }, runAt }]);
}
