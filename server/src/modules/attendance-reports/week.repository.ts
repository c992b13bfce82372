import type { Context } from '../../infrastructure/context.ts';
import { buildCorrectionQuery } from '../attendance-corrections/corrections.repository.ts';
import type { Correction } from '../attendance-corrections/corrections.schemas.ts';
import type { AttendanceSession } from '../attendance/attendance.schemas.ts';
import { buildSessionQuery } from '../attendance/sessions.repository.ts';
import type { DateRange, TimeRange } from '../shifts/company-days.ts';
import { buildAbsenceCondition } from '../shifts/shift-arrivals.repository.ts';
import { buildShiftQuery } from '../shifts/shifts.repository.ts';
import type { Shift } from '../shifts/shifts.schemas.ts';

export function selectSessions(context: Context, memberId: string, range: DateRange): Promise<AttendanceSession[]> {
  return buildSessionQuery(context)
    .where('memberId', '=', memberId)
    .where('date', '>=', range.fromDate)
    .where('date', '<=', range.toDate)
    .orderBy('checkInAt')
    .execute();
}

export function selectStartingShifts(
  context: Context,
  memberId: string,
  range: TimeRange,
): Promise<(Shift & { isMissed: boolean })[]> {
  return buildShiftQuery(context)
    .select(buildAbsenceCondition(context.clock.now()).as('isMissed'))
    .where('memberId', '=', memberId)
    .where('startAt', '>=', range.start)
    .where('startAt', '<', range.end)
    .execute();
}

export function selectRequestedSessions(context: Context, memberId: string, range: TimeRange): Promise<Correction[]> {
  return buildCorrectionQuery(context)
    .where('memberId', '=', memberId)
    .where('sessionId', 'is', null)
    .where('checkInAt', '>=', range.start)
    .where('checkInAt', '<', range.end)
    .orderBy('checkInAt')
    .execute();
}
