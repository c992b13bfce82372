import { sql } from 'kysely';
import { AGGREGATES, type MetricSource } from '../metric-source.repository.ts';

export const hoursWorkedSource: MetricSource = {
  buildSamples: ({ companyId }, { fromDate, toDate, cutoffAt }) => sql`
    select id, id as target_id, member_id, check_in_at as occurred_at, minutes as value
    from attendance_sessions
    where company_id = ${companyId} and date between ${fromDate} and ${toDate}
      and check_out_at <= ${cutoffAt} and flag is null`,
  aggregate: AGGREGATES.sum,
  dimensions: ['team', 'member'],
  recordDetails: sql`select name as title, null as contact from members where members.id = samples.member_id`,
};
