import { randomUUID } from 'node:crypto';
import { addDays, max, min } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { AttendanceSession } from '../attendance/attendance.schemas.ts';
import { scheduleFlagJob } from '../attendance/missing-check-out.service.ts';
import { buildCheckInValues } from '../attendance/session-times.service.ts';
import { insertSession, updateSessionRow } from '../attendance/sessions.repository.ts';
import { updateShiftArrivals } from '../shifts/shift-arrivals.repository.ts';
import { hasOverlappingSession } from './corrections.repository.ts';

type SessionValues = Pick<AttendanceSession, 'memberId' | 'checkInAt' | 'checkOutAt' | 'flag'>;

export async function assertNoOverlap(
  context: Context,
  session: AttendanceSession | null,
  values: Omit<SessionValues, 'flag'>,
): Promise<void> {
  if (await hasOverlappingSession(context, { ...values, sessionId: session?.id ?? null })) {
    throw new ApiError('attendance_overlap', 'checkInAt and checkOutAt overlap another session of the member.');
  }
}

/** Stores `values` in `session`, or in a new session without one, and returns its id. Requires the member's lock. */
export async function saveSessionValues(
  context: Context,
  timeZone: string,
  session: AttendanceSession | null,
  { memberId, checkInAt, checkOutAt, flag }: SessionValues,
): Promise<string> {
  const id = session?.id ?? randomUUID();
  const row = { ...buildCheckInValues(timeZone, checkInAt), checkOutAt, flag };
  if (session) await updateSessionRow(context, id, row);
  else await insertSession(context, { ...row, id, memberId });
  if (checkOutAt === null) scheduleFlagJob(context, memberId, row.cutoffAt);

  // The range covers the previous and the new times. Two days include the cutoff of an open session.
  const times = [checkInAt, checkOutAt, session?.checkInAt, session?.checkOutAt].filter((time) => time instanceof Date);
  updateShiftArrivals(context, [memberId], { start: min(times), end: addDays(max(times), 2) });
  return id;
}
