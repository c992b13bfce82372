import { subMilliseconds } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context.ts';
import { listOpenPeriods } from '../../business-hours/business-time.ts';
import type { TimeRange } from '../../shifts/company-days.ts';
import { AGGREGATES, type MetricSource, type SqlFragment } from '../metric-source.repository.ts';
import type { Period } from '../period.ts';
import { buildEventTable, conversationDetails } from './conversation-events.repository.ts';

/** The milliseconds of `openPeriods` that precede `timeMs`, found by a binary search of the periods. */
function buildElapsedBusinessMs(openPeriods: TimeRange[], timeMs: SqlFragment): SqlFragment {
  // The empty period at the epoch matches every time before the first real one.
  const startsMs = [0];
  const closedTotalsMs = [0];
  const openTotalsMs = [0];
  let openTotalMs = 0;
  for (const { start, end } of openPeriods) {
    startsMs.push(start.getTime());
    closedTotalsMs.push(start.getTime() - openTotalMs);
    openTotalMs += end.getTime() - start.getTime();
    openTotalsMs.push(openTotalMs);
  }
  const index = sql`width_bucket(${timeMs}, ${startsMs}::float8[])`;
  return sql`least(${timeMs} - (${closedTotalsMs}::float8[])[${index}], (${openTotalsMs}::float8[])[${index}])`;
}

async function selectLongestWaitMs(context: Context): Promise<number> {
  const { rows } = await sql<{ waitMs: number | null }>`
    select max((data -> 'waitMs')::bigint)::float8 as wait_ms from domain_events
    where company_id = ${context.companyId} and type = 'conversation.first_replied'
  `.execute(context.database);
  return rows[0]?.waitMs ?? 0;
}

async function buildSamples(context: Context, { start, end, schedule }: Period): Promise<SqlFragment> {
  // A wait that ended in the period may have started long before it.
  const openPeriods = listOpenPeriods(schedule, subMilliseconds(start, await selectLongestWaitMs(context)), end);
  const waitStartMs = buildElapsedBusinessMs(openPeriods, sql`replied_at_ms - wait_ms`);
  const waitEndMs = buildElapsedBusinessMs(openPeriods, sql`replied_at_ms`);

  // OFFSET 0 keeps the subquery from being inlined, which would convert each time once per use.
  return sql`
    select id, entity_id as target_id, actor_id as member_id, channel_id, occurred_at,
      (${waitEndMs} - ${waitStartMs}) / ${sql.lit(millisecondsInMinute)} as value
    from (
      select id, entity_id, actor_id, occurred_at, (data ->> 'channelId')::uuid as channel_id,
        (data -> 'waitMs')::bigint as wait_ms, round(date_part('epoch', occurred_at) * 1000) as replied_at_ms
      from ${buildEventTable(context, 'conversation.first_replied')}
      where occurred_at >= ${start} and occurred_at < ${end}
      offset 0
    ) replies`;
}

export const firstReplyTimeSource: MetricSource = {
  buildSamples,
  aggregate: AGGREGATES.median,
  dimensions: ['member', 'channel', 'team'],
  recordDetails: conversationDetails,
};
