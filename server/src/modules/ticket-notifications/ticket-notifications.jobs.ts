import type { Context } from '../../infrastructure/context.ts';
import type { DomainEvent, DomainEventType } from '../../infrastructure/events/domain-event.ts';
import { defineSubscriber, type Subscriber } from '../../infrastructure/events/subscriber.ts';
import { selectManagerIds } from '../members/members.repository.ts';
import { findTicketForUpdate, type TicketRow } from '../tickets/tickets.repository.ts';
import { requestCustomerFollowUp } from './customer-follow-up.service.ts';
import {
  deleteInaccessibleNotifications,
  listResponsibleMemberIds,
  notifyAboutComment,
  notifyAboutStatus,
  notifyAboutTicket,
} from './ticket-notifications.service.ts';

/** The row lock orders `handler` with a concurrent reassignment, read or deletion of a comment. */
function defineTicketSubscriber<TType extends DomainEventType>(
  eventType: TType,
  handler: (context: Context, ticket: TicketRow, event: DomainEvent<TType>) => Promise<void>,
): Subscriber {
  return defineSubscriber<TType>({
    name: `notifications.${eventType.replace('.', '_')}`,
    eventTypes: [eventType],
    isBatchable: true,
    handler: async (context, event) => {
      const ticket = await findTicketForUpdate(context, event.entityId);
      if (ticket) await handler(context, ticket, event);
    },
  });
}

export const ticketNotificationSubscribers = [
  defineTicketSubscriber('ticket.created', async (context, ticket, event) => {
    if (ticket.assigneeId !== null || ticket.status !== 'new') return;
    const memberIds = await selectManagerIds(context);
    await notifyAboutTicket(context, { type: 'ticket_created', ticket, event, memberIds });
  }),
  defineTicketSubscriber('ticket.assigned', async (context, ticket, event) => {
    const { assigneeId, previousAssigneeId } = event.data;
    // A later assignment has its own event.
    const memberIds = ticket.assigneeId === assigneeId ? [assigneeId] : [];
    await Promise.all([
      previousAssigneeId && deleteInaccessibleNotifications(context, previousAssigneeId, event.entityId),
      notifyAboutTicket(context, { type: 'ticket_assigned', ticket, event, memberIds }),
    ]);
  }),
  defineTicketSubscriber('ticket.commented', notifyAboutComment),
  defineTicketSubscriber('ticket.status_changed', notifyAboutStatus),
  defineTicketSubscriber('ticket.deadline_near', async (context, ticket, event) => {
    const memberIds = await listResponsibleMemberIds(context, ticket);
    await notifyAboutTicket(context, { type: 'ticket_deadline_near', ticket, event, memberIds });
  }),
  defineTicketSubscriber('ticket.deadline_missed', async (context, ticket, event) => {
    const memberIds = [ticket.assigneeId, ...(await selectManagerIds(context))];
    await notifyAboutTicket(context, { type: 'ticket_deadline_missed', ticket, event, memberIds });
  }),
  defineSubscriber({
    name: 'notifications.ticket_access_changed',
    eventTypes: ['member.updated'],
    handler: async (context, { entityId, data }) => {
      if (data.changedFields.includes('role')) await deleteInaccessibleNotifications(context, entityId);
    },
  }),
  defineSubscriber({
    name: 'tickets.request_customer_follow_up',
    eventTypes: ['ticket.status_changed'],
    handler: requestCustomerFollowUp,
  }),
];
