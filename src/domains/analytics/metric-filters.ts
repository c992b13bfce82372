import type { AnalyticsRange, MetricDimension, MetricKey } from '@/infrastructure/api/generated';

export interface MetricSelection {
  metricKey: MetricKey;
  range: AnalyticsRange;
  /** One of the company's days, as YYYY-MM-DD, in place of the whole range. */
  date?: string;
}

export interface MetricGroupFilter extends MetricSelection {
  dimension: MetricDimension;
}

export interface MetricRecordFilter extends MetricSelection {
  group?: { dimension: MetricDimension; id: string; name: string };
}
