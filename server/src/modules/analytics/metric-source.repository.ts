import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { MetricDimension } from './analytics.schemas.ts';
import type { DailyPeriod, Period } from './period.ts';

export type SqlFragment = RawBuilder<unknown>;

/** Defines a metric once for its chart, its breakdown and its records. */
export interface MetricSource {
  /**
   * Selects one sample per record of the period: `id`, `target_id`, `member_id`, `occurred_at`, `value`, and
   * `channel_id`, `category_id` or `course_id` where `dimensions` needs it.
   */
  buildSamples: (context: Context, period: Period) => SqlFragment | Promise<SqlFragment>;
  /** Combines the samples' `value`. */
  aggregate: SqlFragment;
  dimensions: MetricDimension[];
  /** Selects `title` and `contact` for one row of `samples`. */
  recordDetails: SqlFragment;
  /**
   * For a metric whose samples are a snapshot at the period's end. Selects `day_index` and `value` at the end of
   * each day, from the day before the period (index -1).
   */
  buildDailySnapshots?: (context: Context, period: DailyPeriod) => SqlFragment;
}

export const AGGREGATES = {
  sum: sql`sum(value)::float8`,
  mean: sql`avg(value)::float8`,
  median: sql`percentile_cont(0.5) within group (order by value)`,
};

/** The index of the period's day that contains `time`, or -1 for any earlier time. */
export function buildDayIndex({ dayStarts }: DailyPeriod, time: SqlFragment): SqlFragment {
  return sql`(width_bucket(${time}, ${dayStarts}::timestamptz[]) - 1)`;
}
