import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context.ts';
import { AGGREGATES, buildDayIndex, type MetricSource, type SqlFragment } from '../metric-source.repository.ts';
import type { DailyPeriod, Period } from '../period.ts';

function buildEnrollmentTable({ companyId }: Context): SqlFragment {
  return sql`(
    select id, course_id, member_id, assigned_at, completed_at from enrollments
    where company_id = ${companyId}
      and member_id not in (select id from members where company_id = ${companyId} and status <> 'active')
  ) enrollments`;
}

function buildSamples(context: Context, { end }: Period): SqlFragment {
  return sql`
    select id, course_id as target_id, member_id, course_id,
      case when completed_at < ${end} then completed_at else assigned_at end as occurred_at,
      case when completed_at < ${end} then 100 else 0 end as value
    from ${buildEnrollmentTable(context)} where assigned_at < ${end}`;
}

/** Selects, for each `day_index`, the `total` of enrollments whose `time` lies before the end of that day. */
function buildRunningTotals(context: Context, period: DailyPeriod, time: SqlFragment): SqlFragment {
  const enrollments = buildEnrollmentTable(context);
  return sql`
    select day_index, sum(row_count) over (order by day_index) as total
    from generate_series(-1, ${period.dayStarts.length - 1}) day_index left join (
      select -1, count(*) from ${enrollments} where ${time} < ${period.start}
      union all
      select ${buildDayIndex(period, time)}, count(*) from ${enrollments}
      where ${time} >= ${period.start} and ${time} < ${period.end} group by 1
    ) daily_counts (day_index, row_count) using (day_index)`;
}

function buildDailySnapshots(context: Context, period: DailyPeriod): SqlFragment {
  return sql`
    select day_index, (100 * completed.total / nullif(assigned.total, 0))::float8 as value
    from (${buildRunningTotals(context, period, sql`assigned_at`)}) assigned
    join (${buildRunningTotals(context, period, sql`completed_at`)}) completed using (day_index)`;
}

export const courseCompletionSource: MetricSource = {
  buildSamples,
  buildDailySnapshots,
  aggregate: AGGREGATES.mean,
  dimensions: ['course', 'team', 'member'],
  recordDetails: sql`select title, null as contact from courses where courses.id = samples.target_id`,
};
