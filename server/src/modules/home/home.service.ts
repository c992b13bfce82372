import type { RequestContext } from '../../infrastructure/context.ts';
import type { MemberRole } from '../../infrastructure/database/schema.generated.ts';
import { getAttendanceToday } from '../attendance/attendance-today.service.ts';
import { findNextEvent } from '../calendar/event-view.repository.ts';
import type { Enrollment } from '../learning/enrollments.schemas.ts';
import { selectMemberEnrollmentPage } from '../learning/enrollment-view.repository.ts';
import { hasRole } from '../members/members.policy.ts';
import type { Home, PriorityItem } from './home.schemas.ts';
import { listDueFollowUpItems, listWaitingCustomerItems } from './inbox-priority-items.service.ts';
import { selectDueTicketItems } from './ticket-priority-items.repository.ts';
import { getUnreadCounts } from './unread-counts.service.ts';

const MAX_PRIORITY_ITEM_COUNT = 5;
// Lower than the total, so that a backlog in one source cannot hide the others.
const MAX_ITEM_COUNT_PER_SOURCE = 3;
const MAX_COURSE_COUNT = 3;

interface PrioritySource {
  minimumRole: MemberRole;
  listItems: (context: RequestContext, limit: number) => Promise<PriorityItem[]>;
}

const PRIORITY_SOURCES: PrioritySource[] = [
  { minimumRole: 'agent', listItems: listWaitingCustomerItems },
  { minimumRole: 'agent', listItems: listDueFollowUpItems },
  { minimumRole: 'member', listItems: selectDueTicketItems },
];

/** A record that several sources return appears once, with its earliest due time. */
async function listPriorityItems(context: RequestContext): Promise<PriorityItem[]> {
  const sources = PRIORITY_SOURCES.filter(({ minimumRole }) => hasRole(context.actor, minimumRole));
  const itemLists = await Promise.all(sources.map(({ listItems }) => listItems(context, MAX_ITEM_COUNT_PER_SOURCE)));
  return itemLists
    .flat()
    .sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime())
    .filter((item, index, items) => items.findIndex(({ entityId }) => entityId === item.entityId) === index)
    .slice(0, MAX_PRIORITY_ITEM_COUNT);
}

async function listCourses(context: RequestContext): Promise<Enrollment[]> {
  const page = await selectMemberEnrollmentPage(context, context.actor.id, {
    filter: 'to_do',
    limit: MAX_COURSE_COUNT,
  });
  return page.items;
}

export async function getHome(context: RequestContext): Promise<Home> {
  const [attendance, unreadCounts, priorityItems, nextEvent = null, courses] = await Promise.all([
    getAttendanceToday(context),
    getUnreadCounts(context),
    listPriorityItems(context),
    findNextEvent(context),
    listCourses(context),
  ]);
  return { attendance, unreadCounts, priorityItems, nextEvent, courses };
}
