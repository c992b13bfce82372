import { randomUUID } from 'node:crypto';
import { buildProfile } from './member.factory';

/** Converts a wall-clock time, such as "2030-01-15T11:00", in the test process's time zone. */
export function convertToInstant(localTime) {
  return new Date(localTime).toISOString();
}

export function buildCalendarEvent(overrides = {}) {
  const { member } = buildProfile();
  return {
    id: randomUUID(),
    companyId: member.companyId,
    ownerId: member.id,
    title: 'Weekly workshop review',
    start: convertToInstant('2030-01-15T11:00'),
    end: convertToInstant('2030-01-15T12:00'),
    isAllDay: false,
    location: 'Showroom',
    attendeeIds: [],
    reminderMinutes: 10,
    ...overrides,
  };
}

export function buildCalendar(overrides = {}) {
  return { events: [], shifts: [], followUps: [], isTruncated: false, ...overrides };
}
