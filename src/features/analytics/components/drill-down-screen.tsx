import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { Column } from '@/components/layout/stack';
import { CardListItem } from '@/components/lists/card-list-item';
import { PaginatedList } from '@/components/lists/paginated-list';
import { EmptyState } from '@/components/states/empty-state';
import type { MetricSelection } from '@/domains/analytics/metric-filters';
import type { PaginatedQueryResult } from '@/infrastructure/cache/use-paginated-query.hook';
import { useMetricFormatters } from '../hooks/use-metric-formatters.hook';
import { useStyles } from './analytics-layout.styles';

interface DrillDownScreenProps<TItem> {
  title: string;
  selection: MetricSelection;
  query: PaginatedQueryResult<TItem>;
  renderRow: (item: TItem) => ReactElement;
}

/** The full list of a metric's groups or records. */
export function DrillDownScreen<TItem extends { id: string }>({
  title,
  selection: { metricKey, range, date },
  query,
  renderRow,
}: DrillDownScreenProps<TItem>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useMetricFormatters(metricKey);
  const period = date ? formatDate(date) : t(`analytics.ranges.${range}`);

  return (
    <Screen header={<DetailHeader title={title} />}>
      <Column style={styles.gutters}>
        <AppText variant="bodySmall" color="textMuted">
          {`${t(`analytics.metrics.${metricKey}.title`)} · ${period}`}
        </AppText>
      </Column>
      <PaginatedList
        query={query}
        errorTitle={t('analytics.loadError')}
        contentContainerStyle={styles.gutters}
        emptyState={
          <EmptyState
            icon="stats-chart"
            title={t('analytics.noRecords.title')}
            message={t('analytics.noRecords.message')}
          />
        }
        renderItem={({ item, index }) => (
          <CardListItem index={index} itemCount={query.data?.items.length ?? 0}>
            {renderRow(item)}
          </CardListItem>
        )}
      />
    </Screen>
  );
}
