import { addDays, subDays } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { defineJob, enqueueJob, handleJob } from '../../infrastructure/jobs/job.ts';
import { deleteNotificationsBefore } from './notifications.repository.ts';

const RETENTION_DAYS = 90;

const retentionJob = defineJob<Record<string, never>>('notifications.delete_expired');

function scheduleRetentionJob(context: Context): void {
  const jobKey = `${retentionJob.name}:${context.companyId}`;
  enqueueJob(context, retentionJob, {}, { jobKey, runAt: addDays(context.clock.now(), 1) });
}

export const retentionSubscriber = defineSubscriber({
  name: 'notifications.start_retention',
  eventTypes: ['company.created'],
  handler: (context) => {
    scheduleRetentionJob(context);
    return Promise.resolve();
  },
});

export const retentionJobHandler = handleJob(retentionJob, async (context) => {
  await deleteNotificationsBefore(context, subDays(context.clock.now(), RETENTION_DAYS));
  scheduleRetentionJob(context);
});
