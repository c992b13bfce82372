import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { Column } from '@/components/layout/stack';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useHasRole } from '@/domains/session/session.store';
import type { AttendanceToday, Team } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { todayQuery } from '../attendance-queries';
import { useStyles } from '../components/attendance-layout.styles';
import { AttendanceSkeleton } from '../components/attendance-skeleton';
import { OwnAttendance } from '../components/own-attendance';
import { TeamAttendance } from '../components/team-attendance';
import { TimesheetForm } from '../components/timesheet-form';

const TABS = ['me', 'team'] as const;

export function AttendanceScreen({ route, navigation }: ScreenProps<'Attendance'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isManager = useHasRole('manager');
  const query = useQuery(todayQuery);
  const exportSheet = useSheet();
  const [team, setTeam] = useState<Team>();
  const isTeamTab = isManager && route.params?.tab === 'team';

  const exportButton = isTeamTab && query.data && (
    <IconButton
      variant="outlined"
      icon="download-outline"
      label={t('attendance.timesheet.title')}
      onPress={exportSheet.openSheet}
    />
  );

  function renderTab(today: AttendanceToday): ReactElement {
    if (!isTeamTab) return <OwnAttendance today={today} />;
    return (
      <>
        <TeamAttendance todayDate={today.date} team={team} onSelectTeam={setTeam} />
        <Sheet {...exportSheet.controlProps} title={t('attendance.timesheet.title')}>
          <TimesheetForm todayDate={today.date} team={team} onDone={exportSheet.closeSheet} />
        </Sheet>
      </>
    );
  }

  return (
    <Screen header={<DetailHeader title={t('attendance.title')} actions={exportButton} />}>
      {isManager && (
        <Column style={styles.gutters}>
          <SegmentedControl
            options={TABS.map((tab) => ({ value: tab, label: t(`attendance.tabs.${tab}`) }))}
            selectedValue={isTeamTab ? 'team' : 'me'}
            onSelect={(tab) => navigation.setParams({ tab })}
          />
        </Column>
      )}
      {query.data && !isTeamTab && <ConnectionBanner query={query} />}
      <QueryView query={query} skeleton={<AttendanceSkeleton />} errorTitle={t('attendance.loadError')}>
        {renderTab}
      </QueryView>
    </Screen>
  );
}
