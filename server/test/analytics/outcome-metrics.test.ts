import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAnsweredConversation,
  getTestMetric,
  listTestGroups,
  listTestRecords,
  runAt,
} from '../factories/analytics.factory.ts';
import { advanceTo, checkIn, createTestSession } from '../factories/attendance.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { assignTestCourse, completeTestLessons, createAssignedCourse } from '../factories/course.factory.ts';
import { createTestTicket, postTestComment } from '../factories/ticket.factory.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

async function createResolvedTicket(createdAt, respondedAt, resolvedAt) {
  const ticket = await runAt(createdAt, () => createTestTicket(company.member));
  await runAt(respondedAt, () => postTestComment(company.manager, ticket));
  await runAt(resolvedAt, () => company.manager.client.patch(ticket.path, { status: 'resolved' }));
  return ticket;
}

describe('ticket metrics', () => {
  let lastTicket;

  beforeEach(async () => {
    const policy = { firstResponseTargetMinutes: 60, resolutionTargetMinutes: 240 };
    await company.manager.client.put('/sla-policies', { low: policy, normal: policy, high: policy, urgent: policy });
    await createResolvedTicket('2027-01-04T09:00', '2027-01-04T09:10', '2027-01-04T10:00');
    await createResolvedTicket('2027-01-07T09:00', '2027-01-07T10:00', '2027-01-07T13:00');
    await createResolvedTicket('2027-01-07T14:00', '2027-01-07T15:01', '2027-01-07T16:00');
    await createResolvedTicket('2027-01-08T09:00', '2027-01-08T09:10', '2027-01-08T13:01');
    lastTicket = await createResolvedTicket('2027-01-11T09:00', '2027-01-11T09:10', '2027-01-11T10:00');
  });

  it('counts the resolved tickets', async () => {
    expect(await getTestMetric(company, 'tickets_resolved')).toMatchObject({
      value: 4,
      previousValue: 1,
      dailyValues: [null, 2, 1, null, null, 1, null],
    });
  });

  it.each([
    { status: 'closed', expected: 4 },
    { status: 'in_progress', expected: 3 },
  ])('counts $expected after one moves on to $status', async ({ status, expected }) => {
    await company.manager.client.patch(lastTicket.path, { status });

    expect((await getTestMetric(company, 'tickets_resolved')).value).toBe(expected);
  });

  it.each([
    { time: '2027-01-12T14:59', expected: 1 },
    { time: '2027-01-12T15:00', expected: 2 },
  ])('compares with the $expected resolved until a week before $time', async ({ time, expected }) => {
    await createResolvedTicket('2027-01-05T14:00', '2027-01-05T14:10', '2027-01-05T15:00');

    expect((await getTestMetric(company, 'tickets_resolved', { time })).previousValue).toBe(expected);
  });

  it('gives the share that met both deadlines', async () => {
    expect(await getTestMetric(company, 'deadlines_met')).toMatchObject({
      value: 50,
      previousValue: 100,
      dailyValues: [null, 50, 0, null, null, 100, null],
    });
  });

  it('is broken down by category', async () => {
    expect(await listTestGroups(company, 'deadlines_met', 'category')).toEqual([['IT', 50, 4]]);
  });

  it('lists a late ticket with the value 0', async () => {
    const records = await listTestRecords(company, 'deadlines_met', { date: '2027-01-08' });

    expect(records).toEqual([['Card reader is offline', 0]]);
  });
});

