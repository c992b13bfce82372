import { beforeEach, describe, expect, it } from 'vitest';
import { createTestEvent, updateTestEvent } from '../factories/calendar-event.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

let company;
let owner;
let attendee;

beforeEach(async () => {
  company = await createTestCompany({ timeZone: 'America/New_York' });
  owner = company.manager;
  attendee = company.member;
});

describe('attendee notifications', () => {
  let event;

  async function listTypes(member) {
    await runDueJobs();
    return (await listNotifications(member)).map(({ type }) => type).reverse();
  }

  beforeEach(async () => {
    event = await createTestEvent(owner, { attendeeIds: [attendee.id] });
    await runDueJobs();
    clock.advanceTime({ minutes: 1 });
  });

  it('names the event and its owner in the invitation', async () => {
    expect(await listNotifications(attendee)).toMatchObject([
      { type: 'event_invited', entityId: event.id, subject: 'Weekly workshop review', actorName: 'Maya Ortiz' },
    ]);
  });

  it.each([
    [{ start: '2027-01-12T10:30:00.000Z' }, ['event_invited', 'event_rescheduled']],
    [{ location: 'Workshop' }, ['event_invited', 'event_updated']],
    [{ title: 'Monthly review' }, ['event_invited', 'event_updated']],
    [{ reminderMinutes: 5 }, ['event_invited']],
    [{ attendeeIds: [] }, ['event_uninvited']],
  ])('after the change %j, are %j', async (changes, expectedTypes) => {
    await updateTestEvent(owner, event, changes);

    expect(await listTypes(attendee)).toEqual(expectedTypes);
  });

  it('sends only an invitation to an attendee who is added with a change', async () => {
    await updateTestEvent(owner, event, { location: 'Workshop', attendeeIds: [attendee.id, company.agent.id] });

    expect(await listTypes(company.agent)).toEqual(['event_invited']);
  });

  it('keeps a new title from an attendee who is removed with it', async () => {
    await updateTestEvent(owner, event, { title: 'Surprise party', attendeeIds: [] });

    expect(await listNotifications(attendee)).toMatchObject([{ subject: 'Weekly workshop review' }]);
  });

  it('replaces the invitation with a cancellation', async () => {
    await owner.client.delete(event.path);

    expect(await listTypes(attendee)).toEqual(['event_cancelled']);
  });

  it('sends no cancellation for an event that is over', async () => {
    clock.advanceTime({ days: 1 });

    await owner.client.delete(event.path);

    expect(await listTypes(attendee)).toEqual([]);
  });
});

describe('event reminders', () => {
  async function listReminders(member) {
    return (await member.client.get('/reminders')).body.items;
  }

  it('gives an attendee the reminder', async () => {
    await createTestEvent(owner, { attendeeIds: [attendee.id], reminderMinutes: 10 });

    expect(await listReminders(attendee)).toMatchObject([
      { type: 'event_reminder', triggerAt: '2027-01-12T10:50:00.000Z', startsAt: '2027-01-12T11:00:00.000Z' },
    ]);
  });

  it('counts back from 9:00 company time for an all-day event', async () => {
    const days = { isAllDay: true, start: '2027-01-15T00:00:00.000Z', end: '2027-01-16T00:00:00.000Z' };

    await createTestEvent(owner, { ...days, reminderMinutes: 1440 });

    expect(await listReminders(owner)).toMatchObject([{ triggerAt: '2027-01-14T14:00:00.000Z' }]);
  });

  it.each([
    ['without a reminder', null],
    ['whose reminder has passed', 180],
  ])('omits an event %s', async (_description, reminderMinutes) => {
    await createTestEvent(owner, { reminderMinutes });

    expect(await listReminders(owner)).toEqual([]);
  });
});
