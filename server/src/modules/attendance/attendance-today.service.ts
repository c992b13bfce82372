import { addHours } from 'date-fns';
import type { RequestContext } from '../../infrastructure/context.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { addDaysToDate, convertToTimeRange, getLocalDate } from '../shifts/company-days.ts';
import { NIGHT_SHIFT_LEAD_HOURS } from '../shifts/shift-arrivals.repository.ts';
import { findNextShift, selectOverlappingShifts } from '../shifts/shifts.repository.ts';
import type { Shift } from '../shifts/shifts.schemas.ts';
import type { AttendanceSession, AttendanceToday } from './attendance.schemas.ts';
import { selectRecentSessions } from './sessions.repository.ts';

/** `shifts` overlap the day that begins at `dayStart`, in ascending order. */
function findCurrentShift(shifts: Shift[], dayStart: Date, now: Date): Shift | undefined {
  return shifts.find(({ end }) => end > now) ?? shifts.findLast(({ start }) => start >= dayStart);
}

/** Returns the shift that the running session belongs to, which includes its overtime and an early check-in. */
function findAttendedShift(
  sessions: AttendanceSession[],
  shifts: Shift[],
  nextShift: Shift | undefined,
  now: Date,
): Shift | undefined {
  const session = sessions.find(({ checkOutAt, flag }) => checkOutAt === null && flag !== 'missing_check_out');
  if (!session) return undefined;

  const startedShift = shifts.findLast(({ start, end }) => start <= now && end > session.checkInAt);
  if (startedShift) return startedShift;
  return nextShift && nextShift.start <= addHours(now, NIGHT_SHIFT_LEAD_HOURS) ? nextShift : undefined;
}

/** A closed session of the previous day is current when it is part of `shift`, as before a break in a night shift. */
function isCurrentSession(session: AttendanceSession, date: string, shift: Shift | undefined): boolean {
  if (session.date === date || session.checkOutAt === null) return true;
  return shift !== undefined && session.flag === null && session.checkOutAt > shift.start;
}

export async function getAttendanceToday(context: RequestContext): Promise<AttendanceToday> {
  const now = context.clock.now();
  const { timeZone } = await selectCurrentCompany(context);
  const date = getLocalDate(timeZone, now);
  const dayRange = convertToTimeRange(timeZone, { fromDate: date, toDate: date });
  const [sessions, shifts, nextShift] = await Promise.all([
    selectRecentSessions(context, context.actor.id, addDaysToDate(date, -1)),
    selectOverlappingShifts(context, context.actor.id, dayRange),
    findNextShift(context, context.actor.id),
  ]);

  const shift = findAttendedShift(sessions, shifts, nextShift, now) ?? findCurrentShift(shifts, dayRange.start, now);
  return {
    date,
    sessions: sessions.filter((session) => isCurrentSession(session, date, shift)),
    shift: shift ?? null,
    nextShift: nextShift ?? null,
  };
}
