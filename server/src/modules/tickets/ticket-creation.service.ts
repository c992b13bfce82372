import { type Context, getActorMemberId, type RequestContext, SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { runInNewTransaction } from '../../infrastructure/database/new-transaction.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { getBusinessHours } from '../business-hours/business-hours.service.ts';
import { attachFiles } from '../files/attachments.service.ts';
import { assertHasRole } from '../members/members.policy.ts';
import { getSlaPolicies } from '../sla-policies/sla-policies.service.ts';
import { getTicketCategory } from '../ticket-categories/ticket-categories.service.ts';
import { assignTicket, isActiveMember } from './ticket-assignment.service.ts';
import { scheduleDeadlineTimer } from './ticket-deadlines.service.ts';
import { calculateFirstResponse, calculateResolution } from './ticket-deadlines.ts';
import { buildTicketDetail } from './ticket-detail.service.ts';
import type { NewTicket } from './ticket-input.schemas.ts';
import { copyLinkedFiles, createTicketLink } from './ticket-links.service.ts';
import { emitTicketChanged } from './tickets.events.ts';
import { allocateTicketNumber, findTicketRow, insertTicket, type TicketRow } from './tickets.repository.ts';
import type { TicketDetail } from './tickets.schemas.ts';
import { getTicketRow } from './tickets.service.ts';

async function findRetriedTicket(context: Context, ticketId: string): Promise<TicketRow | undefined> {
  const ticket = await findTicketRow(context, ticketId);
  if (ticket && ticket.raisedBy !== getActorMemberId(context)) {
    throw new ApiError('id_conflict', 'The id belongs to another ticket.');
  }
  return ticket;
}

async function insertNewTicket(context: Context, newTicket: NewTicket): Promise<TicketRow> {
  const { storageKeys, link, ...values } = newTicket;
  const createdAt = context.clock.now();
  const schedule = await getBusinessHours(context);
  const policy = (await getSlaPolicies(context))[values.priority];
  const deadlineInput = { ...policy, createdAt, pauses: [], firstRespondedAt: null, resolvedAt: null };
  const attachments = await attachFiles(context, { holderType: 'ticket', holderId: values.id }, storageKeys);

  await insertTicket(context, {
    ...values,
    ...policy,
    ...calculateFirstResponse(schedule, deadlineInput),
    ...calculateResolution(schedule, deadlineInput),
    number: await allocateTicketNumber(context),
    raisedBy: getActorMemberId(context),
    attachments: JSON.stringify(attachments),
    createdAt,
    lastActivityAt: createdAt,
  });
  if (link) await createTicketLink(context, values.id, link);
  return getTicketRow(context, values.id);
}

/** Assigns the ticket to its category's default assignee, unless that member is disabled. */
export async function createTicket(context: Context, newTicket: NewTicket): Promise<TicketRow> {
  // A concurrent retry waits here, and then finds the first attempt's row.
  await acquireAdvisoryLock(context, `ticket:${newTicket.id}`);
  const retriedTicket = await findRetriedTicket(context, newTicket.id);
  if (retriedTicket) return retriedTicket;

  const { id: categoryId, defaultAssigneeId } = await getTicketCategory(context, newTicket.categoryId);
  if (newTicket.previousTicketId) await getTicketRow(context, newTicket.previousTicketId);

  const ticket = await insertNewTicket(context, newTicket);
  const { id, priority } = ticket;
  recordDomainEvent(context, { type: 'ticket.created', entityId: id, data: { categoryId, priority } });
  scheduleDeadlineTimer(context, ticket);
  emitTicketChanged(context, ticket);

  if (defaultAssigneeId === null || !(await isActiveMember(context, defaultAssigneeId))) return ticket;
  return assignTicket({ ...context, actor: SYSTEM_ACTOR }, ticket, defaultAssigneeId);
}

/** A member's request. It starts outside a transaction, because copying a customer's files waits on the storage. */
export async function raiseTicket(context: RequestContext, newTicket: NewTicket): Promise<TicketDetail> {
  const retriedTicket = await findRetriedTicket(context, newTicket.id);
  if (retriedTicket) return buildTicketDetail(context, retriedTicket);

  if (newTicket.link) assertHasRole(context.actor, 'agent');
  const link = newTicket.link && (await copyLinkedFiles(context, newTicket.link));
  const ticket = await runInNewTransaction(context, (transaction) => createTicket(transaction, { ...newTicket, link }));
  return buildTicketDetail(context, ticket);
}
