import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/domains/routes/route-params';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { createGroupsQuery } from '../analytics-queries';
import { DrillDownScreen } from '../components/drill-down-screen';
import { GroupRow } from '../components/group-row';

export function MetricGroupsScreen({ route: { params } }: ScreenProps<'MetricGroups'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DrillDownScreen
      title={t(`analytics.dimensions.${params.dimension}`)}
      selection={params}
      query={usePaginatedQuery(createGroupsQuery(params))}
      renderRow={(group) => <GroupRow filter={params} group={group} />}
    />
  );
}
