import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column, Row } from '@/components/layout/stack';
import { EmptyState } from '@/components/states/empty-state';
import type { MetricGroupFilter } from '@/domains/analytics/metric-filters';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { AnalyticsRange, Metric, MetricKey } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createGroupsQuery } from '../analytics-queries';
import { useStyles } from './analytics-layout.styles';
import { GroupRow } from './group-row';
import { MetricCard } from './metric-card';
import { MetricTile } from './metric-tile';
import { PreviewSection } from './preview-section';

const PRIMARY_METRIC_KEY: MetricKey = 'first_reply_time';

interface OverviewContentProps {
  range: AnalyticsRange;
  metrics: Metric[];
  refetchMetrics: () => Promise<void>;
}

export function OverviewContent({ range, metrics, refetchMetrics }: OverviewContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const agentFilter: MetricGroupFilter = { metricKey: PRIMARY_METRIC_KEY, range, dimension: 'member' };
  const agentsQuery = useQuery(createGroupsQuery(agentFilter));
  const primaryMetric = metrics.find(({ key }) => key === PRIMARY_METRIC_KEY);

  function openMetric({ key }: Metric): void {
    navigation.navigate('Metric', { metricKey: key, range });
  }

  if (metrics.every(({ value }) => value === null)) {
    const action = { label: t('analytics.empty.action'), onPress: () => navigation.popTo('Tabs', { screen: 'Inbox' }) };
    return (
      <EmptyState
        icon="stats-chart"
        title={t('analytics.empty.title')}
        message={t('analytics.empty.message')}
        action={action}
      />
    );
  }

  return (
    <ScrollContent onRefresh={() => Promise.all([refetchMetrics(), agentsQuery.refetch()])}>
      <Column gap="sm">
        {primaryMetric && <MetricCard metric={primaryMetric} onPress={() => openMetric(primaryMetric)} />}
        <Row align="stretch" style={styles.grid}>
          {metrics
            .filter((metric) => metric !== primaryMetric)
            .map((metric) => (
              <MetricTile key={metric.key} metric={metric} onPress={() => openMetric(metric)} />
            ))}
        </Row>
      </Column>
      <PreviewSection
        title={t('analytics.repliesByAgent')}
        query={agentsQuery}
        renderRow={(group) => <GroupRow filter={agentFilter} group={group} />}
        onSeeAll={() => navigation.navigate('MetricGroups', agentFilter)}
      />
    </ScrollContent>
  );
}
