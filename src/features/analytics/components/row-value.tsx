import type { ReactElement } from 'react';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import type { MetricKey } from '@/infrastructure/api/generated';
import { useMetricFormatters } from '../hooks/use-metric-formatters.hook';
import { METRIC_TRAITS } from '../metric-traits';
import { useStyles } from './analytics-layout.styles';

export function RowValue({ metricKey, value }: { metricKey: MetricKey; value: number }): ReactElement {
  const styles = useStyles();
  const { formatValue } = useMetricFormatters(metricKey);
  return (
    <Row gap="xs">
      <AppText weight="semibold" style={styles.rowValue}>
        {formatValue(value)}
      </AppText>
      {METRIC_TRAITS[metricKey].unit === 'rating' && <Icon name="star" size={14} color="star" />}
    </Row>
  );
}
