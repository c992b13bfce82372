import type { ReactElement } from 'react';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { CardQueryView } from '@/components/states/card-query-view';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Shift } from '@/infrastructure/api/generated';
import type { Page } from '@/infrastructure/cache/paginated-query';
import type { QueryResult } from '@/infrastructure/cache/use-query.hook';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import { useAttendanceFormatters } from '../hooks/use-attendance-formatters.hook';

export function ScheduleSection({ query }: { query: QueryResult<Page<Shift>> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay, formatWeekdayDate, formatTimeRange } = useAttendanceFormatters();
  const calendarAction = { label: t('attendance.schedule.calendar'), onPress: () => navigation.navigate('Calendar') };

  return (
    <Section title={t('attendance.schedule.title')} action={calendarAction}>
      <CardQueryView query={query} skeletonRowCount={2}>
        {({ items }) => (
          <Card hasDividers>
            {items.map(({ id, start, end }) => (
              <ListRow
                key={id}
                leading={<IconTile icon="time" size={36} />}
                title={isToday(start) || isTomorrow(start) ? formatDay(start) : formatWeekdayDate(start)}
                subtitle={formatTimeRange(start, end)}
                value={formatHoursAndMinutes(differenceInMinutes(end, start))}
              />
            ))}
            {items.length === 0 && (
              <ListRow
                leading={<IconTile icon="calendar-clear" tone="neutral" size={36} />}
                title={t('attendance.schedule.emptyTitle')}
                subtitle={t('attendance.schedule.emptyMessage')}
              />
            )}
          </Card>
        )}
      </CardQueryView>
    </Section>
  );
}
