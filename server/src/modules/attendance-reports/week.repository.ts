import type { Context } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import { buildCorrectionQuery } from '../attendance-corrections/corrections.repository.ts';
import type { Correction } from '../attendance-corrections/corrections.schemas.ts';
import type { AttendanceSession } from '../attendance/attendance.schemas.ts';
import { buildSessionQuery } from '../attendance/sessions.repository.ts';
import type { DateRange, TimeRange } from '../shifts/company-days.ts';
import { buildAbsenceCondition } from '../shifts/shift-arrivals.repository.ts';
import { buildShiftQuery } from '../shifts/shifts.repository.ts';
import type { Shift } from '../shifts/shifts.schemas.ts';

type MemberTimeRange = TimeRange & { memberId: string };

const sessionsQuery = new PreparedQuery(
  (context, { memberId, fromDate, toDate }: Placeholders<DateRange & { memberId: string }>) =>
    buildSessionQuery(context)
      .where('memberId', '=', memberId)
      .where('date', '>=', fromDate)
      .where('date', '<=', toDate)
      .orderBy('checkInAt'),
);

export function selectSessions(context: Context, memberId: string, range: DateRange): Promise<AttendanceSession[]> {
  return sessionsQuery.execute(context, { memberId, ...range });
}

const startingShiftsQuery = new PreparedQuery((context, { memberId, start, end }: Placeholders<MemberTimeRange>) =>
  buildShiftQuery(context)
    .select(buildAbsenceCondition(context.clock.now()).as('isMissed'))
    .where('memberId', '=', memberId)
    .where('startAt', '>=', start)
    .where('startAt', '<', end),
);

export function selectStartingShifts(
  context: Context,
  memberId: string,
  range: TimeRange,
): Promise<(Shift & { isMissed: boolean })[]> {
  return startingShiftsQuery.execute(context, { memberId, ...range });
}

const requestedSessionsQuery = new PreparedQuery((context, { memberId, start, end }: Placeholders<MemberTimeRange>) =>
  buildCorrectionQuery(context)
    .where('memberId', '=', memberId)
    .where('sessionId', 'is', null)
    .where('checkInAt', '>=', start)
    .where('checkInAt', '<', end)
    .orderBy('checkInAt'),
);

export function selectRequestedSessions(context: Context, memberId: string, range: TimeRange): Promise<Correction[]> {
  return requestedSessionsQuery.execute(context, { memberId, ...range });
}
