import { addHours } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { defineJob, enqueueJob } from '../../infrastructure/jobs/job.ts';
import { lockMember } from '../shifts/member-lock.repository.ts';
import { NIGHT_SHIFT_LEAD_HOURS } from '../shifts/shift-arrivals.repository.ts';
import { selectOverlappingShifts } from '../shifts/shifts.repository.ts';
import type { Shift } from '../shifts/shifts.schemas.ts';
import { emitAttendanceChanged } from './attendance.events.ts';
import { findOpenSession, type OpenSession, updateSessionRow } from './sessions.repository.ts';

const NIGHT_SHIFT_GRACE_HOURS = 2;
/** A session that was open and unscheduled for longer before a night shift is left over from earlier work. */
const MAX_UNSCHEDULED_HOURS = 4;

export const flagSessionJob = defineJob<{ memberId: string }>('attendance.flag_session');

export function scheduleFlagJob(context: Context, memberId: string, runAt: Date): void {
  enqueueJob(context, flagSessionJob, { memberId }, { runAt, jobKey: `${flagSessionJob.name}:${memberId}` });
}

async function findNightShift(context: Context, session: OpenSession): Promise<Shift | undefined> {
  const { memberId, checkInAt, cutoffAt } = session;
  const range = { start: checkInAt, end: addHours(cutoffAt, NIGHT_SHIFT_LEAD_HOURS) };
  const [lastShift, previousShift] = (await selectOverlappingShifts(context, memberId, range)).reverse();
  if (!lastShift || lastShift.end <= cutoffAt) return undefined;

  const unscheduledSince = previousShift?.end ?? checkInAt;
  return lastShift.start <= addHours(unscheduledSince, MAX_UNSCHEDULED_HOURS) ? lastShift : undefined;
}

/** Returns the first time at which the session's check-out counts as missing. */
async function getCheckOutDeadline(context: Context, session: OpenSession): Promise<Date> {
  const nightShift = await findNightShift(context, session);
  return nightShift ? new Date(addHours(nightShift.end, NIGHT_SHIFT_GRACE_HOURS).getTime() + 1) : session.cutoffAt;
}

/** Stores and returns the flag that the open session has at the current time. Requires the member's lock. */
export async function updateSessionFlag(context: Context, session: OpenSession): Promise<OpenSession['flag']> {
  const now = context.clock.now();
  if (session.flag === 'missing_check_out' || now < session.cutoffAt) return session.flag;

  const deadline = await getCheckOutDeadline(context, session);
  const flag = now < deadline ? 'night_shift' : 'missing_check_out';
  await updateSessionRow(context, session.id, { flag });
  emitAttendanceChanged(context, session.memberId);

  if (flag === 'night_shift') {
    scheduleFlagJob(context, session.memberId, deadline);
  } else {
    const data = { sessionId: session.id, checkInAt: session.checkInAt.toISOString() };
    recordDomainEvent(context, { type: 'member.check_out_missed', entityId: session.memberId, data });
  }
  return flag;
}

export async function flagOpenSession(context: Context, memberId: string): Promise<void> {
  await lockMember(context, memberId);
  const session = await findOpenSession(context, memberId);
  if (!session) return;

  if (context.clock.now() < session.cutoffAt) scheduleFlagJob(context, memberId, session.cutoffAt);
  else await updateSessionFlag(context, session);
}
