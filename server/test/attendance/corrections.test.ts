import { describe, expect, it } from 'vitest';
import {
  advanceTo,
  checkIn,
  checkOut,
  createTestSession,
  createTestShift,
  getToday,
  getWeek,
  postCorrection,
  postReview,
} from '../factories/attendance.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { START_TIME } from '../support/test-server.ts';

/** The member checked in at 09:00 and says on the next morning that they left at 17:00. */
async function createEndTimeRequest() {
  const company = await createTestCompany();
  const session = (await checkIn(company.member)).body;
  await advanceTo('2027-01-13T08:00');
  const values = { sessionId: session.id, checkInAt: START_TIME, checkOutAt: '2027-01-12T17:00:00.000Z' };
  const correction = (await postCorrection(company.member, values)).body;
  await runDueJobs();
  return { ...company, session, values, correction };
}

async function listReviewItems(manager) {
  return (await manager.client.get('/attendance/review-items')).body.items;
}

describe('the end time of a forgotten check-out', () => {
  it('lets the member check in again before the review', async () => {
    const { member } = await createEndTimeRequest();

    expect((await checkIn(member)).status).toBe(200);
  });

  it('does not count before the review', async () => {
    const { member } = await createEndTimeRequest();

    expect((await getWeek(member)).workedMinutes).toBe(0);
  });

  it.each([
    { status: 'approved', expectedMinutes: 480 },
    { status: 'rejected', expectedMinutes: 0 },
  ])('counts $expectedMinutes minutes once $status', async ({ status, expectedMinutes }) => {
    const { member, manager, correction } = await createEndTimeRequest();

    await postReview(manager, correction, { status });

    expect((await getWeek(member)).workedMinutes).toBe(expectedMinutes);
  });

  it('is one review item together with its session', async () => {
    const { manager, session } = await createEndTimeRequest();

    expect(await listReviewItems(manager)).toMatchObject([{ id: session.id, kind: 'correction' }]);
  });

  it.each([
    { status: 'approved', expectedItems: [] },
    { status: 'rejected', expectedItems: [{ kind: 'missing_check_out' }] },
  ])('leaves $expectedItems to review once $status', async ({ status, expectedItems }) => {
    const { manager, correction } = await createEndTimeRequest();

    await postReview(manager, correction, { status });

    expect(await listReviewItems(manager)).toMatchObject(expectedItems);
  });

  it('notifies the managers', async () => {
    const { manager } = await createEndTimeRequest();

    expect(await listNotifications(manager, 'correction_requested')).toMatchObject([{ actorName: 'Jonas Meyer' }]);
  });

  it.each(['approved', 'rejected'])('notifies the member once %s', async (status) => {
    const { member, manager, correction } = await createEndTimeRequest();

    await postReview(manager, correction, { status });
    await runDueJobs();

    expect(await listNotifications(member, `correction_${status}`)).toHaveLength(1);
  });

  it('returns the first result for a repeated request', async () => {
    const { member, values, correction } = await createEndTimeRequest();

    expect((await postCorrection(member, { ...values, id: correction.id })).body).toEqual(correction);
  });

  it('refuses another request while one is pending', async () => {
    const { member, values } = await createEndTimeRequest();

    expect((await postCorrection(member, values)).body.code).toBe('correction_pending');
  });

  it('accepts one of two concurrent reviews', async () => {
    const { manager, admin, correction } = await createEndTimeRequest();

    const responses = await Promise.all([postReview(manager, correction), postReview(admin, correction)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('is hidden from colleagues', async () => {
    const { agent, correction } = await createEndTimeRequest();

    expect((await agent.client.get(`/attendance/records/${correction.id}`)).status).toBe(404);
  });
});

describe('corrections', () => {
  it('keeps the author, the reason and the original times', async () => {
    const { member, manager } = await createTestCompany();
    const session = await createTestSession(member, '2027-01-12T09:00', '2027-01-12T14:00');

    await postCorrection(manager, { memberId: member.id, sessionId: session.id, reason: 'Left for the dentist.' });

    expect((await member.client.get(`/attendance/records/${session.id}`)).body.corrections).toMatchObject([
      {
        authorId: manager.id,
        reason: 'Left for the dentist.',
        originalCheckInAt: START_TIME,
        originalCheckOutAt: '2027-01-12T14:00:00.000Z',
      },
    ]);
  });

  it('adds a session that was never recorded once approved', async () => {
    const { member, manager } = await createTestCompany();

    await postReview(manager, (await postCorrection(member)).body);

    expect((await getWeek(member)).days[1]).toMatchObject({ workedMinutes: 120, requestedSessions: [] });
  });

  it('clears the lateness of a running session with an earlier check-in', async () => {
    const company = await createTestCompany();
    await createTestShift(company);
    const session = (await checkIn(company.member, '2027-01-12T10:30')).body;
    const values = { sessionId: session.id, checkInAt: '2027-01-12T10:00:00.000Z', checkOutAt: null };

    await postReview(company.manager, (await postCorrection(company.member, values)).body);

    expect((await getToday(company.member)).sessions).toMatchObject([{ lateMinutes: 0, checkOutAt: null }]);
  });

  it('refuses to move the check-in of a running session back by over 48 hours', async () => {
    const { member } = await createTestCompany();
    const session = (await checkIn(member)).body;
    const values = { sessionId: session.id, checkInAt: '2027-01-10T08:59:00Z', checkOutAt: null };

    expect((await postCorrection(member, values)).body.code).toBe('invalid_input');
  });

  it("can start in the minute of another session's check-out", async () => {
    const { member } = await createTestCompany();
    await createTestSession(member, '2027-01-12T09:00', '2027-01-12T13:00:40');
    await advanceTo('2027-01-12T18:00');
    const times = { checkInAt: '2027-01-12T13:00:00Z', checkOutAt: '2027-01-12T17:00:00Z' };

    expect((await postCorrection(member, times)).status).toBe(200);
  });

  it('keeps a check-out that follows the request for an earlier check-in', async () => {
    const { member, manager } = await createTestCompany();
    const session = (await checkIn(member)).body;
    const correction = (await postCorrection(member, { sessionId: session.id, checkOutAt: null })).body;
    await checkOut(member, '2027-01-12T10:00');

    await postReview(manager, correction);

    expect((await getWeek(member)).workedMinutes).toBe(240);
  });

  it.each([
    { checkInAt: '2027-01-12T09:30:00Z', checkOutAt: '2027-01-12T11:00:00Z', expectedCode: 'attendance_overlap' },
    {
      checkInAt: '2027-01-12T11:00:00Z',
      checkOutAt: '2027-01-12T12:01:00Z',
      expectedCode: 'correction_time_in_future',
    },
    { checkInAt: '2027-01-12T11:00:00Z', checkOutAt: '2027-01-12T11:00:00Z', expectedCode: 'invalid_input' },
    { checkInAt: '2027-01-01T11:00:00Z', checkOutAt: '2027-01-05T11:00:00Z', expectedCode: 'invalid_input' },
    { checkInAt: '2027-01-12T11:00:00Z', checkOutAt: null, expectedCode: 'invalid_input' },
    { checkInAt: 'noon', checkOutAt: '2027-01-12T11:00:00Z', expectedCode: 'invalid_input' },
  ])('refuses $checkInAt to $checkOutAt with $expectedCode', async ({ expectedCode, ...times }) => {
    const { member } = await createTestCompany();
    await createTestSession(member, '2027-01-12T09:00', '2027-01-12T10:00');
    await advanceTo('2027-01-12T12:00');

    expect((await postCorrection(member, times)).body.code).toBe(expectedCode);
  });

  it('refuses to approve times that overlap a session approved since', async () => {
    const { member, manager } = await createTestCompany();
    const [first, second] = [(await postCorrection(member)).body, (await postCorrection(member)).body];
    await postReview(manager, first);

    expect((await postReview(manager, second)).body.code).toBe('attendance_overlap');
  });

  it("refuses a correction of a colleague's session", async () => {
    const { member, agent } = await createTestCompany();
    const session = (await checkIn(member)).body;

    expect((await postCorrection(agent, { sessionId: session.id })).status).toBe(404);
  });

  it('keeps a manager from approving their own hours', async () => {
    const { manager } = await createTestCompany();

    expect((await postReview(manager, (await postCorrection(manager)).body)).status).toBe(403);
  });

  it("omits a manager's own correction from their review items", async () => {
    const { manager } = await createTestCompany();

    await postCorrection(manager);

    expect(await listReviewItems(manager)).toEqual([]);
  });

  it("applies an admin's own correction at once", async () => {
    const { admin } = await createTestCompany();

    expect((await postCorrection(admin)).body.status).toBe('approved');
  });

  it("tells the member of a manager's correction to their hours", async () => {
    const { manager, member } = await createTestCompany();

    await postCorrection(manager, { memberId: member.id });
    await runDueJobs();

    expect(await listNotifications(member)).toMatchObject([{ type: 'attendance_corrected' }]);
  });
});
