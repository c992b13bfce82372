import { sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import { canReviewAttendance } from '../attendance/attendance.policy.ts';
import type { ReviewItem } from './corrections.schemas.ts';

/** Selects the pending corrections, and the flagged sessions that have none, newest first. */
export async function selectReviewItemPage(
  context: RequestContext,
  { cursor, limit }: PageQuery,
): Promise<Page<ReviewItem>> {
  const { actor, companyId } = context;
  const sortKey = cursor === undefined ? undefined : decodeCursor(cursor, timeCursorSchema);
  const { rows } = await sql<ReviewItem>`
    with items as (
      select distinct on (id) * from (
        select coalesce(session_id, id) as id, member_id, 'correction' as kind, check_in_at
        from attendance_corrections where company_id = ${companyId} and status = 'pending'
        union all
        select id, member_id, 'missing_check_out', check_in_at
        from attendance_sessions where company_id = ${companyId} and flag = 'missing_check_out'
      ) as candidates
      order by id, kind = 'correction' desc
    )
    select items.*, members.name as member_name
    from items join members on members.id = items.member_id
    where (members.id <> ${actor.id} or ${canReviewAttendance(actor, actor.id)})
      and ${sortKey ? sql`(check_in_at, items.id) < (${sortKey[0]}, ${sortKey[1]})` : sql`true`}
    order by check_in_at desc, items.id desc
    limit ${limit + 1}
  `.execute(context.database);
  return createPage(rows, limit, ({ checkInAt, id }) => [checkInAt, id]);
}
