import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/domains/routes/route-params';
import type { MetricDimension } from '@/infrastructure/api/generated';
import { MetricContent } from '../components/metric-content';
import { RangeScreen } from '../components/range-screen';

export function MetricScreen({ route: { params } }: ScreenProps<'Metric'>): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(params.range);
  const [selectedDimension, setSelectedDimension] = useState<MetricDimension>();

  return (
    <RangeScreen title={t(`analytics.metrics.${params.metricKey}.title`)} range={range} onSelectRange={setRange}>
      {(metrics, refetchMetrics) => {
        const metric = metrics.find(({ key }) => key === params.metricKey);
        const dimension = selectedDimension ?? metric?.dimensions[0];
        if (!metric || !dimension) return null;
        // The key clears the selected day, which another range may not contain.
        return (
          <MetricContent
            key={range}
            metric={metric}
            range={range}
            dimension={dimension}
            onSelectDimension={setSelectedDimension}
            refetchMetrics={refetchMetrics}
          />
        );
      }}
    </RangeScreen>
  );
}
