import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stack';
import { CardListItem } from '@/components/lists/card-list-item';
import { PaginatedList } from '@/components/lists/paginated-list';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { EmptyState } from '@/components/states/empty-state';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import { teamsQuery } from '@/domains/members/teams.service';
import type { Team } from '@/infrastructure/api/generated';
import { getQueryController } from '@/infrastructure/cache/query-registry';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createTeamCountsQuery, createTeamListQuery, reviewItemsQuery, type TeamFilter } from '../attendance-queries';
import { addDaysToDate } from '../company-dates';
import { useAttendanceFormatters } from '../hooks/use-attendance-formatters.hook';
import { useStyles } from './attendance-layout.styles';
import { PeriodStepper } from './period-stepper';
import { ReviewSection } from './review-section';
import { StatusTiles } from './status-tiles';
import { TeamMemberRow } from './team-member-row';
import { TimeZoneBanner } from './time-zone-banner';

const ALL_TEAMS = 'all';

interface TeamAttendanceProps {
  todayDate: string;
  team: Team | undefined;
  onSelectTeam: (team: Team | undefined) => void;
}

export function TeamAttendance({ todayDate, team, onSelectTeam }: TeamAttendanceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCompanyDate } = useAttendanceFormatters();
  const teamSheet = useSheet();
  const teams = useQuery(teamsQuery).data ?? [];
  const [dayOffset, setDayOffset] = useState(0);
  const [status, setStatus] = useState<TeamFilter['status']>();
  const date = addDaysToDate(todayDate, dayOffset);
  const filter = { date, teamId: team?.id, status };
  const query = usePaginatedQuery(createTeamListQuery(filter));
  const itemCount = query.data?.items.length ?? 0;
  const teamAction = { label: team?.name ?? t('attendance.team.allTeams'), onPress: teamSheet.openSheet };

  async function refetchQueries(): Promise<void> {
    const queries = [query, getQueryController(createTeamCountsQuery(filter)), getQueryController(reviewItemsQuery)];
    await Promise.all(queries.map((teamQuery) => teamQuery.refetch()));
  }

  function clearFilters(): void {
    setStatus(undefined);
    onSelectTeam(undefined);
  }

  return (
    <>
      <PeriodStepper
        period="day"
        label={dayOffset === 0 ? `${t('common.today')} · ${formatCompanyDate(date)}` : formatCompanyDate(date)}
        canStepForward={dayOffset < 0}
        onStep={(direction) => setDayOffset(dayOffset + direction)}
      />
      <Column style={styles.gutters}>
        <StatusTiles filter={filter} isPastDay={dayOffset < 0} onSelect={setStatus} />
      </Column>
      <PaginatedList
        query={{ ...query, refetch: refetchQueries }}
        errorTitle={t('attendance.loadError')}
        contentContainerStyle={styles.gutters}
        renderItem={({ item, index }) => (
          <CardListItem index={index} itemCount={itemCount}>
            <TeamMemberRow attendance={item} date={date} />
          </CardListItem>
        )}
        ListHeaderComponent={
          <Column gap="lg" style={styles.listHeader}>
            <TimeZoneBanner />
            {!status && <ReviewSection />}
            <Section
              title={status ? t('attendance.team.filtered') : t('attendance.team.everyone')}
              action={teams.length > 0 ? teamAction : undefined}
            />
          </Column>
        }
        skeleton={
          <Column style={styles.gutters}>
            <RowCardSkeleton rowCount={6} />
          </Column>
        }
        emptyState={
          <EmptyState
            icon="people"
            title={t('attendance.team.emptyTitle')}
            message={t(`attendance.team.emptyMessages.${status ?? 'everyone'}`)}
            action={{ label: t('attendance.team.showEveryone'), onPress: clearFilters }}
          />
        }
      />
      <OptionSheet
        {...teamSheet.controlProps}
        title={t('attendance.tabs.team')}
        options={[
          { value: ALL_TEAMS, label: t('attendance.team.allTeams') },
          ...teams.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        selectedValue={team?.id ?? ALL_TEAMS}
        onSelect={(teamId) => onSelectTeam(teams.find(({ id }) => id === teamId))}
      />
    </>
  );
}
