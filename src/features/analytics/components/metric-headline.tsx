import type { ReactElement } from 'react';
import { AppText } from '@/components/display/app-text';
import { Row } from '@/components/layout/stack';
import type { Metric, MetricPoint } from '@/infrastructure/api/generated';
import { useMetricFormatters } from '../hooks/use-metric-formatters.hook';
import { useStyles } from './analytics-layout.styles';
import { ChangePill } from './change-pill';

interface MetricHeadlineProps {
  metric: Metric;
  /** Replaces the period's value and change. */
  point?: MetricPoint;
  isCompact?: boolean;
}

export function MetricHeadline({ metric, point, isCompact }: MetricHeadlineProps): ReactElement {
  const styles = useStyles();
  const { formatValue, formatCompactValue } = useMetricFormatters(metric.key);
  const { value } = point ?? metric;
  const formatHeadline = isCompact ? formatCompactValue : formatValue;

  return (
    <Row gap="xs" style={styles.valueRow}>
      <AppText
        variant="metricValue"
        color={value === null ? 'textMuted' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value === null ? '–' : formatHeadline(value)}
      </AppText>
      {!point && <ChangePill metric={metric} isCompact={isCompact} />}
    </Row>
  );
}
