import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import type { Metric } from '@/infrastructure/api/generated';
import { LineChart } from '../chart/line-chart';
import { useMetricSummary } from '../hooks/use-metric-summary.hook';
import { MetricHeadline } from './metric-headline';

export function MetricCard({ metric, onPress }: { metric: Metric; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessibilityLabel={useMetricSummary(metric)} onPress={onPress}>
      <Column gap="xs">
        <AppText variant="caption" color="textMuted">
          {t(`analytics.metrics.${metric.key}.title`)}
        </AppText>
        <MetricHeadline metric={metric} />
      </Column>
      <LineChart metric={metric} />
    </Card>
  );
}
