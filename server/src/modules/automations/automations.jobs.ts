import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { handleJob } from '../../infrastructure/jobs/job.ts';
import { installDefaultAutomations } from './automations.service.ts';
import { dispatchEvents, dispatchJob } from './engine/dispatch.service.ts';
import { performExternalCall } from './engine/external-call.service.ts';
import { externalCallJob } from './engine/run-outcome.service.ts';
import { rescheduleAutomations, runSchedule, scheduleJob } from './engine/schedule.service.ts';
import { runTimer, timerJob } from './engine/timer.service.ts';

export const automationJobHandlers = [
  handleJob(dispatchJob, (context, { eventIds }) => dispatchEvents(context, eventIds)),
  handleJob(timerJob, runTimer),
  handleJob(scheduleJob, runSchedule),
  handleJob(externalCallJob, performExternalCall, { isTransactional: false }),
];

export const defaultAutomationsSubscriber = defineSubscriber({
  name: 'automations.install_defaults',
  eventTypes: ['company.created'],
  handler: installDefaultAutomations,
});

export const timeZoneSubscriber = defineSubscriber({
  name: 'automations.reschedule',
  eventTypes: ['company.updated'],
  handler: async (context, { data }) => {
    if (data.changedFields.includes('timeZone')) await rescheduleAutomations(context);
  },
});
