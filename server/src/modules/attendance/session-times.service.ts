import { addHours, max } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { addDaysToDate, convertToInstant, getLocalDate } from '../shifts/company-days.ts';
import { NIGHT_SHIFT_LEAD_HOURS, updateShiftArrivals } from '../shifts/shift-arrivals.repository.ts';

const CUTOFF_CLOCK_TIME = '23:59';

interface CheckInValues {
  checkInAt: Date;
  date: string;
  cutoffAt: Date;
}

/** Returns `checkInAt` with the columns that derive from it. */
export function buildCheckInValues(timeZone: string, checkInAt: Date): CheckInValues {
  const date = getLocalDate(timeZone, checkInAt);
  const cutoffAt = convertToInstant(timeZone, date, CUTOFF_CLOCK_TIME);
  if (checkInAt < cutoffAt) return { checkInAt, date, cutoffAt };
  return { checkInAt, date, cutoffAt: convertToInstant(timeZone, addDaysToDate(date, 1), CUTOFF_CLOCK_TIME) };
}

/** Recalculates the arrival of every shift that the session overlaps, or overlapped while it was open. */
export function updateSessionArrivals(
  context: Context,
  session: { memberId: string; checkInAt: Date; cutoffAt: Date; checkOutAt?: Date | null },
): void {
  const { memberId, checkInAt, cutoffAt, checkOutAt } = session;
  const end = max([addHours(cutoffAt, NIGHT_SHIFT_LEAD_HOURS), checkOutAt ?? cutoffAt]);
  updateShiftArrivals(context, [memberId], { start: checkInAt, end });
}
