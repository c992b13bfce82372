import { subHours } from 'date-fns';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import type { TimeRange } from './company-days.ts';
import type { Shift } from './shifts.schemas.ts';

/** The table's check constraint. It gives an overlap query a lower bound on the indexed `start_at`. */
export const MAX_SHIFT_HOURS = 26;

export function buildShiftQuery(context: Context): SelectQueryBuilder<DB, 'shifts', Shift> {
  return context.database
    .selectFrom('shifts')
    .select(['id', 'memberId', 'startAt as start', 'endAt as end'])
    .where('companyId', '=', context.companyId)
    .orderBy('startAt');
}

export function selectOverlappingShifts(context: Context, memberId: string, range: TimeRange): Promise<Shift[]> {
  return buildShiftQuery(context)
    .where('memberId', '=', memberId)
    .where('startAt', '>', subHours(range.start, MAX_SHIFT_HOURS))
    .where('startAt', '<', range.end)
    .where('endAt', '>', range.start)
    .execute();
}

/** Selects the member's shifts that have not started yet. */
export async function selectUpcomingShiftPage(
  context: Context,
  memberId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Shift>> {
  const [previousStart] = cursor ? decodeCursor(cursor, timeCursorSchema) : [context.clock.now()];
  const query = buildShiftQuery(context).where('memberId', '=', memberId).where('startAt', '>', previousStart);
  return createPage(await query.limit(limit + 1).execute(), limit, ({ start, id }) => [start, id]);
}

export async function findNextShift(context: Context, memberId: string): Promise<Shift | undefined> {
  return (await selectUpcomingShiftPage(context, memberId, { limit: 1 })).items[0];
}
