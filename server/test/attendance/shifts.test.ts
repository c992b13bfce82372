import { describe, expect, it } from 'vitest';
import { advanceTo, buildNewShift, checkIn, createTestShift } from '../factories/attendance.factory.ts';
import { createTestTeam } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

const DAILY_UNTIL_THURSDAY = { weekdays: [1, 2, 3, 4, 5], untilDate: '2027-01-14' };

async function listShiftStarts(member) {
  return (await member.client.get('/shifts')).body.items.map(({ start }) => start.slice(0, 16));
}

function postShift(company, overrides) {
  return company.manager.client.post('/shifts', buildNewShift(company, overrides));
}

async function copyPreviousWeek({ manager }, date = '2027-01-18') {
  return (await manager.client.post('/shifts/copy-week', { date })).body;
}

async function listNotificationTypes(member) {
  await runDueJobs();
  return (await listNotifications(member)).map(({ type }) => type).sort();
}

async function countLateEvents({ member }) {
  return (await listDomainEvents(member.id)).filter(({ type }) => type === 'member.late').length;
}

describe('planning shifts', () => {
  it("shows the week in the company's wall-clock time", async () => {
    const company = await createTestCompany({ timeZone: 'Asia/Kolkata' });
    await createTestShift(company, { date: '2027-01-17', startTime: '22:00', endTime: '06:00' });

    expect((await company.manager.client.get('/shifts/plan')).body.shifts).toMatchObject([
      { date: '2027-01-17', startTime: '22:00', endTime: '06:00', minutes: 480 },
    ]);
  });

  it.each([
    { date: '2027-01-12', startTime: '17:59', endTime: '20:00', expectedStatus: 409 },
    { date: '2027-01-11', startTime: '22:00', endTime: '10:01', expectedStatus: 409 },
    { date: '2027-01-12', startTime: '18:00', endTime: '20:00', expectedStatus: 200 },
    { date: '2027-01-13', startTime: '24:00', endTime: '20:00', expectedStatus: 400 },
    { date: '2027-03-28', startTime: '01:30', endTime: '02:00', expectedStatus: 400 },
  ])('returns $expectedStatus for $date $startTime to $endTime', async ({ expectedStatus, ...times }) => {
    const company = await createTestCompany();
    await createTestShift(company);

    expect((await postShift(company, times)).status).toBe(expectedStatus);
  });

  it('repeats at the same wall-clock time across a clock change', async () => {
    const company = await createTestCompany();

    await createTestShift(company, { date: '2027-03-26', repetition: { weekdays: [1, 5], untilDate: '2027-04-02' } });

    expect(await listShiftStarts(company.member)).toEqual(['2027-03-26T10:00', '2027-03-29T09:00', '2027-04-02T09:00']);
  });

  it('creates no repetition when one of them overlaps', async () => {
    const company = await createTestCompany();
    await createTestShift(company, { date: '2027-01-14', startTime: '12:00' });

    const response = await postShift(company, { repetition: DAILY_UNTIL_THURSDAY });

    expect(response.body).toMatchObject({ code: 'shift_overlap', details: { date: '2027-01-14' } });
    expect(await listShiftStarts(company.member)).toEqual(['2027-01-14T12:00']);
  });

  it('refuses to repeat for more than a year', async () => {
    const response = await postShift(await createTestCompany(), {
      repetition: { weekdays: [1], untilDate: '2028-02-01' },
    });

    expect(response.status).toBe(400);
  });

  it('returns the first result for a repeated request', async () => {
    const company = await createTestCompany();
    const { id, repetition } = await createTestShift(company, { repetition: DAILY_UNTIL_THURSDAY });

    expect((await postShift(company, { id, repetition })).body).toEqual({ shiftCount: 3 });
  });

  it("refuses the id of another company's shift", async () => {
    const { id } = await createTestShift(await createTestCompany());

    expect((await postShift(await createTestCompany(), { id })).body.code).toBe('id_conflict');
  });

  it('moves a shift to times that overlap its own', async () => {
    const company = await createTestCompany();
    const shift = await createTestShift(company);

    await company.manager.client.put(shift.path, { ...shift, startTime: '11:00' });

    expect(await listShiftStarts(company.member)).toEqual(['2027-01-12T11:00']);
  });

  it('keeps a shift whose edit would overlap another', async () => {
    const company = await createTestCompany();
    const shift = await createTestShift(company);
    await createTestShift(company, { date: '2027-01-13' });

    await company.manager.client.put(shift.path, { ...shift, date: '2027-01-13' });

    expect(await listShiftStarts(company.member)).toEqual(['2027-01-12T10:00', '2027-01-13T10:00']);
  });

  it.each([
    { scope: 'single', expectedStarts: ['2027-01-12T10:00', '2027-01-14T10:00'] },
    { scope: 'series', expectedStarts: ['2027-01-12T10:00'] },
  ])('deletes the second of three repetitions with the scope $scope', async ({ scope, expectedStarts }) => {
    const company = await createTestCompany();
    await createTestShift(company, { repetition: DAILY_UNTIL_THURSDAY });
    const { id } = (await company.member.client.get('/shifts')).body.items[1];

    await company.manager.client.delete(`/shifts/${id}?scope=${scope}`);

    expect(await listShiftStarts(company.member)).toEqual(expectedStarts);
  });
});

