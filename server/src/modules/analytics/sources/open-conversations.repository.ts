import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context.ts';
import { AGGREGATES, buildDayIndex, type MetricSource, type SqlFragment } from '../metric-source.repository.ts';
import type { DailyPeriod, Period } from '../period.ts';
import { buildEventTable, conversationDetails } from './conversation-events.repository.ts';

/* A past state is the current one minus the changes since, so the cost does not grow with older history. */

function buildOpenIds({ companyId }: Context): SqlFragment {
  return sql`select id from conversations where company_id = ${companyId} and status = 'open'`;
}

/** `delta` is what the event added to the number of open conversations. */
function buildChanges(context: Context, since: Date): SqlFragment {
  return sql`
    select entity_id, occurred_at, 1 as delta
    from ${buildEventTable(context, 'conversation.created')} where occurred_at >= ${since}
    union all
    select entity_id, occurred_at, (data ->> 'status' = 'open')::integer - (data ->> 'previousStatus' = 'open')::integer
    from ${buildEventTable(context, 'conversation.status_changed')} where occurred_at >= ${since}`;
}

function buildSamples(context: Context, { end }: Period): SqlFragment {
  return sql`
    select id, id as target_id, assignee_id as member_id, channel_id, created_at as occurred_at, 1 as value
    from conversations
    where id in (
      select id from (
        select id, 1 as delta from (${buildOpenIds(context)}) open_ids
        union all
        select entity_id, -delta from (${buildChanges(context, end)}) changes
      ) states
      group by id having sum(delta) > 0
    )`;
}

/** The days before the company's first conversation have no row. */
function buildDailySnapshots(context: Context, period: DailyPeriod): SqlFragment {
  const firstCreatedAt = sql`(select min(occurred_at) from ${buildEventTable(context, 'conversation.created')})`;
  return sql`
    with daily_changes as materialized (
      select ${buildDayIndex(period, sql`occurred_at`)} as change_day_index, sum(delta) as delta
      from (${buildChanges(context, period.start)}) changes
      group by change_day_index
    )
    select day_index, (
      (select count(*) from (${buildOpenIds(context)}) open_ids)
      - (select coalesce(sum(delta), 0) from daily_changes where change_day_index > day_index)
    )::float8 as value
    from generate_series(${buildDayIndex(period, firstCreatedAt)}, ${period.dayStarts.length - 1}) day_index`;
}

export const openConversationsSource: MetricSource = {
  buildSamples,
  buildDailySnapshots,
  aggregate: AGGREGATES.sum,
  dimensions: ['member', 'channel', 'team'],
  recordDetails: conversationDetails,
};
