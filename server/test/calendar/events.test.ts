import { beforeEach, describe, expect, it } from 'vitest';
import { createTestShift } from '../factories/attendance.factory.ts';
import {
  buildEventInput,
  createTestEvent,
  getTestCalendar,
  TEST_WEEK,
  updateTestEvent,
} from '../factories/calendar-event.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';

const NEXT_WEEK_TIMES = { start: '2027-01-19T11:00:00.000Z', end: '2027-01-19T12:00:00.000Z' };

let company;
let owner;
let attendee;

beforeEach(async () => {
  company = await createTestCompany();
  owner = company.member;
  attendee = company.agent;
});

function disableMember(member) {
  return company.admin.client.patch(`/members/${member.id}`, { status: 'disabled' });
}

describe('creating an event', () => {
  it('stores every field', async () => {
    const input = buildEventInput({ attendeeIds: [attendee.id], reminderMinutes: 10 });

    await owner.client.post('/events', input);

    const { body } = await owner.client.get(`/events/${input.id}`);
    expect(body).toEqual({ ...input, companyId: company.id, ownerId: owner.id });
  });

  it('drops the owner and repeats from attendeeIds', async () => {
    const event = await createTestEvent(owner, { attendeeIds: [owner.id, attendee.id, attendee.id] });

    expect(event.attendeeIds).toEqual([attendee.id]);
  });

  it('returns the first result for a repeated id', async () => {
    const { id } = await createTestEvent(owner);

    const repeatedEvent = await createTestEvent(owner, { id, title: 'Another title' });

    expect(repeatedEvent.title).toBe('Weekly workshop review');
  });

  it("returns 409 for the id of another member's event", async () => {
    const { id } = await createTestEvent(owner, { attendeeIds: [attendee.id] });

    const response = await attendee.client.post('/events', buildEventInput({ id }));

    expect(response.body.code).toBe('id_conflict');
  });

  it('refuses a disabled attendee', async () => {
    await disableMember(attendee);

    const response = await owner.client.post('/events', buildEventInput({ attendeeIds: [attendee.id] }));

    expect(response.body.code).toBe('attendee_unavailable');
  });

  it.each([
    ['a blank title', { title: ' ' }],
    ['an end equal to the start', { end: '2027-01-12T11:00:00.000Z' }],
    ['an all-day event that does not start at 00:00 UTC', { isAllDay: true }],
    ['a reminder more than a week ahead', { reminderMinutes: 10_081 }],
  ])('refuses %s', async (_description, overrides) => {
    const response = await owner.client.post('/events', buildEventInput(overrides));

    expect(response.body.code).toBe('invalid_input');
  });
});

describe('an event with an attendee', () => {
  let event;

  beforeEach(async () => {
    event = await createTestEvent(owner, { attendeeIds: [attendee.id] });
  });

  it("is in the attendee's calendar", async () => {
    expect((await getTestCalendar(attendee)).events).toMatchObject([{ id: event.id }]);
  });

  it('is not in the calendar of an admin who is not invited', async () => {
    expect((await getTestCalendar(company.admin)).events).toEqual([]);
  });

  it('returns 404 to an admin who is not invited', async () => {
    expect((await company.admin.client.get(event.path)).status).toBe(404);
  });

  it('cannot be edited by the attendee', async () => {
    expect((await updateTestEvent(attendee, event, { title: 'Lunch' })).status).toBe(403);
  });

  it('cannot be deleted by the attendee', async () => {
    expect((await attendee.client.delete(event.path)).status).toBe(403);
  });

  it("leaves the attendee's week when it moves to the next", async () => {
    await updateTestEvent(owner, event, NEXT_WEEK_TIMES);

    expect((await getTestCalendar(attendee)).events).toEqual([]);
  });

  it('returns 404 to a removed attendee', async () => {
    await updateTestEvent(owner, event, { attendeeIds: [] });

    expect((await attendee.client.get(event.path)).status).toBe(404);
  });

  it('stays editable after the attendee is disabled', async () => {
    await disableMember(attendee);

    expect((await updateTestEvent(owner, event, { title: 'Lunch' })).status).toBe(200);
  });

  it('returns 404 after its deletion', async () => {
    await owner.client.delete(event.path);

    expect((await owner.client.get(event.path)).status).toBe(404);
  });
});

describe('listing events', () => {
  it('continues from nextCursor in start order', async () => {
    await createTestEvent(owner, { title: 'Second' });
    await createTestEvent(owner, { title: 'First', start: '2027-01-12T10:00:00.000Z' });
    const path = `/events?${new URLSearchParams({ ...TEST_WEEK, limit: '1' })}`;
    const { nextCursor } = (await owner.client.get(path)).body;

    const { body } = await owner.client.get(`${path}&cursor=${nextCursor}`);

    expect(body).toMatchObject({ items: [{ title: 'Second' }], nextCursor: null });
  });
});

describe('the calendar', () => {
  async function createFollowUp(dueAt) {
    const conversation = await createTestConversation(company);
    await company.agent.client.patch(conversation.path, { followUp: { dueAt, isConditional: false } });
  }

  it.each([
    ['spans the range', '2027-01-01T00:00:00.000Z', '2027-02-01T00:00:00.000Z', 1],
    ['ends when the range starts', '2027-01-10T23:00:00.000Z', TEST_WEEK.from, 0],
    ['starts when the range ends', TEST_WEEK.to, '2027-01-18T01:00:00.000Z', 0],
  ])('treats an event that %s by its overlap', async (_description, start, end, expectedCount) => {
    await createTestEvent(owner, { start, end });

    expect((await getTestCalendar(owner)).events).toHaveLength(expectedCount);
  });

  it("lists only the member's own shifts", async () => {
    await createTestShift(company, { memberId: owner.id });
    await createTestShift(company, { memberId: attendee.id });

    expect((await getTestCalendar(owner)).shifts).toMatchObject([{ memberId: owner.id }]);
  });

  it("lists an agent's follow-ups in the range", async () => {
    await createFollowUp('2027-01-13T10:00:00.000Z');
    await createFollowUp('2027-01-20T10:00:00.000Z');

    expect((await getTestCalendar(company.agent)).followUps).toMatchObject([
      { contactName: 'Tom Becker', followUpAt: '2027-01-13T10:00:00.000Z' },
    ]);
  });

  it('hides follow-ups from a member who lost inbox access', async () => {
    await createFollowUp('2027-01-13T10:00:00.000Z');

    await company.admin.client.patch(`/members/${company.agent.id}`, { role: 'member' });

    expect((await getTestCalendar(company.agent)).followUps).toEqual([]);
  });

  it.each(['2027-06-01T00:00:00.000Z', '2027-01-01T00:00:00.000Z', 'tomorrow'])('refuses to=%s', async (to) => {
    expect((await getTestCalendar(owner, { ...TEST_WEEK, to })).code).toBe('invalid_input');
  });
});
