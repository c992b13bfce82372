import type { CalendarEvent } from '@/infrastructure/api/generated';
import { isUnavailableError } from '@/infrastructure/api/request-error';
import { type QueryResult, useQuery } from '@/infrastructure/cache/use-query.hook';
import { createEventQuery, findEventInCachedCalendars } from '../calendar.service';

/** Falls back to the calendar's copy, so that an event opens at once, and offline. */
export function useCalendarEvent(eventId: string): QueryResult<CalendarEvent> {
  const query = useQuery(createEventQuery(eventId));
  if (query.error && isUnavailableError(query.error)) return { ...query, data: undefined };
  return { ...query, data: query.data ?? findEventInCachedCalendars(eventId) };
}
