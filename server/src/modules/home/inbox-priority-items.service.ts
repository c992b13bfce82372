import { minutesToMilliseconds } from 'date-fns';
import type { RequestContext } from '../../infrastructure/context.ts';
import { getBusinessHours } from '../business-hours/business-hours.service.ts';
import { addBusinessTime } from '../business-hours/business-time.ts';
import { selectOwnFollowUps } from '../conversations/own-follow-ups.repository.ts';
import type { PriorityItem } from './home.schemas.ts';
import { selectWaitingCustomers } from './waiting-customers.repository.ts';

export async function listWaitingCustomerItems(context: RequestContext, limit: number): Promise<PriorityItem[]> {
  const [hours, customers] = await Promise.all([getBusinessHours(context), selectWaitingCustomers(context, limit)]);
  return customers.map((customer) => ({
    type: customer.hasMemberReply ? 'next_reply' : 'first_reply',
    entityId: customer.conversationId,
    title: customer.contactName,
    personId: customer.contactId,
    dueAt: addBusinessTime(hours, customer.waitingSince, minutesToMilliseconds(hours.replyTargetMinutes)),
  }));
}

export async function listDueFollowUpItems(context: RequestContext, limit: number): Promise<PriorityItem[]> {
  return (await selectOwnFollowUps(context, 'due', limit)).map((followUp) => ({
    type: 'follow_up',
    entityId: followUp.conversationId,
    title: followUp.contactName,
    personId: followUp.contactId,
    dueAt: followUp.followUpAt,
  }));
}
