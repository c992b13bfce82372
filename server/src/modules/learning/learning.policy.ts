import type { RequestContext } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { hasRole } from '../members/members.policy.ts';
import { findEnrollment } from './enrollment-view.repository.ts';
import type { Enrollment } from './enrollments.schemas.ts';

/** A course is visible to its enrolled members and to managers. Returns the actor's enrollment, if there is one. */
export async function authorizeCourseAccess(context: RequestContext, courseId: string): Promise<Enrollment | null> {
  const enrollment = await findEnrollment(context, { courseId, memberId: context.actor.id });
  if (!enrollment && !hasRole(context.actor, 'manager')) throw new ApiError('not_found', 'Course not found.');
  return enrollment ?? null;
}