describe('hours worked', () => {
  beforeEach(async () => {
    await createTestSession(company.member, '2027-01-05T09:00', '2027-01-05T11:00');
    await createTestSession(company.member, '2027-01-07T09:00', '2027-01-07T17:00');
    await createTestSession(company.agent, '2027-01-07T17:00', '2027-01-07T18:30');
    await createTestSession(company.member, '2027-01-08T09:00', '2027-01-08T10:00');
  });

  it('sums the minutes of the sessions', async () => {
    expect(await getTestMetric(company, 'hours_worked')).toMatchObject({
      value: 630,
      previousValue: 120,
      dailyValues: [null, 570, 60, null, null, null, null],
    });
  });

  it.each([
    { time: '2027-01-12T14:59', expected: 120 },
    { time: '2027-01-12T15:00', expected: 360 },
  ])('compares with the $expected minutes that had ended a week before $time', async ({ time, expected }) => {
    await createTestSession(company.manager, '2027-01-05T11:00', '2027-01-05T15:00');

    expect((await getTestMetric(company, 'hours_worked', { time })).previousValue).toBe(expected);
  });

  it('leaves out a session with a missing check-out', async () => {
    await checkIn(company.agent, '2027-01-10T09:00');
    await advanceTo('2027-01-12T09:00');

    expect(await listTestRecords(company, 'hours_worked')).toEqual([
      ['Jonas Meyer', 60],
      ['Priya Nair', 90],
      ['Jonas Meyer', 480],
    ]);
  });

  it('orders the breakdown by minutes, not by session count', async () => {
    await createTestSession(company.manager, '2027-01-11T08:00', '2027-01-11T18:00');

    const groups = await listTestGroups(company, 'hours_worked', 'member');

    expect(groups.map(([, minutes]) => minutes)).toEqual([600, 540, 90]);
  });

  it('counts a member in each of their teams', async () => {
    const { admin, agent, member } = company;
    await admin.client.post('/teams', { id: randomUUID(), name: 'Workshop', memberIds: [member.id, agent.id] });
    await admin.client.post('/teams', { id: randomUUID(), name: 'Sales', memberIds: [agent.id] });

    expect(await listTestGroups(company, 'hours_worked', 'team')).toEqual([
      ['Workshop', 630, 3],
      ['Sales', 90, 1],
    ]);
  });
});

describe('course completion', () => {
  beforeEach(async () => {
    const course = await runAt('2027-01-04T09:00', () => createAssignedCourse(company));
    await runAt('2027-01-07T09:00', () => completeTestLessons(company.member, course.lessons));
    await runAt('2027-01-10T09:00', () => assignTestCourse(company, course, { memberIds: [company.agent.id] }));
  });

  it('is the completed share of the enrollments at the end of each day', async () => {
    expect(await getTestMetric(company, 'course_completion')).toMatchObject({
      value: 50,
      previousValue: 0,
      dailyValues: [0, 100, 100, 100, 50, 50, 50],
    });
  });

  it('leaves out disabled members', async () => {
    await company.admin.client.patch(`/members/${company.agent.id}`, { status: 'disabled' });

    expect((await getTestMetric(company, 'course_completion')).value).toBe(100);
  });

  it('is broken down by course', async () => {
    expect(await listTestGroups(company, 'course_completion', 'course')).toEqual([['Handling returns', 50, 2]]);
  });

  it('lists an enrollment as unfinished on a day before its completion', async () => {
    const records = await listTestRecords(company, 'course_completion', { date: '2027-01-06' });

    expect(records).toEqual([['Handling returns', 0]]);
  });
});

describe('customer rating', () => {
  async function createRatedConversation(time, score) {
    const conversation = await createAnsweredConversation(company, time, time);
    await company.agent.client.patch(conversation.path, { status: 'closed' });
    await conversation.visitor.client.post('/webchat/rating', { id: randomUUID(), score });
    return conversation;
  }

  it('is the mean score', async () => {
    await createRatedConversation('2027-01-05T10:00', 2);
    await createRatedConversation('2027-01-07T10:00', 5);
    await createRatedConversation('2027-01-07T11:00', 4);
    await createRatedConversation('2027-01-12T10:00', 3);

    expect(await getTestMetric(company, 'customer_rating')).toMatchObject({
      value: 4,
      previousValue: 2,
      dailyValues: [null, 4.5, null, null, null, null, 3],
    });
  });

  it('stays with the member who was assigned when the customer rated', async () => {
    const conversation = await createRatedConversation('2027-01-07T10:00', 5);

    await company.agent.client.patch(conversation.path, { assigneeId: company.manager.id });

    expect(await listTestGroups(company, 'customer_rating', 'member')).toEqual([['Priya Nair', 5, 1]]);
  });
});
