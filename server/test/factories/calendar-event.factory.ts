import { randomUUID } from 'node:crypto';

/** The week of the tests' start time. */
export const TEST_WEEK = { from: '2027-01-11T00:00:00.000Z', to: '2027-01-18T00:00:00.000Z' };

export function buildEventInput(overrides = {}) {
  return {
    id: randomUUID(),
    title: 'Weekly workshop review',
    start: '2027-01-12T11:00:00.000Z',
    end: '2027-01-12T11:30:00.000Z',
    isAllDay: false,
    location: 'Showroom',
    attendeeIds: [],
    reminderMinutes: null,
    ...overrides,
  };
}

export async function createTestEvent(owner, overrides = {}) {
  const event = (await owner.client.post('/events', buildEventInput(overrides))).body;
  return { ...event, path: `/events/${event.id}` };
}

export function updateTestEvent(member, event, changes) {
  return member.client.put(event.path, { ...event, ...changes });
}

export async function getTestCalendar(member, range = TEST_WEEK) {
  return (await member.client.get(`/calendar?${new URLSearchParams(range)}`)).body;
}
