import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isAfter } from 'date-fns/isAfter';
import { min } from 'date-fns/min';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';
import type { AttendanceSession, Shift } from '@/infrastructure/api/generated';

export const TOTAL_REFRESH_INTERVAL_MS = 5000;
const DEFAULT_SESSION_HOURS = 8;

export function isSessionOpen({ checkOutAt }: AttendanceSession): boolean {
  return checkOutAt === null;
}

/** A session takes one correction at a time. With another one pending, a plain check-out closes it instead. */
export function isEndTimeNeeded({ checkOutAt, flag, hasPendingCorrection }: AttendanceSession): boolean {
  return checkOutAt === null && flag === 'missing_check_out' && !hasPendingCorrection;
}

export function isSessionRunning({ checkOutAt, flag }: AttendanceSession): boolean {
  return checkOutAt === null && flag !== 'missing_check_out';
}

/** A running session counts until `now`. One whose check-out is missing counts as 0 until a manager reviews it. */
export function getWorkedMinutes(sessions: AttendanceSession[], now: Date): number {
  return sessions
    .filter(({ flag }) => flag !== 'missing_check_out')
    .map(({ minutes, checkInAt }) => minutes ?? Math.max(0, differenceInMinutes(now, checkInAt)))
    .reduce((totalMinutes, minutes) => totalMinutes + minutes, 0);
}

/** Leaves out the sessions that ended before `shift`, such as the second half of the previous night's. */
export function getShiftProgressPercent(shift: Shift, sessions: AttendanceSession[], now: Date): number {
  const shiftSessions = sessions.filter(({ checkOutAt }) => isAfter(checkOutAt ?? now, shift.start));
  return Math.min(100, (getWorkedMinutes(shiftSessions, now) / differenceInMinutes(shift.end, shift.start)) * 100);
}

export function getDefaultCheckOutTime(checkInAt: string): Date {
  return min([roundToNearestMinutes(addHours(checkInAt, DEFAULT_SESSION_HOURS), { nearestTo: 30 }), new Date()]);
}

/** Returns the first time after `checkInAt` that has the hours and minutes of `clockTime`. */
export function resolveCheckOutTime(checkInAt: Date, clockTime: Date): Date {
  const sameDayTime = set(checkInAt, {
    hours: clockTime.getHours(),
    minutes: clockTime.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
  return sameDayTime > checkInAt ? sameDayTime : addDays(sameDayTime, 1);
}
