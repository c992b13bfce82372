import type { ReactElement } from 'react';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { CardListItem } from '@/components/lists/card-list-item';
import { useRefreshControl } from '@/components/lists/use-refresh-control.hook';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { EmptyState } from '@/components/states/empty-state';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { teamsQuery } from '@/domains/members/teams.service';
import type { Member } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useStyles } from '../components/attendance-layout.styles';
import { CheckedInMemberRow } from '../components/checked-in-member-row';
import { useCheckedInColleagues } from '../hooks/use-checked-in-colleagues.hook';

export function CheckedInMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useCheckedInColleagues();
  const teams = useQuery(teamsQuery).data ?? [];
  const refreshControl = useRefreshControl(query.refetch);

  function renderList(colleagues: Member[]): ReactElement {
    if (colleagues.length === 0) {
      return (
        <EmptyState
          icon="people"
          title={t('attendance.checkedIn.emptyTitle')}
          message={t('attendance.checkedIn.emptyMessage')}
        />
      );
    }
    return (
      <FlashList
        data={colleagues}
        keyExtractor={({ id }) => id}
        refreshControl={refreshControl}
        contentContainerStyle={styles.gutters}
        renderItem={({ item, index }) => (
          <CardListItem index={index} itemCount={colleagues.length}>
            <CheckedInMemberRow member={item} teams={teams} />
          </CardListItem>
        )}
      />
    );
  }

  return (
    <Screen header={<DetailHeader title={t('attendance.checkedIn.title')} />}>
      {query.data && <ConnectionBanner query={query} />}
      <QueryView query={query} skeleton={<ListSkeleton hasPills={false} />} errorTitle={t('attendance.loadError')}>
        {renderList}
      </QueryView>
    </Screen>
  );
}
