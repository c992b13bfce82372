import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnalyticsRange } from '@/infrastructure/api/generated';
import { OverviewContent } from '../components/overview-content';
import { RangeScreen } from '../components/range-screen';

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState<AnalyticsRange>('7d');

  return (
    <RangeScreen title={t('analytics.title')} range={range} onSelectRange={setRange} skeletonTileCount={6}>
      {(metrics, refetchMetrics) => <OverviewContent range={range} metrics={metrics} refetchMetrics={refetchMetrics} />}
    </RangeScreen>
  );
}
