import { tz } from '@date-fns/tz';
import { addDays, endOfDay, parseISO, setHours, subDays } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { defineJob, enqueueJob } from '../../infrastructure/jobs/job.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { type DueSchedule, updateEnrollmentRows } from './enrollments.repository.ts';

const NOTIFICATION_HOUR = 9;
const LATEST_DUE_DATE = '2999-12-31';

export const enrollmentTimerJob = defineJob<{ enrollmentId: string }>('learning.run_enrollment_timer');

/** The timers run in the mornings before and after the due date. A reminder whose time has passed is omitted. */
export async function buildDueSchedule(context: Context, dueDate: string | null): Promise<DueSchedule> {
  if (dueDate === null) return { dueDate, dueAt: null, remindAt: null, reportOverdueAt: null };

  const now = context.clock.now();
  const dueDay = parseISO(dueDate, { in: tz((await selectCurrentCompany(context)).timeZone) });
  const dueAt = new Date(endOfDay(dueDay).getTime());
  if (dueAt <= now || dueDate > LATEST_DUE_DATE) {
    throw new ApiError('due_date_invalid', `dueDate: expected a day from today to ${LATEST_DUE_DATE}.`);
  }
  const remindAt = new Date(setHours(subDays(dueDay, 1), NOTIFICATION_HOUR).getTime());
  const reportOverdueAt = new Date(setHours(addDays(dueDay, 1), NOTIFICATION_HOUR).getTime());
  return { dueDate, dueAt, remindAt: remindAt > now ? remindAt : null, reportOverdueAt };
}

export function scheduleEnrollmentTimer(context: Context, enrollmentId: string, schedule: DueSchedule): void {
  const runAt = schedule.remindAt ?? schedule.reportOverdueAt;
  if (runAt) enqueueJob(context, enrollmentTimerJob, { enrollmentId }, { runAt, jobKey: `enrollment:${enrollmentId}` });
}

export async function applyDueSchedule(
  context: Context,
  enrollmentIds: string[],
  schedule: DueSchedule,
): Promise<void> {
  await updateEnrollmentRows(context, enrollmentIds, schedule);
  for (const enrollmentId of enrollmentIds) scheduleEnrollmentTimer(context, enrollmentId, schedule);
}
