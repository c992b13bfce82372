import { minutesInHour, secondsInMinute } from 'date-fns/constants';
import type { Metric } from '@/infrastructure/api/generated';
import type { Tone } from '@/styles/theme';
import { METRIC_TRAITS, type MetricUnit } from './metric-traits';

/** From this total on, hours are shown without their minutes. */
export const WHOLE_HOURS_THRESHOLD_MINUTES = 24 * minutesInHour;

interface MetricChange {
  direction: 'up' | 'down' | 'none';
  amount: number;
  tone: Tone;
}

export function roundToDisplayPrecision(unit: MetricUnit, value: number): number {
  if (unit === 'rating') return Math.round(value * 10) / 10;
  if (unit === 'duration' && value < 1) return Math.round(value * secondsInMinute) / secondsInMinute;
  if ((unit === 'duration' || unit === 'hours') && value >= WHOLE_HOURS_THRESHOLD_MINUTES)
    return Math.round(value / minutesInHour) * minutesInHour;
  return Math.round(value);
}

/** Compares the rounded values, so that the change agrees with the figures on screen. Null when either is missing. */
export function getMetricChange({ key, value, previousValue }: Metric): MetricChange | null {
  if (value === null || previousValue === null) return null;
  const { unit, betterDirection } = METRIC_TRAITS[key];
  const difference = roundToDisplayPrecision(unit, value) - roundToDisplayPrecision(unit, previousValue);
  if (difference === 0) return { direction: 'none', amount: 0, tone: 'neutral' };

  const direction = difference > 0 ? 'up' : 'down';
  const outcomeTone = direction === betterDirection ? 'success' : 'danger';
  return { direction, amount: Math.abs(difference), tone: betterDirection ? outcomeTone : 'neutral' };
}
