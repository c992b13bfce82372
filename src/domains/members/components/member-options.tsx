import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { SearchField } from '@/components/forms/search-field';
import { Card } from '@/components/layout/card';
import { ListRow, type ListRowProps } from '@/components/lists/list-row';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { useProfile } from '@/domains/session/session.store';
import type { Member } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { matchesSearchText } from '@/infrastructure/i18n/search-text';
import { membersQuery } from '../members.service';

const MIN_SEARCHABLE_COUNT = 8;
const MAX_VISIBLE_COUNT = 50;

interface MemberOptionsProps {
  isEligible: (member: Member) => boolean;
  getRowProps: (member: Member) => Partial<ListRowProps>;
  lastRow?: ReactNode;
}

/** The searchable rows of a picker: the eligible active members, with the current member first. */
export function MemberOptions({ isEligible, getRowProps, lastRow }: MemberOptionsProps): ReactElement {
  const { t } = useTranslation();
  const currentMemberId = useProfile().member.id;
  const query = useQuery(membersQuery);
  const [searchText, setSearchText] = useState('');

  const eligibleMembers = (query.data ?? [])
    .filter((member) => member.status === 'active' && isEligible(member))
    .sort((first, second) => Number(second.id === currentMemberId) - Number(first.id === currentMemberId));
  const matchingMembers = eligibleMembers.filter(({ name }) => matchesSearchText(name, searchText));

  return (
    <QueryView
      query={query}
      skeleton={<ListSkeleton hasPills={false} rowCount={4} />}
      errorTitle={t('members.loadError')}
    >
      {() => (
        <>
          {eligibleMembers.length >= MIN_SEARCHABLE_COUNT && (
            <SearchField placeholder={t('members.search')} value={searchText} onChangeText={setSearchText} />
          )}
          <Card hasDividers>
            {matchingMembers.slice(0, MAX_VISIBLE_COUNT).map((member) => (
              <ListRow
                key={member.id}
                title={member.id === currentMemberId ? t('members.currentMember', { name: member.name }) : member.name}
                subtitle={t(`members.roles.${member.role}`)}
                leading={<Avatar id={member.id} name={member.name} size={40} />}
                {...getRowProps(member)}
              />
            ))}
            {matchingMembers.length === 0 && <ListRow icon="search-outline" title={t('members.noMatches')} />}
            {lastRow}
          </Card>
          {matchingMembers.length > MAX_VISIBLE_COUNT && (
            <AppText variant="caption" color="textMuted" isCentered>
              {t('members.searchForMore')}
            </AppText>
          )}
        </>
      )}
    </QueryView>
  );
}
