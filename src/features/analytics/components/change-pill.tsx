import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/display/pill';
import type { Metric } from '@/infrastructure/api/generated';
import { useMetricFormatters } from '../hooks/use-metric-formatters.hook';
import { getMetricChange } from '../metric-change';
import { METRIC_TRAITS } from '../metric-traits';

const SIGNS = { up: '+', down: '−', none: '±' };

/** The change from the previous period: "3 min faster", or "−4" when compact. */
export function ChangePill({ metric, isCompact }: { metric: Metric; isCompact?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { formatValue } = useMetricFormatters(metric.key);
  const change = getMetricChange(metric);
  if (!change) return null;

  const { direction, tone } = change;
  const { unit } = METRIC_TRAITS[metric.key];
  const amount =
    unit === 'percent' ? t('analytics.percentagePoints', { value: change.amount }) : formatValue(change.amount);
  if (isCompact && unit === 'hours' && metric.previousValue) {
    const percent = Math.round((100 * change.amount) / metric.previousValue);
    return (
      <Pill
        tone={tone}
        label={SIGNS[percent === 0 ? 'none' : direction] + t('analytics.percent', { value: percent })}
      />
    );
  }
  if (isCompact) {
    return <Pill tone={tone} label={`${SIGNS[direction]}${unit === 'percent' ? change.amount : amount}`} />;
  }
  if (direction === 'none') return <Pill label={t('analytics.noChange')} />;

  const label = t(`analytics.${unit === 'duration' ? 'durationChanges' : 'changes'}.${direction}`, { amount });
  return <Pill tone={tone} icon={`arrow-${direction}`} label={label} />;
}
