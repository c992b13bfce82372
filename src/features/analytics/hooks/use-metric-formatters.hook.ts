import { minutesInHour, secondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import type { MetricKey, MetricPoint } from '@/infrastructure/api/generated';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { roundToDisplayPrecision, WHOLE_HOURS_THRESHOLD_MINUTES } from '../metric-change';
import { METRIC_TRAITS } from '../metric-traits';

interface MetricFormatters {
  /** "8 min", "612 h", "78%", or "No data" for null */
  formatValue: (value: number | null) => string;
  /** Like `formatValue`, but whole hours have no unit: "612" */
  formatCompactValue: (value: number) => string;
  /** "Tue 12 Jan", from YYYY-MM-DD */
  formatDate: (date: string) => string;
  /** "Tue 12 Jan · 8 min" */
  formatPoint: (point: MetricPoint) => string;
}

export function useMetricFormatters(metricKey: MetricKey): MetricFormatters {
  const { t } = useTranslation();
  const { formatNumber, formatWeekdayDate } = useFormatters();
  const { unit } = METRIC_TRAITS[metricKey];

  function formatValue(exactValue: number | null): string {
    if (exactValue === null) return t('analytics.noData');
    const value = roundToDisplayPrecision(unit, exactValue);
    switch (unit) {
      case 'duration':
        return value > 0 && value < 1 ? `${Math.round(value * secondsInMinute)} s` : formatHoursAndMinutes(value);
      case 'hours':
        return value < WHOLE_HOURS_THRESHOLD_MINUTES
          ? formatHoursAndMinutes(value)
          : `${formatNumber(value / minutesInHour)} h`;
      case 'percent':
        return t('analytics.percent', { value });
      case 'count':
      case 'rating':
        return formatNumber(value);
    }
  }

  function formatCompactValue(value: number): string {
    const isWholeHours = unit === 'hours' && value >= WHOLE_HOURS_THRESHOLD_MINUTES;
    return isWholeHours ? formatNumber(Math.round(value / minutesInHour)) : formatValue(value);
  }

  function formatDate(date: string): string {
    return formatWeekdayDate(parseISO(date));
  }

  return {
    formatValue,
    formatCompactValue,
    formatDate,
    formatPoint: ({ date, value }) => `${formatDate(date)} · ${formatValue(value)}`,
  };
}
