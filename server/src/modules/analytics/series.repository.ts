import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { buildDayIndex, type MetricSource, type SqlFragment } from './metric-source.repository.ts';
import { type DailyPeriod, getPreviousPeriod, type Period } from './period.ts';

type ValuesByDayIndex = Map<number | null, number | null>;

interface Series {
  value: number | null;
  previousValue: number | null;
  dailyValues: ValuesByDayIndex;
}

async function selectDailyValues(context: Context, query: SqlFragment): Promise<ValuesByDayIndex> {
  const { rows } = await query.$castTo<{ dayIndex: number | null; value: number | null }>().execute(context.database);
  return new Map(rows.map(({ dayIndex, value }) => [dayIndex, value]));
}

/** The key null holds the value of the whole period. */
async function selectDailyAggregates(
  context: Context,
  source: MetricSource,
  period: DailyPeriod,
): Promise<ValuesByDayIndex> {
  const samples = await source.buildSamples(context, period);
  const query = sql`
    select day_index, ${source.aggregate} as value
    from (select ${buildDayIndex(period, sql`occurred_at`)} as day_index, value from (${samples}) samples) days
    group by rollup (day_index)`;
  return selectDailyValues(context, query);
}

async function selectAggregate(context: Context, source: MetricSource, period: Period): Promise<number | null> {
  const { rows } = await sql<{ value: number | null }>`
    select ${source.aggregate} as value from (${await source.buildSamples(context, period)}) samples
  `.execute(context.database);
  return rows[0]?.value ?? null;
}

export async function selectSeries(context: Context, source: MetricSource, period: DailyPeriod): Promise<Series> {
  if (source.buildDailySnapshots) {
    const snapshots = await selectDailyValues(context, source.buildDailySnapshots(context, period));
    const lastDayIndex = period.dayStarts.length - 1;
    return {
      value: snapshots.get(lastDayIndex) ?? null,
      previousValue: snapshots.get(-1) ?? null,
      dailyValues: snapshots,
    };
  }
  const [dailyValues, previousValue] = await Promise.all([
    selectDailyAggregates(context, source, period),
    selectAggregate(context, source, getPreviousPeriod(period)),
  ]);
  return { value: dailyValues.get(null) ?? null, previousValue, dailyValues };
}
