import { randomUUID } from 'node:crypto';
import { max } from 'date-fns';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { lockMember } from '../shifts/member-lock.repository.ts';
import { emitAttendanceChanged } from './attendance.events.ts';
import type { AttendanceSession } from './attendance.schemas.ts';
import { scheduleFlagJob, updateSessionFlag } from './missing-check-out.service.ts';
import { buildCheckInValues, updateSessionArrivals } from './session-times.service.ts';
import { findOpenSession, findSession, insertSession, updateSessionRow } from './sessions.repository.ts';

export async function getSession(context: Context, sessionId: string): Promise<AttendanceSession> {
  return requireRecord(await findSession(context, sessionId), 'Attendance session');
}

/** Returns the id of the new session. */
export async function checkInMember(context: RequestContext): Promise<string> {
  const { id: memberId, timeZone } = await lockMember(context, context.actor.id);
  const session = { id: randomUUID(), memberId, ...buildCheckInValues(timeZone, context.clock.now()) };

  const isInserted = await insertSession(context, session);
  if (!isInserted) throw new ApiError('already_checked_in', 'The member has an open attendance session.');

  updateSessionArrivals(context, session);
  scheduleFlagJob(context, memberId, session.cutoffAt);
  recordDomainEvent(context, { type: 'member.checked_in', entityId: memberId, data: { sessionId: session.id } });
  emitAttendanceChanged(context, memberId);
  return session.id;
}

/** Returns the id of the closed session. */
export async function checkOutMember(context: RequestContext): Promise<string> {
  const { id: memberId } = await lockMember(context, context.actor.id);
  const session = await findOpenSession(context, memberId);
  if (!session) throw new ApiError('not_checked_in', 'The member has no open attendance session.');

  // The flag must not depend on whether its job ran on time.
  const flag = await updateSessionFlag(context, session);
  // The clock of this instance can be behind that of the instance that stored the check-in.
  const checkOutAt = max([context.clock.now(), session.checkInAt]);
  await updateSessionRow(context, session.id, { checkOutAt, flag: flag === 'night_shift' ? null : flag });

  updateSessionArrivals(context, { ...session, checkOutAt });
  recordDomainEvent(context, { type: 'member.checked_out', entityId: memberId, data: { sessionId: session.id } });
  emitAttendanceChanged(context, memberId);
  return session.id;
}
