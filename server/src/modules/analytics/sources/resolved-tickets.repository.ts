import { sql } from 'kysely';
import { AGGREGATES, type MetricSource, type SqlFragment } from '../metric-source.repository.ts';

// A due time is null when its timer stopped before reaching it.
const hasMissedDeadline = sql`(
  resolved_at > resolution_due_at or coalesce(first_responded_at, resolved_at) > first_response_due_at
)`;

function createResolvedTicketSource(value: SqlFragment, aggregate: SqlFragment): MetricSource {
  return {
    buildSamples: ({ companyId }, { start, end, cutoffAt }) => sql`
      select id, id as target_id, assignee_id as member_id, category_id, resolved_at as occurred_at, ${value} as value
      from tickets
      where company_id = ${companyId} and resolved_at >= ${start} and resolved_at < ${end}
        and resolved_at <= ${cutoffAt}`,
    aggregate,
    dimensions: ['category', 'member', 'team'],
    recordDetails: sql`select title, null as contact from tickets where tickets.id = samples.target_id`,
  };
}

export const ticketsResolvedSource = createResolvedTicketSource(sql`1`, AGGREGATES.sum);

export const deadlinesMetSource = createResolvedTicketSource(
  sql`case when ${hasMissedDeadline} then 0 else 100 end`,
  AGGREGATES.mean,
);
