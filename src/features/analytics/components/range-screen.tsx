import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { Column } from '@/components/layout/stack';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import type { AnalyticsRange, Metric } from '@/infrastructure/api/generated';
import { zAnalyticsRange } from '@/infrastructure/api/generated/zod.gen';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createAnalyticsQuery } from '../analytics-queries';
import { useStyles } from './analytics-layout.styles';
import { AnalyticsSkeleton } from './analytics-skeleton';

interface RangeScreenProps {
  title: string;
  range: AnalyticsRange;
  onSelectRange: (range: AnalyticsRange) => void;
  skeletonTileCount?: number;
  children: (metrics: Metric[], refetchMetrics: () => Promise<void>) => ReactNode;
}

/** A screen that loads the metrics of the range that is selected at its top. */
export function RangeScreen({
  title,
  range,
  onSelectRange,
  skeletonTileCount = 0,
  children,
}: RangeScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useQuery(createAnalyticsQuery(range));
  const options = zAnalyticsRange.options.map((value) => ({ value, label: t(`analytics.ranges.${value}`) }));

  return (
    <Screen header={<DetailHeader title={title} />}>
      <Column style={styles.gutters}>
        <SegmentedControl options={options} selectedValue={range} onSelect={onSelectRange} />
      </Column>
      {query.data && <ConnectionBanner query={query} />}
      <QueryView
        query={query}
        skeleton={<AnalyticsSkeleton tileCount={skeletonTileCount} />}
        errorTitle={t('analytics.loadError')}
      >
        {({ metrics }) => children(metrics, query.refetch)}
      </QueryView>
    </Screen>
  );
}
