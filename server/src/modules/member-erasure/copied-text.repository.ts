import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';

export async function selectEnrollmentIds(context: Context, memberId: string): Promise<string[]> {
  const enrollments = await context.database
    .selectFrom('enrollments')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('memberId', '=', memberId)
    .execute();
  return enrollments.map(({ id }) => id);
}

/** A run's report copies its subject's values. */
export async function deleteRunsOfSubjects(context: Context, subjectIds: string[]): Promise<void> {
  await context.database
    .deleteFrom('automationRuns')
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`subject_id = any(${subjectIds})`)
    .execute();
}

/** Deletes colleagues' notifications that the member caused, or that are about them or one of `entityIds`. */
export function deleteRelatedNotifications(
  context: Context,
  memberId: string,
  entityIds: string[],
): Promise<{ memberId: string }[]> {
  return context.database
    .deleteFrom('notifications')
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`(actor_id = ${memberId} or source_id = ${memberId} or entity_id = any(${entityIds}))`)
    .returning('memberId')
    .execute();
}
