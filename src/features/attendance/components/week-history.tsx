import { type ReactElement, useState } from 'react';
import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/card';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { EmptyState } from '@/components/states/empty-state';
import { QueryView } from '@/components/states/query-view';
import type { AttendanceDay } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createWeekQuery } from '../attendance-queries';
import { addDaysToDate, getWeekRange } from '../company-dates';
import { useAttendanceFormatters } from '../hooks/use-attendance-formatters.hook';
import { AttendanceSkeleton } from './attendance-skeleton';
import { DaySection } from './day-section';
import { PeriodStepper } from './period-stepper';
import { TimeZoneBanner } from './time-zone-banner';
import { WeekChart } from './week-chart';

interface WeekHistoryProps {
  memberId: string;
  todayDate: string;
  initialDate: string;
  onAddSession: () => void;
}

function hasRecords({ sessions, requestedSessions, missedShifts }: AttendanceDay): boolean {
  return sessions.length + requestedSessions.length + missedShifts.length > 0;
}

export function WeekHistory({ memberId, todayDate, initialDate, onAddSession }: WeekHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useAttendanceFormatters();
  const [range, setRange] = useState(() => getWeekRange(initialDate));
  const query = useQuery(createWeekQuery(memberId, range.fromDate));

  return (
    <>
      <PeriodStepper
        period="week"
        label={formatDateRange(range)}
        canStepForward={range.toDate < todayDate}
        onStep={(direction) => setRange(getWeekRange(addDaysToDate(range.fromDate, direction * daysInWeek)))}
      />
      {query.data && <ConnectionBanner query={query} />}
      <QueryView query={query} skeleton={<AttendanceSkeleton />} errorTitle={t('attendance.loadError')}>
        {(week) => (
          <ScrollContent onRefresh={query.refetch}>
            <TimeZoneBanner />
            <Card hasDividers>
              <WeekChart title={t('attendance.history.total')} week={week} todayDate={todayDate} />
            </Card>
            {week.days
              .filter(hasRecords)
              .reverse()
              .map((day) => (
                <DaySection key={day.date} day={day} />
              ))}
            {!week.days.some(hasRecords) && (
              <EmptyState
                icon="time"
                title={t('attendance.history.emptyTitle')}
                message={t('attendance.history.emptyMessage')}
                action={{ label: t('attendance.form.addTitle'), onPress: onAddSession }}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </>
  );
}
