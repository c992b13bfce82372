import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/components/controls/filter-chips';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column, Row } from '@/components/layout/stack';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { AnalyticsRange, Metric, MetricDimension } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createGroupsQuery, createRecordsQuery } from '../analytics-queries';
import { METRIC_TRAITS } from '../metric-traits';
import { useStyles } from './analytics-layout.styles';
import { DaySelectionCard } from './day-selection-card';
import { GroupRow } from './group-row';
import { PreviewSection } from './preview-section';
import { RecordRow } from './record-row';

interface MetricContentProps {
  metric: Metric;
  range: AnalyticsRange;
  dimension: MetricDimension;
  onSelectDimension: (dimension: MetricDimension) => void;
  refetchMetrics: () => Promise<void>;
}

export function MetricContent({
  metric,
  range,
  dimension,
  onSelectDimension,
  refetchMetrics,
}: MetricContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [date, setDate] = useState<string>();
  const selection = { metricKey: metric.key, range, date };
  const groupFilter = { ...selection, dimension };
  const groupsQuery = useQuery(createGroupsQuery(groupFilter));
  const recordsQuery = useQuery(createRecordsQuery(selection));
  const dimensionOptions = metric.dimensions.map((value) => ({ value, label: t(`analytics.dimensions.${value}`) }));

  return (
    <ScrollContent onRefresh={() => Promise.all([refetchMetrics(), groupsQuery.refetch(), recordsQuery.refetch()])}>
      <DaySelectionCard metric={metric} selectedDate={date} onSelect={setDate} />
      <Row align="flex-start">
        <Icon name="information-circle-outline" size={20} />
        <AppText variant="bodySmall" color="textMuted" isFlexible>
          {t(`analytics.metrics.${metric.key}.definition`)}
        </AppText>
      </Row>
      <PreviewSection
        title={t('analytics.breakdown')}
        query={groupsQuery}
        renderRow={(group) => <GroupRow filter={groupFilter} group={group} />}
        onSeeAll={() => navigation.navigate('MetricGroups', groupFilter)}
      >
        <Column style={styles.fullBleed}>
          <FilterChips options={dimensionOptions} selectedValue={dimension} onSelect={onSelectDimension} isOutlined />
        </Column>
      </PreviewSection>
      <PreviewSection
        title={t(`analytics.recordTitles.${METRIC_TRAITS[metric.key].recordType}`)}
        query={recordsQuery}
        renderRow={(record) => <RecordRow metricKey={metric.key} record={record} />}
        onSeeAll={() => navigation.navigate('MetricRecords', selection)}
      />
    </ScrollContent>
  );
}
