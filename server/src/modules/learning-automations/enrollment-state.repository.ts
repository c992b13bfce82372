import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { buildTextMatch } from '../../infrastructure/search/text-match.repository.ts';
import { buildEnrollmentQuery } from '../learning/enrollment-view.repository.ts';
import type { Enrollment } from '../learning/enrollments.schemas.ts';

export function selectEnrollments(context: Context, ids: string[]): Promise<Enrollment[]> {
  return buildEnrollmentQuery(context)
    .where('enrollments.id', '=', sql<string>`any(${ids}::uuid[])`)
    .execute();
}

export async function searchEnrollmentIds(context: Context, term: string, limit: number): Promise<string[]> {
  const enrollments = await buildEnrollmentQuery(context)
    .where(buildTextMatch(sql`normalize_search_text(members.name || ' ' || courses.title)`, term))
    .orderBy('assignedAt', 'desc')
    .limit(limit)
    .execute();
  return enrollments.map(({ id }) => id);
}
