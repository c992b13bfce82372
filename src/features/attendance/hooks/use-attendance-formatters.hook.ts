import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { isSessionRunning } from '@/domains/attendance/session-minutes';
import type { AttendanceSession } from '@/infrastructure/api/generated';
import type { Formatters } from '@/infrastructure/i18n/formatters';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import type { DateRange } from '../company-dates';

interface AttendanceFormatters extends Formatters {
  /** "Tue 12 Jan", from YYYY-MM-DD */
  formatCompanyDate: (date: string) => string;
  formatDateRange: (range: DateRange) => string;
  /** "7:58–16:02", or "In at 7:58" without an end */
  formatTimeRange: (start: string, end: string | null) => string;
  /** "Yesterday, in at 7:58" */
  formatCheckIn: (checkInAt: string) => string;
  /** Like `formatTimeRange`, but "7:58 – now" while the session runs. */
  formatSessionTimes: (session: AttendanceSession) => string;
}

export function useAttendanceFormatters(): AttendanceFormatters {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatDay, formatTime, formatWeekdayDate } = formatters;

  function formatCompanyDate(date: string): string {
    return formatWeekdayDate(parseISO(date));
  }

  function formatTimeRange(start: string, end: string | null): string {
    return end ? `${formatTime(start)}–${formatTime(end)}` : t('attendance.inAt', { time: formatTime(start) });
  }

  return {
    ...formatters,
    formatCompanyDate,
    formatTimeRange,
    formatDateRange: ({ fromDate, toDate }) => `${formatCompanyDate(fromDate)} – ${formatCompanyDate(toDate)}`,
    formatCheckIn: (checkInAt) =>
      t('shiftCard.checkInTime', { day: formatDay(checkInAt), time: formatTime(checkInAt) }),
    formatSessionTimes: (session) =>
      isSessionRunning(session)
        ? t('attendance.untilNow', { time: formatTime(session.checkInAt) })
        : formatTimeRange(session.checkInAt, session.checkOutAt),
  };
}
