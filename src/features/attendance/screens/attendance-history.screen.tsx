import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { IconButton } from '@/components/controls/icon-button';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { QueryView } from '@/components/states/query-view';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useProfile } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { todayQuery } from '../attendance-queries';
import { AttendanceSkeleton } from '../components/attendance-skeleton';
import { WeekHistory } from '../components/week-history';
import { useMemberNames } from '../hooks/use-member-names.hook';

export function AttendanceHistoryScreen({ route, navigation }: ScreenProps<'AttendanceHistory'>): ReactElement {
  const { t } = useTranslation();
  const { memberId } = route.params;
  // A deep link can carry any text.
  const linkedDate = z.iso.date().safeParse(route.params.date).data;
  const getMemberName = useMemberNames();
  const query = useQuery(todayQuery);
  const title = memberId === useProfile().member.id ? t('attendance.history.title') : getMemberName(memberId);

  function openSessionForm(): void {
    navigation.navigate('AttendanceCorrection', { memberId });
  }

  const addButton = (
    <IconButton variant="filled" icon="add" label={t('attendance.form.addTitle')} onPress={openSessionForm} />
  );
  return (
    <Screen header={<DetailHeader title={title} actions={addButton} />}>
      <QueryView query={query} skeleton={<AttendanceSkeleton />} errorTitle={t('attendance.loadError')}>
        {({ date }) => (
          <WeekHistory
            memberId={memberId}
            todayDate={date}
            initialDate={linkedDate ?? date}
            onAddSession={openSessionForm}
          />
        )}
      </QueryView>
    </Screen>
  );
}
