import { differenceInMinutes, max } from 'date-fns';
import type { RequestContext } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { emitAttendanceChanged } from '../attendance/attendance.events.ts';
import { assertCanViewAttendance, canReviewAttendance } from '../attendance/attendance.policy.ts';
import type { AttendanceSession } from '../attendance/attendance.schemas.ts';
import { getSession } from '../attendance/attendance.service.ts';
import { lockMember } from '../shifts/member-lock.repository.ts';
import {
  findCorrection,
  insertCorrection,
  selectSessionCorrections,
  updateCorrectionRow,
} from './corrections.repository.ts';
import {
  type AttendanceRecord,
  type Correction,
  type CorrectionReview,
  MAX_SESSION_MINUTES,
  type NewCorrection,
} from './corrections.schemas.ts';
import { assertNoOverlap, saveSessionValues } from './session-correction.service.ts';

async function getCorrection(context: RequestContext, correctionId: string): Promise<Correction> {
  return requireRecord(await findCorrection(context, correctionId), 'Attendance correction');
}

/** `recordId` is the id of a session or of one of its corrections. */
export async function getAttendanceRecord(context: RequestContext, recordId: string): Promise<AttendanceRecord> {
  const correction = await findCorrection(context, recordId);
  const sessionId = correction ? correction.sessionId : recordId;
  const session = sessionId === null ? null : await getSession(context, sessionId);
  const { memberId } = requireRecord(session ?? correction, 'Attendance record');
  assertCanViewAttendance(context.actor, memberId);

  const corrections = session
    ? await selectSessionCorrections(context, session.id)
    : [await getCorrection(context, recordId)];
  return { memberId, session, corrections, canReview: canReviewAttendance(context.actor, memberId) };
}

function assertCanCorrect(session: AttendanceSession | null, input: NewCorrection, now: Date): void {
  if (session && session.memberId !== input.memberId) throw new ApiError('not_found', 'Attendance session not found.');
  if (session?.hasPendingCorrection) throw new ApiError('correction_pending', 'The session has a pending correction.');
  const isRunning = session?.checkOutAt === null && session.flag !== 'missing_check_out';
  if (input.checkOutAt === null && !isRunning) {
    throw new ApiError('invalid_input', 'checkOutAt: expected a time unless the session is running.');
  }
  if (input.checkOutAt === null && differenceInMinutes(now, input.checkInAt) > MAX_SESSION_MINUTES) {
    throw new ApiError('invalid_input', `checkInAt: expected a time in the last ${MAX_SESSION_MINUTES} minutes.`);
  }
  if ((input.checkOutAt ?? input.checkInAt) > now) {
    throw new ApiError('correction_time_in_future', 'checkInAt and checkOutAt must not be in the future.');
  }
}

async function applyCorrection(context: RequestContext, timeZone: string, correction: Correction): Promise<string> {
  const session = correction.sessionId === null ? null : await getSession(context, correction.sessionId);
  // A correction of the check-in alone keeps the check-out and the flag that the session has received since.
  const values =
    session && correction.checkOutAt === null
      ? { ...session, checkInAt: correction.checkInAt }
      : { ...correction, flag: null };
  await assertNoOverlap(context, session, values);
  return saveSessionValues(context, timeZone, session, values);
}

export async function reviewCorrection(
  context: RequestContext,
  correctionId: string,
  { status, note = '' }: CorrectionReview,
): Promise<Correction> {
  const { actor } = context;
  const { id: memberId, timeZone } = await lockMember(context, (await getCorrection(context, correctionId)).memberId);
  if (!canReviewAttendance(actor, memberId)) throw new ApiError('forbidden', 'Another manager must review it.');

  // Read again under the lock, since another manager may have reviewed it meanwhile.
  const correction = await getCorrection(context, correctionId);
  if (correction.status === status && correction.reviewerId === actor.id) return correction;
  if (correction.status !== 'pending') throw new ApiError('correction_reviewed', `It is already ${correction.status}.`);

  const sessionId = status === 'approved' ? await applyCorrection(context, timeZone, correction) : correction.sessionId;
  const review = { status, sessionId, reviewerId: actor.id, reviewNote: note || null, reviewedAt: context.clock.now() };
  await updateCorrectionRow(context, correctionId, review);
  recordDomainEvent(context, { type: 'attendance_correction.reviewed', entityId: correctionId, data: { memberId } });
  emitAttendanceChanged(context, memberId);
  return { ...correction, ...review };
}

/** A correction by someone who could approve it takes effect at once. */
export async function createCorrection(context: RequestContext, input: NewCorrection): Promise<Correction> {
  const { actor } = context;
  const { id, memberId, sessionId } = input;
  assertCanViewAttendance(actor, memberId);
  const { timeZone } = await lockMember(context, memberId);
  const existingCorrection = await findCorrection(context, id);
  if (existingCorrection?.authorId === actor.id && existingCorrection.memberId === memberId) return existingCorrection;

  const session = sessionId === null ? null : await getSession(context, sessionId);
  assertCanCorrect(session, input, context.clock.now());
  await assertNoOverlap(context, session, input);
  const originalTimes = { originalCheckInAt: session?.checkInAt, originalCheckOutAt: session?.checkOutAt };
  await insertCorrection(context, { ...input, ...originalTimes, authorId: actor.id });
  if (canReviewAttendance(actor, memberId)) return reviewCorrection(context, id, { status: 'approved' });

  if (session?.flag === 'missing_check_out' && session.checkOutAt === null && input.checkOutAt) {
    // Closing it lets the member check in again. Its flag keeps it out of the totals until the approval.
    await saveSessionValues(context, timeZone, session, {
      ...session,
      checkOutAt: max([input.checkOutAt, session.checkInAt]),
    });
  }
  recordDomainEvent(context, { type: 'attendance_correction.requested', entityId: id, data: { memberId } });
  emitAttendanceChanged(context, memberId);
  return getCorrection(context, id);
}
