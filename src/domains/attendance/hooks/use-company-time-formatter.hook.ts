import { useTranslation } from 'react-i18next';
import { formatTimeZoneCity } from '@/infrastructure/i18n/time-zones';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useProfile } from '../../session/session.store';

type CompanyTimeFormatter = (start: Date | string, end?: Date | string | null) => string | undefined;

/** The function returns "9:00–15:00 London time", or undefined when the phone's time zone gives the same times. */
export function useCompanyTimeFormatter(): CompanyTimeFormatter {
  const { t } = useTranslation();
  const { formatTime, formatZonedTime } = useFormatters();
  const { timeZone } = useProfile().company;

  return (start, end) => {
    const times = end ? [start, end] : [start];
    if (times.every((time) => formatZonedTime(time, timeZone) === formatTime(time))) return undefined;

    const timesText = times.map((time) => formatZonedTime(time, timeZone)).join('–');
    return t('shiftCard.companyTime', { times: timesText, city: formatTimeZoneCity(timeZone) });
  };
}
