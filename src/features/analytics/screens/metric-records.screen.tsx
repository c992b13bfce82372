import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/domains/routes/route-params';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { createRecordsQuery } from '../analytics-queries';
import { DrillDownScreen } from '../components/drill-down-screen';
import { RecordRow } from '../components/record-row';
import { METRIC_TRAITS } from '../metric-traits';

export function MetricRecordsScreen({ route: { params } }: ScreenProps<'MetricRecords'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DrillDownScreen
      title={params.group?.name ?? t(`analytics.recordTitles.${METRIC_TRAITS[params.metricKey].recordType}`)}
      selection={params}
      query={usePaginatedQuery(createRecordsQuery(params))}
      renderRow={(record) => (
        <RecordRow
          metricKey={params.metricKey}
          record={record}
          isMemberOmitted={params.group?.dimension === 'member'}
        />
      )}
    />
  );
}
