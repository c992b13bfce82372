import type { RequestContext } from '../../infrastructure/context.ts';
import { selectOwnFollowUpsInRange } from '../conversations/own-follow-ups.repository.ts';
import { hasRole } from '../members/members.policy.ts';
import { selectOverlappingShifts } from '../shifts/shifts.repository.ts';
import type { Calendar, CalendarQuery } from './calendar.schemas.ts';
import { selectEventPage } from './event-view.repository.ts';

const MAX_ENTRY_COUNT = 1000;

/** Returns the actor's events, shifts and follow-ups that overlap the range, each earliest first. */
export async function getCalendar(context: RequestContext, { from, to }: CalendarQuery): Promise<Calendar> {
  const range = { start: from, end: to };
  const [eventPage, shifts, followUps] = await Promise.all([
    selectEventPage(context, { from, to, limit: MAX_ENTRY_COUNT }),
    selectOverlappingShifts(context, context.actor.id, range),
    hasRole(context.actor, 'agent') ? selectOwnFollowUpsInRange(context, range, MAX_ENTRY_COUNT + 1) : [],
  ]);
  return {
    events: eventPage.items,
    shifts,
    followUps: followUps.slice(0, MAX_ENTRY_COUNT),
    isTruncated: eventPage.nextCursor !== null || followUps.length > MAX_ENTRY_COUNT,
  };
}
