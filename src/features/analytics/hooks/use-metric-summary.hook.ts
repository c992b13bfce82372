import { useTranslation } from 'react-i18next';
import type { Metric } from '@/infrastructure/api/generated';
import { getValueRange } from '../chart/chart-geometry';
import { useMetricFormatters } from './use-metric-formatters.hook';

/** Describes a metric and its chart for screen readers. */
export function useMetricSummary({ key, value, previousValue, points }: Metric): string {
  const { t } = useTranslation();
  const { formatValue, formatDate } = useMetricFormatters(key);
  const { min, max } = getValueRange(points);
  const lowestPoint = points.find((point) => point.value === min);
  const highestPoint = points.find((point) => point.value === max);
  const gapCount = points.filter((point) => point.value === null).length;

  const sentences = [`${t(`analytics.metrics.${key}.title`)}: ${formatValue(value)}`];
  if (previousValue !== null) {
    sentences.push(t('analytics.previousValue', { dayCount: points.length, value: formatValue(previousValue) }));
  }
  if (lowestPoint && highestPoint) {
    sentences.push(
      t('analytics.summary.lowest', { value: formatValue(min), date: formatDate(lowestPoint.date) }),
      t('analytics.summary.highest', { value: formatValue(max), date: formatDate(highestPoint.date) }),
    );
    if (gapCount > 0) sentences.push(t('analytics.summary.gaps', { count: gapCount }));
  }
  return sentences.join('. ');
}
