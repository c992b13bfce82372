import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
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

export function buildShiftQuery(context: QueryContext): SelectQueryBuilder<DB, 'shifts', Shift> {
  return context.database
    .selectFrom('shifts')
    .select(['id', 'memberId', 'startAt as start', 'endAt as end'])
    .where('companyId', '=', context.companyId)
    .orderBy('startAt');
}

const overlappingShiftsQuery = new PreparedQuery(
  (context, { memberId, start, end }: Placeholders<TimeRange & { memberId: string }>) =>
    buildShiftQuery(context)
      .where('memberId', '=', memberId)
      .where('startAt', '>', sql<Date>`${start}::timestamptz - make_interval(hours => ${sql.lit(MAX_SHIFT_HOURS)})`)
      .where('startAt', '<', end)
      .where('endAt', '>', start),
);

export function selectOverlappingShifts(context: Context, memberId: string, range: TimeRange): Promise<Shift[]> {
  return overlappingShiftsQuery.execute(context, { memberId, ...range });
}

const upcomingShiftsQuery = new PreparedQuery(
  (context, input: Placeholders<{ memberId: string; previousStart: Date }>, limit: number) =>
    buildShiftQuery(context)
      .where('memberId', '=', input.memberId)
      .where('startAt', '>', input.previousStart)
      .limit(sql.lit(limit + 1)),
);

/** Selects the member's shifts that have not started yet. */
export async function selectUpcomingShiftPage(
  context: Context,
  memberId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Shift>> {
  const [previousStart] = cursor ? decodeCursor(cursor, timeCursorSchema) : [context.clock.now()];
  const shifts = await upcomingShiftsQuery.execute(context, { memberId, previousStart }, limit);
  return createPage(shifts, limit, ({ start, id }) => [start, id]);
}

export async function findNextShift(context: Context, memberId: string): Promise<Shift | undefined> {
  return (await selectUpcomingShiftPage(context, memberId, { limit: 1 })).items[0];
}
