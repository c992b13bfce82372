import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { Page } from '../../infrastructure/http/pagination.ts';
import { getBusinessHours } from '../business-hours/business-hours.service.ts';
import { getLocalDate, listDates } from '../shifts/company-days.ts';
import {
  type Analytics,
  type AnalyticsRange,
  type DrillDownQuery,
  type GroupQuery,
  type Metric,
  type MetricDimension,
  type MetricGroup,
  type MetricKey,
  metricKeySchema,
  type MetricRecord,
  type RecordQuery,
} from './analytics.schemas.ts';
import { selectGroupPage, selectRecordPage } from './drill-down.repository.ts';
import type { MetricSource } from './metric-source.repository.ts';
import { createPeriod, type DailyPeriod, type Period, splitIntoDays } from './period.ts';
import { selectSeries } from './series.repository.ts';
import { courseCompletionSource } from './sources/course-completion.repository.ts';
import { customerRatingSource } from './sources/customer-rating.repository.ts';
import { firstReplyTimeSource } from './sources/first-reply-time.repository.ts';
import { hoursWorkedSource } from './sources/hours-worked.repository.ts';
import { openConversationsSource } from './sources/open-conversations.repository.ts';
import { deadlinesMetSource, ticketsResolvedSource } from './sources/resolved-tickets.repository.ts';

const RANGE_DAY_COUNTS: Record<AnalyticsRange, number> = { '7d': 7, '30d': 30, '90d': 90 };

const METRIC_SOURCES: Record<MetricKey, MetricSource> = {
  first_reply_time: firstReplyTimeSource,
  open_conversations: openConversationsSource,
  tickets_resolved: ticketsResolvedSource,
  hours_worked: hoursWorkedSource,
  course_completion: courseCompletionSource,
  customer_rating: customerRatingSource,
  deadlines_met: deadlinesMetSource,
};

async function getPeriod(context: Context, { range, date }: Pick<DrillDownQuery, 'range' | 'date'>): Promise<Period> {
  const schedule = await getBusinessHours(context);
  const now = context.clock.now();
  const today = getLocalDate(schedule.timeZone, now);
  return date ? createPeriod(schedule, date, 1, now) : createPeriod(schedule, today, RANGE_DAY_COUNTS[range], now);
}

async function getMetric(context: Context, key: MetricKey, period: DailyPeriod): Promise<Metric> {
  const source = METRIC_SOURCES[key];
  const { value, previousValue, dailyValues } = await selectSeries(context, source, period);
  const points = listDates(period).map((date, dayIndex) => ({ date, value: dailyValues.get(dayIndex) ?? null }));
  return { key, value, previousValue, points, dimensions: source.dimensions };
}

export async function getAnalytics(context: Context, range: AnalyticsRange): Promise<Analytics> {
  const period = splitIntoDays(await getPeriod(context, { range }));
  return { metrics: await Promise.all(metricKeySchema.options.map((key) => getMetric(context, key, period))) };
}

function assertHasDimension(key: MetricKey, dimension: MetricDimension): void {
  const { dimensions } = METRIC_SOURCES[key];
  if (dimensions.includes(dimension)) return;
  throw new ApiError('invalid_input', `dimension: expected one of ${dimensions.join(', ')} for the metric ${key}.`);
}

export async function listMetricGroups(
  context: Context,
  key: MetricKey,
  query: GroupQuery,
): Promise<Page<MetricGroup>> {
  assertHasDimension(key, query.dimension);
  return selectGroupPage(context, METRIC_SOURCES[key], await getPeriod(context, query), query);
}

export async function listMetricRecords(
  context: Context,
  key: MetricKey,
  query: RecordQuery,
): Promise<Page<MetricRecord>> {
  if (Boolean(query.dimension) !== Boolean(query.groupId)) {
    throw new ApiError('invalid_input', 'dimension and groupId must be given together.');
  }
  if (query.dimension) assertHasDimension(key, query.dimension);
  return selectRecordPage(context, METRIC_SOURCES[key], await getPeriod(context, query), query);
}
