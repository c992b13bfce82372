import { subHours } from 'date-fns';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { buildAnyId, buildOpaqueParameter } from '../../infrastructure/database/opaque-parameter.repository.ts';
import { type Operand, type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import type { TimeRange } from './company-days.ts';
import { MAX_SHIFT_HOURS } from './shifts.repository.ts';

/** A shift that starts at most this long after 23:59 is a night shift, so that its member can check in early. */
export const NIGHT_SHIFT_LEAD_HOURS = 1;

/** The generated column `shifts.late_minutes` has the same value. */
export const LATE_TOLERANCE_MINUTES = 5;
const ABSENCE_MINUTES = 60;

/** A condition on a query of `shifts`. */
export function buildAbsenceCondition(now: Operand<Date>): RawBuilder<boolean> {
  return sql`(arrived_at is null and start_at <= ${now}::timestamptz - make_interval(mins => ${sql.lit(ABSENCE_MINUTES)}))`;
}

// An open or flagged session ends at its cutoff here: it must not count as the arrival for the next day's shift.
const arrivalTime = sql<Date | null>`(
  select min(check_in_at) from attendance_sessions
  where member_id = shifts.member_id
    and date between shifts.start_at::date - 2 and shifts.end_at::date + 1
    and check_in_at < shifts.end_at
    and shifts.start_at < least(
      check_out_at,
      case when check_out_at is null or flag is not null
        then cutoff_at + make_interval(hours => ${sql.lit(NIGHT_SHIFT_LEAD_HOURS)})
      end
    )
)`;

const arrivalsUpdate = new PreparedQuery(
  (context, input: Placeholders<TimeRange & { memberIds: string[]; earliestShiftStart: Date }>) =>
    context.database
      .updateTable('shifts')
      .set({ arrivedAt: arrivalTime })
      .where('companyId', '=', context.companyId)
      .where('memberId', '=', buildAnyId(input.memberIds))
      .where('startAt', '>', buildOpaqueParameter(input.earliestShiftStart, 'timestamptz'))
      .where('startAt', '<', buildOpaqueParameter(input.end, 'timestamptz'))
      .where('endAt', '>', buildOpaqueParameter(input.start, 'timestamptz')),
);

/** Recalculates `arrived_at` for the members' shifts that overlap `range`. */
export function updateShiftArrivals(context: Context, memberIds: string[], { start, end }: TimeRange): void {
  arrivalsUpdate.executeDeferred(context, {
    memberIds,
    start,
    end,
    earliestShiftStart: subHours(start, MAX_SHIFT_HOURS),
  });
}
