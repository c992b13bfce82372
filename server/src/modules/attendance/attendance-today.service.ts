import type { RequestContext } from '../../infrastructure/context.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { convertToTimeRange, getLocalDate } from '../shifts/company-days.ts';
import { findNextShift, selectOverlappingShifts } from '../shifts/shifts.repository.ts';
import type { Shift } from '../shifts/shifts.schemas.ts';
import type { AttendanceToday } from './attendance.schemas.ts';
import { selectCurrentSessions } from './sessions.repository.ts';

/** `shifts` overlap the day that begins at `dayStart`, in ascending order. */
function findCurrentShift(shifts: Shift[], dayStart: Date, now: Date): Shift | undefined {
  return shifts.find(({ end }) => end > now) ?? shifts.findLast(({ start }) => start >= dayStart);
}

export async function getAttendanceToday(context: RequestContext): Promise<AttendanceToday> {
  const now = context.clock.now();
  const { timeZone } = await selectCurrentCompany(context);
  const date = getLocalDate(timeZone, now);
  const dayRange = convertToTimeRange(timeZone, { fromDate: date, toDate: date });

  const [sessions, shifts, nextShift] = await Promise.all([
    selectCurrentSessions(context, context.actor.id, date),
    selectOverlappingShifts(context, context.actor.id, dayRange),
    findNextShift(context, context.actor.id),
  ]);

  // Overtime after a night shift still belongs to that shift.
  const isOnNightShift = sessions.some(({ flag }) => flag === 'night_shift');
  const shift = isOnNightShift ? shifts.findLast(({ start }) => start <= now) : undefined;
  return {
    date,
    sessions,
    shift: shift ?? findCurrentShift(shifts, dayRange.start, now) ?? null,
    nextShift: nextShift ?? null,
  };
}
