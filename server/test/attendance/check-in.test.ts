import { describe, expect, it } from 'vitest';
import {
  advanceTo,
  checkIn,
  checkOut,
  createTestSession,
  createTestShift,
  getToday,
  getWeek,
} from '../factories/attendance.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { clock, START_TIME } from '../support/test-server.ts';

describe('check-in and check-out', () => {
  it("records the server's time, whatever the client sends", async () => {
    const { member } = await createTestCompany();

    const response = await member.client.post('/attendance/check-in', { checkInAt: '2027-01-12T06:00:00.000Z' });

    expect(response.body).toMatchObject({ checkInAt: START_TIME, checkOutAt: null, source: 'app', minutes: null });
  });

  it('refuses a check-in while a session is open', async () => {
    const { member } = await createTestCompany();
    await checkIn(member);

    expect(await checkIn(member)).toMatchObject({ status: 409, body: { code: 'already_checked_in' } });
  });

  it('accepts one of several concurrent check-ins', async () => {
    const { member } = await createTestCompany();

    const responses = await Promise.all([checkIn(member), checkIn(member), checkIn(member)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('refuses a check-out without an open session', async () => {
    const { member } = await createTestCompany();

    expect(await checkOut(member)).toMatchObject({ status: 409, body: { code: 'not_checked_in' } });
  });

  it.each([
    { duration: { minutes: 90 }, expectedMinutes: 90 },
    { duration: { minutes: 90, seconds: 59 }, expectedMinutes: 90 },
    { duration: { seconds: 59 }, expectedMinutes: 0 },
    { duration: { seconds: -2 }, expectedMinutes: 0 },
  ])('counts $duration as $expectedMinutes minutes', async ({ duration, expectedMinutes }) => {
    const { member } = await createTestCompany();
    await checkIn(member);
    clock.advanceTime(duration);

    expect((await checkOut(member)).body.minutes).toBe(expectedMinutes);
  });

  it('shows every member who is in', async () => {
    const { member, agent, manager } = await createTestCompany();
    await checkIn(agent);
    await createTestSession(manager, '2027-01-12T09:00', '2027-01-12T10:00');

    expect((await member.client.get('/attendance/checked-in')).body).toEqual({ memberIds: [agent.id] });
  });
});

describe("today's shift", () => {
  it.each([
    { time: '2027-01-12T09:00', expectedStart: '2027-01-12T10:00:00.000Z' },
    { time: '2027-01-12T13:00', expectedStart: '2027-01-12T22:00:00.000Z' },
    { time: '2027-01-13T02:00', expectedStart: '2027-01-12T22:00:00.000Z' },
    { time: '2027-01-13T07:00', expectedStart: undefined },
  ])('at $time starts at $expectedStart', async ({ time, expectedStart }) => {
    const company = await createTestCompany();
    await createTestShift(company, { startTime: '10:00', endTime: '12:00' });
    await createTestShift(company, { startTime: '22:00', endTime: '06:00' });

    await advanceTo(time);

    expect((await getToday(company.member)).shift?.start).toBe(expectedStart);
  });

  it('stays the night shift during its overtime', async () => {
    const company = await createTestCompany();
    const repetition = { weekdays: [3], untilDate: '2027-01-13' };
    const shift = await createTestShift(company, { startTime: '22:00', endTime: '06:00', repetition });
    await checkIn(company.member, '2027-01-12T22:00');

    await advanceTo('2027-01-13T06:30');

    expect((await getToday(company.member)).shift.id).toBe(shift.id);
  });

  it('stays the night shift during overtime that follows a break after midnight', async () => {
    const company = await createTestCompany();
    const shift = await createTestShift(company, { startTime: '22:00', endTime: '06:00' });
    await checkIn(company.member, '2027-01-13T02:30');

    await advanceTo('2027-01-13T06:30');

    expect((await getToday(company.member)).shift.id).toBe(shift.id);
  });

  it('is the midnight shift that its member checked in early for', async () => {
    const company = await createTestCompany();
    const shift = await createTestShift(company, { date: '2027-01-13', startTime: '00:00', endTime: '08:00' });

    await checkIn(company.member, '2027-01-12T23:50');

    expect((await getToday(company.member)).shift.id).toBe(shift.id);
  });
});

describe("today's sessions", () => {
  it.each([
    { time: '2027-01-13T02:15', expectedMinutes: [240] },
    { time: '2027-01-13T07:00', expectedMinutes: [] },
  ])('have $expectedMinutes minutes of a 22:00 to 06:00 shift at $time', async ({ time, expectedMinutes }) => {
    const company = await createTestCompany();
    await createTestShift(company, { startTime: '22:00', endTime: '06:00' });
    await createTestSession(company.member, '2027-01-12T22:00', '2027-01-13T02:00');

    await advanceTo(time);

    expect((await getToday(company.member)).sessions.map(({ minutes }) => minutes)).toEqual(expectedMinutes);
  });
});

describe('the week', () => {
  it('totals each day from Monday to Sunday', async () => {
    const { member } = await createTestCompany();
    await createTestSession(member, '2027-01-12T09:00', '2027-01-12T12:00');
    await createTestSession(member, '2027-01-12T13:00', '2027-01-12T14:30');
    await createTestSession(member, '2027-01-17T09:00', '2027-01-17T10:00');
    await createTestSession(member, '2027-01-18T09:00', '2027-01-18T10:00');

    const week = await getWeek(member);

    expect(week.days.map(({ workedMinutes }) => workedMinutes)).toEqual([0, 270, 0, 0, 0, 0, 60]);
    expect(week.workedMinutes).toBe(330);
  });

  it("counts a session on its check-in day in the company's time zone", async () => {
    const { member } = await createTestCompany({ timeZone: 'Pacific/Auckland' });

    const session = await createTestSession(member, '2027-01-12T20:00', '2027-01-12T21:00');

    expect(session.date).toBe('2027-01-13');
  });

  it.each([
    { date: '2026-10-24', checkInTime: '2026-10-24T21:00', checkOutTime: '2026-10-25T06:00', expectedMinutes: 540 },
    { date: '2027-03-27', checkInTime: '2027-03-27T22:00', checkOutTime: '2027-03-28T05:00', expectedMinutes: 420 },
  ])('counts the night of the clock change on $date as $expectedMinutes minutes', async (night) => {
    clock.setTime(`${night.date}T09:00Z`);
    const company = await createTestCompany();
    await createTestShift(company, { date: night.date, startTime: '22:00', endTime: '06:00' });
    await createTestSession(company.member, night.checkInTime, night.checkOutTime);

    const saturday = (await getWeek(company.member, night.date)).days[5];

    expect(saturday).toMatchObject({ workedMinutes: night.expectedMinutes, scheduledMinutes: night.expectedMinutes });
  });

  it('lists a shift without a check-in as missed', async () => {
    const company = await createTestCompany();
    const shift = await createTestShift(company);

    await advanceTo('2027-01-12T11:00');

    expect((await getWeek(company.member)).days[1].missedShifts).toMatchObject([{ id: shift.id }]);
  });

  it.each([
    { role: 'agent', expectedStatus: 404 },
    { role: 'manager', expectedStatus: 200 },
  ])("returns $expectedStatus when the $role reads a colleague's week", async ({ role, expectedStatus }) => {
    const company = await createTestCompany();

    const response = await company[role].client.get(`/attendance/week?memberId=${company.member.id}`);

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['2027-02-30', '9999-12-31', '0001-01-01'])('refuses the date %s', async (date) => {
    const { member } = await createTestCompany();

    expect((await member.client.get(`/attendance/week?date=${date}`)).status).toBe(400);
  });
});
