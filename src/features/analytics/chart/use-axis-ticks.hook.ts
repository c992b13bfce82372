import { minutesInHour } from 'date-fns/constants';
import type { Metric } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useMetricFormatters } from '../hooks/use-metric-formatters.hook';
import { METRIC_TRAITS } from '../metric-traits';
import { getValueRange, listTicks } from './chart-geometry';

const MAX_MINUTE_AXIS_VALUE = 2 * minutesInHour;

export interface AxisTick {
  value: number;
  label: string;
}

export function useAxisTicks({ key, points }: Metric): AxisTick[] {
  const { formatNumber } = useFormatters();
  const { formatValue } = useMetricFormatters(key);
  const { unit } = METRIC_TRAITS[key];
  const { max } = getValueRange(points);
  if (unit !== 'duration' && unit !== 'hours')
    return listTicks(max).map((value) => ({ value, label: formatValue(value) }));

  const [unitMinutes, symbol] = max > MAX_MINUTE_AXIS_VALUE ? [minutesInHour, 'h'] : [1, 'min'];
  return listTicks(max / unitMinutes).map((tick) => ({
    value: tick * unitMinutes,
    label: `${formatNumber(tick)} ${symbol}`,
  }));
}
