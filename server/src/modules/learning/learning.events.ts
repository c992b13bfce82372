import type { Context } from '../../infrastructure/context.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom, getManagerRoom, getMemberRoom } from '../../infrastructure/realtime/rooms.ts';

interface EnrollmentEventData {
  courseId: string;
  memberId: string;
}

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'enrollment.created': EnrollmentEventData;
    'enrollment.completed': EnrollmentEventData;
    'enrollment.overdue': EnrollmentEventData;
  }
}

/** For a change to a course's details or lessons. */
export function emitCourseChanged(context: Context, courseId: string): void {
  emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'course', id: courseId });
}

export function emitEnrollmentsChanged(context: Context, courseId: string, memberIds: string[]): void {
  const rooms = [getManagerRoom(context.companyId), ...memberIds.map(getMemberRoom)];
  emitResourceChanged(context, rooms, { resource: 'course_enrollments', id: courseId });
}
