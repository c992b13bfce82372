import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { CardQueryView } from '@/components/states/card-query-view';
import { ShiftCard } from '@/domains/attendance/components/shift-card';
import { isEndTimeNeeded } from '@/domains/attendance/session-minutes';
import { useHandoverOffer } from '@/domains/handover/use-handover-offer.hook';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import type { AttendanceToday } from '@/infrastructure/api/generated';
import { getQueryController } from '@/infrastructure/cache/query-registry';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { currentWeekQuery, scheduleQuery, todayQuery } from '../attendance-queries';
import { useCheckedInColleagues } from '../hooks/use-checked-in-colleagues.hook';
import { CheckedInCard } from './checked-in-card';
import { ScheduleSection } from './schedule-section';
import { SessionRow } from './session-row';
import { WeekChart } from './week-chart';

function cacheToday(today: AttendanceToday): void {
  getQueryController(todayQuery).updateData(() => today);
}

export function OwnAttendance({ today }: { today: AttendanceToday }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const memberId = useProfile().member.id;
  const offerHandover = useHandoverOffer();
  const weekResult = useQuery(currentWeekQuery);
  const scheduleResult = useQuery(scheduleQuery);
  const colleaguesResult = useCheckedInColleagues();
  // The shift card shows an earlier day's session that lacks its end time.
  const sessions = today.sessions.filter((session) => !isEndTimeNeeded(session));

  function refetchQueries(): Promise<unknown> {
    const queries = [getQueryController(todayQuery), weekResult, scheduleResult, colleaguesResult];
    return Promise.all(queries.map((query) => query.refetch()));
  }

  return (
    <ScrollContent onRefresh={refetchQueries}>
      <ShiftCard today={today} onChange={cacheToday} onCheckedOut={offerHandover} />
      <Section title={t('attendance.today.title')}>
        <Card hasDividers>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} isDateShown={session.date !== today.date} />
          ))}
          {sessions.length === 0 && (
            <ListRow
              leading={<IconTile icon="log-in" tone="neutral" size={36} />}
              title={t('attendance.today.emptyTitle')}
              subtitle={t('attendance.today.emptyMessage')}
            />
          )}
        </Card>
      </Section>
      <CardQueryView query={weekResult} skeletonRowCount={3}>
        {(week) => (
          <Card hasDividers>
            <WeekChart title={t('attendance.periods.thisWeek')} week={week} todayDate={today.date} />
            <ListRow
              title={t('attendance.week.openHistory')}
              hasChevron
              onPress={() => navigation.navigate('AttendanceHistory', { memberId })}
            />
          </Card>
        )}
      </CardQueryView>
      <CardQueryView query={colleaguesResult} skeletonRowCount={1}>
        {(colleagues) => <CheckedInCard colleagues={colleagues} />}
      </CardQueryView>
      <ScheduleSection query={scheduleResult} />
    </ScrollContent>
  );
}
