import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { type DomainEvent, recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import type { Reminder } from '../notifications/notifications.schemas.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { findMember } from '../members/members.repository.ts';
import { getCourseRow } from './courses.service.ts';
import { scheduleEnrollmentTimer } from './due-dates.service.ts';
import { selectPendingReminders } from './enrollment-view.repository.ts';
import { type EnrollmentRow, findEnrollmentForUpdate, updateEnrollmentRows } from './enrollments.repository.ts';

interface EnrollmentNotification {
  type: 'course_assigned' | 'course_due_soon' | 'course_overdue';
  occurredAt: Date;
  actorId?: string | null;
}

async function findOpenEnrollment(context: Context, id: string): Promise<EnrollmentRow | undefined> {
  const enrollment = await findEnrollmentForUpdate(context, { id });
  return enrollment?.status === 'completed' ? undefined : enrollment;
}

async function notifyEnrolledMember(
  context: Context,
  { id, courseId, memberId }: EnrollmentRow,
  { type, occurredAt, actorId = null }: EnrollmentNotification,
): Promise<void> {
  await notifyMembers(context, {
    type,
    occurredAt,
    actorId,
    entityId: courseId,
    memberIds: [memberId],
    subject: (await getCourseRow(context, courseId)).title,
    idempotencyKey: `${id}:${occurredAt.toISOString()}`,
  });
}

async function reportOverdue(context: Context, enrollment: EnrollmentRow, occurredAt: Date): Promise<void> {
  const { id, courseId, memberId } = enrollment;
  await updateEnrollmentRows(context, [id], { remindAt: null, reportOverdueAt: null });
  if ((await findMember(context, memberId))?.status !== 'active') return;

  recordDomainEvent(context, { type: 'enrollment.overdue', entityId: id, data: { courseId, memberId } });
  await notifyEnrolledMember(context, enrollment, { type: 'course_overdue', occurredAt });
}

export async function notifyAssignedMember(context: Context, event: DomainEvent<'enrollment.created'>): Promise<void> {
  const enrollment = await findOpenEnrollment(context, event.entityId);
  if (!enrollment) return;
  const actorId = event.actorType === 'member' ? event.actorId : null;
  await notifyEnrolledMember(context, enrollment, { type: 'course_assigned', occurredAt: event.occurredAt, actorId });
}

/** Sends the reminder, and later reports the enrollment as overdue. A reminder that is too late is dropped. */
export async function runEnrollmentTimer(context: Context, enrollmentId: string): Promise<void> {
  const enrollment = await findOpenEnrollment(context, enrollmentId);
  if (!enrollment?.reportOverdueAt) return;

  const now = context.clock.now();
  if (enrollment.reportOverdueAt <= now) {
    await reportOverdue(context, enrollment, enrollment.reportOverdueAt);
  } else if (enrollment.remindAt && enrollment.remindAt <= now) {
    await notifyEnrolledMember(context, enrollment, { type: 'course_due_soon', occurredAt: enrollment.remindAt });
    await updateEnrollmentRows(context, [enrollmentId], { remindAt: null });
    scheduleEnrollmentTimer(context, enrollmentId, { ...enrollment, remindAt: null });
  } else {
    scheduleEnrollmentTimer(context, enrollmentId, enrollment);
  }
}

export async function listCourseReminders(context: RequestContext, limit: number): Promise<Reminder[]> {
  return (await selectPendingReminders(context, context.actor.id, limit)).map((enrollment) => ({
    type: 'course_due_soon',
    entityId: enrollment.courseId,
    subject: enrollment.courseTitle,
    preview: null,
    actorName: null,
    triggerAt: enrollment.remindAt,
  }));
}
