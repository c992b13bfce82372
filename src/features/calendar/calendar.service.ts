import isDeepEqual from 'fast-deep-equal';
import {
  type Calendar,
  type CalendarEvent,
  type CalendarEventInput,
  createEvent,
  deleteEvent,
  getCalendar,
  getEvent,
  updateEvent,
} from '@/infrastructure/api/generated';
import { zCalendar, zCalendarEventInput } from '@/infrastructure/api/generated/zod.gen';
import { runMutation, updateQueries, updateQuery } from '@/infrastructure/cache/optimistic-mutation';
import type { Query } from '@/infrastructure/cache/query';
import { listQueryControllers } from '@/infrastructure/cache/query-registry';
import { getLoadedRange } from './calendar-range';

const CALENDAR_KEY_PREFIX = 'calendar:';

export function createCalendarQuery(selectedDay: Date): Query<Calendar> {
  const range = getLoadedRange(selectedDay);
  return {
    key: CALENDAR_KEY_PREFIX + range.from,
    dependsOn: [{ resource: 'calendar_event' }, { resource: 'shift' }, { resource: 'conversation' }],
    fetchData: () => getCalendar({ query: range }),
    persistSchema: zCalendar,
  };
}

export function createEventQuery(eventId: string): Query<CalendarEvent> {
  return {
    key: `calendar-event:${eventId}`,
    dependsOn: [{ resource: 'calendar_event', id: eventId }],
    fetchData: () => getEvent({ path: { eventId } }),
  };
}

export function findEventInCachedCalendars(eventId: string): CalendarEvent | undefined {
  return listQueryControllers<Calendar>(CALENDAR_KEY_PREFIX)
    .flatMap((controller) => controller.getData()?.events ?? [])
    .find(({ id }) => id === eventId);
}

export async function saveEventChanges(eventId: string, input: CalendarEventInput): Promise<void> {
  await runMutation({
    request: updateEvent({ path: { eventId }, body: input }),
    changes: { resource: 'calendar_event', id: eventId },
    optimisticUpdates: [updateQuery(createEventQuery(eventId), (event) => ({ ...event, ...input }))],
  });
}

export async function saveNewEvent(eventId: string, input: CalendarEventInput): Promise<void> {
  const event = await runMutation({
    request: createEvent({ body: { ...input, id: eventId } }),
    changes: { resource: 'calendar_event', id: eventId },
  });
  // After a lost response, the repeat returns the first attempt's event, without the edits made since.
  if (!isDeepEqual(zCalendarEventInput.parse(event), input)) await saveEventChanges(eventId, input);
}

export async function deleteOwnEvent(eventId: string): Promise<void> {
  await runMutation({
    request: deleteEvent({ path: { eventId } }),
    changes: { resource: 'calendar_event', id: eventId },
    optimisticUpdates: updateQueries<Calendar>(CALENDAR_KEY_PREFIX, (calendar) => ({
      ...calendar,
      events: calendar.events.filter(({ id }) => id !== eventId),
    })),
  });
}
