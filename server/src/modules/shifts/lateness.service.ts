import { millisecondsInMinute } from 'date-fns/constants';
import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { defineJob, enqueueJob } from '../../infrastructure/jobs/job.ts';
import { lockMember } from './member-lock.repository.ts';
import { LATE_TOLERANCE_MINUTES } from './shift-arrivals.repository.ts';
import { findShiftRow, markShiftLate } from './shift-plan.repository.ts';
import type { Shift } from './shifts.schemas.ts';

export const checkLatenessJob = defineJob<{ shiftId: string }>('shifts.check_lateness');

/** Returns the first time at which an arrival is late. */
function getLateTime({ start }: Shift): Date {
  return new Date(start.getTime() + LATE_TOLERANCE_MINUTES * millisecondsInMinute + 1);
}

/** Nobody is reported late for a shift that is planned after it has begun. */
export function scheduleLatenessCheck(context: Context, shift: Shift): void {
  const runAt = getLateTime(shift);
  if (runAt <= context.clock.now()) return;
  enqueueJob(
    context,
    checkLatenessJob,
    { shiftId: shift.id },
    { runAt, jobKey: `${checkLatenessJob.name}:${shift.id}` },
  );
}

export async function checkLateness(context: Context, shiftId: string): Promise<void> {
  const now = context.clock.now();
  const shift = await findShiftRow(context, shiftId);
  if (!shift || shift.end <= now) return;
  if (now < getLateTime(shift)) return scheduleLatenessCheck(context, shift);

  const { status } = await lockMember(context, shift.memberId);
  if (status !== 'active' || !(await markShiftLate(context, shiftId))) return;
  const data = { shiftId, shiftStart: shift.start.toISOString() };
  recordDomainEvent(context, { type: 'member.late', entityId: shift.memberId, data });
}
