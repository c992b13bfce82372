import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

/** Sets the clock to a UTC time, which in January is the test company's time too, and runs the due jobs. */
export async function advanceTo(time) {
  clock.setTime(`${time}Z`);
  await runDueJobs();
}

export async function checkIn(member, time = undefined) {
  if (time) await advanceTo(time);
  return member.client.post('/attendance/check-in');
}

export async function checkOut(member, time = undefined) {
  if (time) await advanceTo(time);
  return member.client.post('/attendance/check-out');
}

export async function createTestSession(member, checkInTime?, checkOutTime?) {
  await checkIn(member, checkInTime);
  return (await checkOut(member, checkOutTime)).body;
}

export async function getToday(member) {
  return (await member.client.get('/attendance/today')).body;
}

export async function getWeek(member, date = '2027-01-12') {
  return (await member.client.get(`/attendance/week?date=${date}`)).body;
}

/** By default, a shift of the company's member that starts an hour after the tests' start time. */
export function buildNewShift(company, overrides = {}) {
  const times = { date: '2027-01-12', startTime: '10:00', endTime: '18:00' };
  return { id: randomUUID(), memberId: company.member.id, ...times, ...overrides };
}

export async function createTestShift(company, overrides = {}) {
  const shift = buildNewShift(company, overrides);
  const response = await company.manager.client.post('/shifts', shift);
  if (response.status !== 200) throw new Error(`POST /shifts returned ${response.status}: ${response.text}`);
  return { ...shift, path: `/shifts/${shift.id}` };
}

/** By default, it adds a session of two hours that ended an hour ago. */
export function buildNewCorrection(member, overrides = {}) {
  return {
    id: randomUUID(),
    memberId: member.id,
    sessionId: null,
    checkInAt: subHours(clock.now(), 3).toISOString(),
    checkOutAt: subHours(clock.now(), 1).toISOString(),
    reason: 'My phone was off.',
    ...overrides,
  };
}

export function postCorrection(member, overrides = {}) {
  return member.client.post('/attendance/corrections', buildNewCorrection(member, overrides));
}

export function postReview(manager, correction, review = { status: 'approved' }) {
  return manager.client.post(`/attendance/corrections/${correction.id}/review`, review);
}
