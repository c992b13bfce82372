import { randomUUID } from 'node:crypto';
import { CURRENT_MEMBER_ID } from './member.factory';

const DATE = '2020-01-14';

/** A time on the factories' day, in the time zone of the test run. */
export function getTimeAt(clockTime) {
  return new Date(`${DATE}T${clockTime}`).toISOString();
}

export function buildSession(overrides = {}) {
  return {
    id: randomUUID(),
    memberId: CURRENT_MEMBER_ID,
    date: DATE,
    checkInAt: getTimeAt('10:00'),
    checkOutAt: getTimeAt('11:30'),
    source: 'app',
    minutes: 90,
    flag: null,
    lateMinutes: null,
    hasPendingCorrection: false,
    ...overrides,
  };
}

export function buildOpenSession(overrides = {}) {
  return buildSession({ checkInAt: new Date().toISOString(), checkOutAt: null, minutes: null, ...overrides });
}

export function buildToday(sessions = []) {
  return { date: DATE, shift: null, nextShift: null, sessions };
}

export function buildWeek(sessions = []) {
  const totals = { workedMinutes: 0, scheduledMinutes: 480 };
  const day = { ...totals, date: DATE, sessions, missedShifts: [], requestedSessions: [] };
  return { ...totals, fromDate: '2020-01-13', toDate: '2020-01-19', days: [day] };
}

export function buildCorrection(overrides = {}) {
  return {
    id: randomUUID(),
    memberId: CURRENT_MEMBER_ID,
    sessionId: null,
    authorId: CURRENT_MEMBER_ID,
    reason: 'My phone was off.',
    originalCheckInAt: null,
    originalCheckOutAt: null,
    checkInAt: getTimeAt('10:00'),
    checkOutAt: getTimeAt('18:00'),
    status: 'pending',
    createdAt: getTimeAt('19:00'),
    reviewerId: null,
    reviewNote: null,
    reviewedAt: null,
    ...overrides,
  };
}

export function buildMemberAttendance(overrides = {}) {
  const times = { shiftStart: null, checkInAt: null, checkOutAt: null, lateMinutes: null, workedMinutes: 0 };
  return { id: randomUUID(), name: 'Daniel Kim', status: 'off', ...times, ...overrides };
}
