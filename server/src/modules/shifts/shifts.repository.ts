import { subHours } from 'date-fns';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { TimeRange } from './company-days.ts';
import type { Shift } from './shifts.schemas.ts';

/** The table's check constraint. It gives an overlap query a lower bound on the indexed `start_at`. */
export const MAX_SHIFT_HOURS = 26;

function buildShiftQuery(context: Context): SelectQueryBuilder<DB, 'shifts', Shift> {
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

/** Finds the member's first shift that has not started yet. */
export function findNextShift(context: Context, memberId: string): Promise<Shift | undefined> {
  return buildShiftQuery(context)
    .where('memberId', '=', memberId)
    .where('startAt', '>', context.clock.now())
    .limit(1)
    .executeTakeFirst();
}
