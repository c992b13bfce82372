import { addDays } from 'date-fns/addDays';
import { type EventTimes, getEventTimes } from '@/domains/calendar/event-times';
import type { Calendar, CalendarEvent } from '@/infrastructure/api/generated';
import type { Tone } from '@/styles/theme';

// Green is for shifts and teal for follow-ups.
const INVITATION_TONES: Tone[] = ['violet', 'warning'];

export interface CalendarEntry extends EventTimes {
  kind: 'event' | 'shift' | 'follow_up';
  /** The id of the event, the shift or the conversation. */
  id: string;
  /** The event's title or the contact's name. */
  name: string;
  location: string | null;
  tone: Tone;
}

/** The member's own events are blue. An invitation's tone derives from its owner. */
export function getEventTone({ ownerId }: CalendarEvent, memberId: string): Tone {
  if (ownerId === memberId) return 'primary';
  return INVITATION_TONES[parseInt(ownerId.slice(-1), 16) % INVITATION_TONES.length] ?? 'violet';
}

/** Earliest start first. */
export function listCalendarEntries({ events, shifts, followUps }: Calendar, memberId: string): CalendarEntry[] {
  const defaults = { name: '', location: null, isAllDay: false };
  return [
    ...shifts.map(({ id, start, end }): CalendarEntry => {
      return { ...defaults, kind: 'shift', id, tone: 'success', start: new Date(start), end: new Date(end) };
    }),
    ...events.map((event): CalendarEntry => {
      const { id, title, location } = event;
      return { ...getEventTimes(event), kind: 'event', id, name: title, location, tone: getEventTone(event, memberId) };
    }),
    ...followUps.map(({ conversationId: id, contactName: name, followUpAt }): CalendarEntry => {
      const time = new Date(followUpAt);
      return { ...defaults, kind: 'follow_up', id, name, tone: 'teal', start: time, end: time };
    }),
  ].sort((first, second) => first.start.getTime() - second.start.getTime());
}

/** `day` is a midnight. A follow-up has no duration, so it belongs to the day on which it starts. */
export function listDayEntries(entries: CalendarEntry[], day: Date): CalendarEntry[] {
  const nextDay = addDays(day, 1);
  return entries.filter(({ start, end }) => start < nextDay && (end > day || start >= day));
}

export function isWholeDayEntry({ start, end }: CalendarEntry, day: Date): boolean {
  return start <= day && end >= addDays(day, 1);
}
