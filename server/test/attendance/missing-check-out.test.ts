import { describe, expect, it } from 'vitest';
import { advanceTo, checkIn, checkOut, createTestShift, getToday, getWeek } from '../factories/attendance.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { clock } from '../support/test-server.ts';

async function createOpenSession(companyOverrides = {}) {
  const company = await createTestCompany(companyOverrides);
  await checkIn(company.member);
  return company;
}

async function createNightSession({ checkInTime = '2027-01-12T22:00', ...shiftOverrides } = {}) {
  const company = await createTestCompany();
  await createTestShift(company, { startTime: '22:00', endTime: '06:00', ...shiftOverrides });
  await checkIn(company.member, checkInTime);
  return company;
}

describe('a session that is open at 23:59', () => {
  it.each([
    { timeZone: 'Europe/London', time: '2027-01-12T23:58:59', expectedFlag: null },
    { timeZone: 'Europe/London', time: '2027-01-12T23:59', expectedFlag: 'missing_check_out' },
    { timeZone: 'Europe/Madrid', time: '2027-01-12T22:59', expectedFlag: 'missing_check_out' },
    { timeZone: 'America/New_York', time: '2027-01-13T04:58', expectedFlag: null },
  ])('stays open with the flag $expectedFlag at $time UTC in $timeZone', async ({ timeZone, time, expectedFlag }) => {
    const { member } = await createOpenSession({ timeZone });

    await advanceTo(time);

    expect((await getToday(member)).sessions).toMatchObject([{ checkOutAt: null, flag: expectedFlag }]);
  });

  it.each([
    { role: 'member', expectedTypes: ['check_out_missed'] },
    { role: 'manager', expectedTypes: ['member_check_out_missed'] },
    { role: 'agent', expectedTypes: [] },
  ])('sends the $role $expectedTypes', async ({ role, expectedTypes }) => {
    const company = await createOpenSession();

    await advanceTo('2027-01-13T08:00');

    expect((await listNotifications(company[role])).map(({ type }) => type)).toEqual(expectedTypes);
  });

  it('stays outside the totals after a late check-out', async () => {
    const { member } = await createOpenSession();

    await checkOut(member, '2027-01-13T08:00');

    expect((await getWeek(member)).workedMinutes).toBe(0);
  });

  it('is flagged by the check-out when the job has not run', async () => {
    const { member } = await createOpenSession();
    clock.setTime('2027-01-13T08:00Z');

    expect((await checkOut(member)).body.flag).toBe('missing_check_out');
  });

  it('no longer shows its member as checked in', async () => {
    const { agent } = await createOpenSession();

    await advanceTo('2027-01-13T08:00');

    expect((await agent.client.get('/attendance/checked-in')).body.memberIds).toEqual([]);
  });

  it("is not the arrival for the next day's shift", async () => {
    const company = await createOpenSession();
    await createTestShift(company, { date: '2027-01-13' });

    await checkOut(company.member, '2027-01-13T12:00');

    expect((await getWeek(company.member)).days[2].missedShifts).toHaveLength(1);
  });
});

describe('a scheduled night shift', () => {
  it('notifies nobody while it runs', async () => {
    const { member, manager } = await createNightSession();

    await advanceTo('2027-01-13T08:00');

    expect([...(await listNotifications(member, 'check_out_missed')), ...(await listNotifications(manager))]).toEqual(
      [],
    );
  });

  it('notifies the managers two hours after its end', async () => {
    const { manager } = await createNightSession();
    await advanceTo('2027-01-13T02:00');

    await advanceTo('2027-01-13T08:01');

    expect(await listNotifications(manager)).toMatchObject([{ type: 'member_check_out_missed' }]);
  });

  it('keeps its member checked in after midnight', async () => {
    const { member } = await createNightSession();

    await advanceTo('2027-01-13T02:00');

    expect((await member.client.get('/attendance/checked-in')).body.memberIds).toEqual([member.id]);
  });

  it.each([
    { time: '2027-01-13T01:00', expectedFlag: null },
    { time: '2027-01-13T08:00', expectedFlag: null },
    { time: '2027-01-13T08:01', expectedFlag: 'missing_check_out' },
  ])('leaves the flag $expectedFlag after a check-out at $time', async ({ time, expectedFlag }) => {
    const { member } = await createNightSession();

    expect((await checkOut(member, time)).body.flag).toBe(expectedFlag);
  });

  it.each([
    { checkInTime: '2027-01-12T17:59', expectedFlag: 'missing_check_out' },
    { checkInTime: '2027-01-12T18:00', expectedFlag: null },
  ])('leaves the flag $expectedFlag after a check-in at $checkInTime', async ({ checkInTime, expectedFlag }) => {
    const { member } = await createNightSession({ checkInTime });

    expect((await checkOut(member, '2027-01-13T06:00')).body.flag).toBe(expectedFlag);
  });

  it('does not cover a session left open from the previous night', async () => {
    const repetition = { weekdays: [3], untilDate: '2027-01-13' };
    const { member } = await createNightSession({ repetition, checkInTime: '2027-01-13T02:30' });

    expect((await checkOut(member, '2027-01-14T06:00')).body.flag).toBe('missing_check_out');
  });

  it('covers a session that spans a double shift', async () => {
    const company = await createNightSession({ checkInTime: '2027-01-12T14:00' });
    await createTestShift(company, { startTime: '14:00', endTime: '22:00' });

    expect((await checkOut(company.member, '2027-01-13T06:00')).body.flag).toBeNull();
  });

  it('can start at midnight, after its member has checked in', async () => {
    const shift = { date: '2027-01-13', startTime: '00:00', endTime: '08:00' };
    const { member } = await createNightSession({ ...shift, checkInTime: '2027-01-12T23:50' });

    expect((await checkOut(member, '2027-01-13T08:00')).body).toMatchObject({ flag: null, lateMinutes: 0 });
  });
});
