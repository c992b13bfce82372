import { addDays } from 'date-fns/addDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { set } from 'date-fns/set';
import type { AttendanceSession } from '@/infrastructure/api/generated';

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

/** Returns `day` with the hours and minutes of `clockTime`. */
export function setClockTime(day: Date, clockTime: Date): Date {
  return set(day, { hours: clockTime.getHours(), minutes: clockTime.getMinutes(), seconds: 0, milliseconds: 0 });
}

/** Returns the first time after `checkInAt` that has the hours and minutes of `clockTime`. */
export function resolveCheckOutTime(checkInAt: Date, clockTime: Date): Date {
  const sameDayTime = setClockTime(checkInAt, clockTime);
  return sameDayTime > checkInAt ? sameDayTime : addDays(sameDayTime, 1);
}
