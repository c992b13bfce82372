import type { MetricGroupFilter, MetricRecordFilter } from '@/domains/analytics/metric-filters';
import {
  type Analytics,
  type AnalyticsRange,
  getAnalytics,
  listMetricGroups,
  listMetricRecords,
  type MetricGroup,
  type MetricRecord,
} from '@/infrastructure/api/generated';
import { zAnalytics } from '@/infrastructure/api/generated/zod.gen';
import { definePaginatedQuery, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query, ResourceReference } from '@/infrastructure/cache/query';

// Records change too often to recompute the metrics each time; the cache's one-minute refresh covers them.
const RESOURCES: ResourceReference[] = [{ resource: 'business_hours' }];

export function createAnalyticsQuery(range: AnalyticsRange): Query<Analytics> {
  return {
    key: `analytics:${range}`,
    dependsOn: RESOURCES,
    fetchData: () => getAnalytics({ query: { range } }),
    persistSchema: zAnalytics,
  };
}

export function createGroupsQuery({
  metricKey,
  range,
  date,
  dimension,
}: MetricGroupFilter): PaginatedQuery<MetricGroup> {
  return definePaginatedQuery({
    key: `analytics:groups:${metricKey}:${date ?? range}:${dimension}`,
    dependsOn: RESOURCES,
    fetchPage: (pageQuery) =>
      listMetricGroups({ path: { metricKey }, query: { ...pageQuery, range, date, dimension } }),
  });
}

export function createRecordsQuery({
  metricKey,
  range,
  date,
  group,
}: MetricRecordFilter): PaginatedQuery<MetricRecord> {
  const filter = { range, date, dimension: group?.dimension, groupId: group?.id };
  return definePaginatedQuery({
    key: `analytics:records:${metricKey}:${date ?? range}:${group ? `${group.dimension}:${group.id}` : 'all'}`,
    dependsOn: RESOURCES,
    fetchPage: (pageQuery) => listMetricRecords({ path: { metricKey }, query: { ...pageQuery, ...filter } }),
  });
}