describe('copying the previous week', () => {
  it('keeps wall-clock times across a clock change', async () => {
    const company = await createTestCompany();
    await createTestShift(company, { date: '2027-03-23' });

    await copyPreviousWeek(company, '2027-04-01');

    expect(await listShiftStarts(company.member)).toEqual(['2027-03-23T10:00', '2027-03-30T09:00']);
  });

  it('skips the copies that would overlap', async () => {
    const company = await createTestCompany();
    await createTestShift(company, { repetition: DAILY_UNTIL_THURSDAY });
    await createTestShift(company, { date: '2027-01-20', startTime: '12:00' });

    expect(await copyPreviousWeek(company)).toEqual({ copiedCount: 2, skippedCount: 1 });
  });

  it('leaves out disabled members', async () => {
    const company = await createTestCompany();
    await createTestShift(company);
    await company.admin.client.patch(`/members/${company.member.id}`, { status: 'disabled' });

    expect(await copyPreviousWeek(company)).toEqual({ copiedCount: 0, skippedCount: 0 });
  });

  it("leaves out other teams' shifts", async () => {
    const company = await createTestCompany();
    const { id: teamId } = await createTestTeam(company, [company.agent]);
    for (const { id } of [company.agent, company.member]) await createTestShift(company, { memberId: id });

    const response = await company.manager.client.post('/shifts/copy-week', { date: '2027-01-18', teamId });

    expect(response.body).toEqual({ copiedCount: 1, skippedCount: 0 });
  });
});

describe('shift notifications', () => {
  it('sends one for a whole repetition', async () => {
    const company = await createTestCompany();

    await createTestShift(company, { repetition: DAILY_UNTIL_THURSDAY });
    await runDueJobs();

    expect(await listNotifications(company.member)).toMatchObject([
      { type: 'shift_added', preview: expect.stringMatching(/12 Jan.*10:00.*18:00 \(\+2\)/) },
    ]);
  });

  it('tells the member of new times', async () => {
    const company = await createTestCompany();
    const shift = await createTestShift(company);

    await company.manager.client.put(shift.path, { ...shift, endTime: '19:00' });

    expect(await listNotificationTypes(company.member)).toEqual(['shift_added', 'shift_changed']);
  });

  it('tells both members of a reassignment', async () => {
    const company = await createTestCompany();
    const shift = await createTestShift(company);

    await company.manager.client.put(shift.path, { ...shift, memberId: company.agent.id });

    expect(await listNotificationTypes(company.member)).toEqual(['shift_added', 'shift_removed']);
    expect(await listNotificationTypes(company.agent)).toEqual(['shift_added']);
  });

  it('sends none for a shift that has ended', async () => {
    const company = await createTestCompany();

    await createTestShift(company, { date: '2027-01-11' });

    expect(await listNotificationTypes(company.member)).toEqual([]);
  });
});

describe('the late event', () => {
  it.each([
    { checkInTime: '10:05', expectedCount: 0 },
    { checkInTime: '10:06', expectedCount: 1 },
  ])('is recorded $expectedCount times after a check-in at $checkInTime', async ({ checkInTime, expectedCount }) => {
    const company = await createTestCompany();
    await createTestShift(company);
    clock.setTime(`2027-01-12T${checkInTime}Z`);
    await checkIn(company.member);

    await advanceTo('2027-01-12T10:30');

    expect(await countLateEvents(company)).toBe(expectedCount);
  });

  it('follows a shift that was moved', async () => {
    const company = await createTestCompany();
    const shift = await createTestShift(company);
    await company.manager.client.put(shift.path, { ...shift, startTime: '12:00' });

    await advanceTo('2027-01-12T12:05');

    expect(await countLateEvents(company)).toBe(0);
  });

  it('is not recorded for a disabled member', async () => {
    const company = await createTestCompany();
    await createTestShift(company);
    await company.admin.client.patch(`/members/${company.member.id}`, { status: 'disabled' });

    await advanceTo('2027-01-12T10:30');

    expect(await countLateEvents(company)).toBe(0);
  });

  it('is not recorded for a shift that was planned after its start', async () => {
    const company = await createTestCompany();
    await createTestShift(company, { startTime: '08:00' });

    await advanceTo('2027-01-12T10:30');

    expect(await countLateEvents(company)).toBe(0);
  });
});
