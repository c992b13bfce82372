import type { ReactElement } from 'react';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/display/pill';
import type { Enrollment } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';

/** Renders nothing for an open enrollment without a due date. */
export function DuePill({ enrollment: { status, dueDate, dueAt } }: { enrollment: Enrollment }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay, formatWeekday } = useFormatters();
  const now = useCurrentTime();

  if (status === 'completed') return <Pill tone="success" icon="checkmark" label={t('enrollments.completed')} />;
  if (dueDate === null || dueAt === null) return null;
  if (new Date(dueAt) <= now) {
    return <Pill tone="danger" icon="alert-circle-outline" label={t('enrollments.overdue')} />;
  }

  const dueDay = parseISO(dueDate);
  const remainingDayCount = differenceInCalendarDays(dueDay, now);
  const isWithinWeek = remainingDayCount < daysInWeek;

  function getDueLabel(): string {
    if (remainingDayCount <= 0) return t('enrollments.dueToday');
    if (remainingDayCount === 1) return t('enrollments.dueTomorrow');
    return t('enrollments.dueOn', { day: isWithinWeek ? formatWeekday(dueDay) : formatDay(dueDay) });
  }

  return <Pill tone={isWithinWeek ? 'warning' : 'neutral'} icon="calendar-outline" label={getDueLabel()} />;
}
