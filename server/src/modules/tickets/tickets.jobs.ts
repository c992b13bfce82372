import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { defineJob, enqueueJob, handleJob } from '../../infrastructure/jobs/job.ts';
import { unassignDisabledMember } from './ticket-assignment.service.ts';
import { deadlineTimerJob, recalculateDeadlines, runDeadlineTimer } from './ticket-deadlines.service.ts';
import { autoCloseJob, runAutoCloseTimer } from './ticket-status.service.ts';
import { selectRunningTicketIds } from './tickets.repository.ts';

const recalculationJob = defineJob<{ ticketId: string }>('tickets.recalculate_deadlines');

export const ticketJobHandlers = [
  handleJob(deadlineTimerJob, (context, { ticketId }) => runDeadlineTimer(context, ticketId)),
  handleJob(autoCloseJob, (context, { ticketId }) => runAutoCloseTimer(context, ticketId)),
  handleJob(recalculationJob, (context, { ticketId }) => recalculateDeadlines(context, ticketId)),
];

export const ticketSubscribers = [
  defineSubscriber({
    name: 'tickets.unassign_disabled_member',
    eventTypes: ['member.updated'],
    handler: (context, event) => unassignDisabledMember(context, event.entityId),
  }),
  defineSubscriber({
    name: 'tickets.apply_business_hours',
    eventTypes: ['company.business_hours_updated'],
    // One job per ticket keeps each row lock short.
    handler: async (context) => {
      for (const ticketId of await selectRunningTicketIds(context)) enqueueJob(context, recalculationJob, { ticketId });
    },
  }),
];
