import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { IconTile } from '@/components/display/icon-tile';
import { SearchField } from '@/components/forms/search-field';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { useProfile } from '@/domains/session/session.store';
import type { Member, MemberRole } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { matchesSearchText } from '@/infrastructure/i18n/search-text';
import { hasRole } from '../member-roles';
import { membersQuery } from '../members.service';

const MIN_SEARCHABLE_COUNT = 8;
const MAX_VISIBLE_COUNT = 50;

interface MemberPickerProps {
  minimumRole: MemberRole;
  /** Undefined selects no row. */
  selectedMemberId: string | null | undefined;
  /** Adds a row that selects null. */
  noneLabel?: string;
  onSelect: (member: Member | null) => void;
}

/** The content of a sheet that picks one active member, with the current member first. */
export function MemberPicker({ minimumRole, selectedMemberId, noneLabel, onSelect }: MemberPickerProps): ReactElement {
  const { t } = useTranslation();
  const currentMemberId = useProfile().member.id;
  const query = useQuery(membersQuery);
  const [searchText, setSearchText] = useState('');

  const eligibleMembers = (query.data ?? [])
    .filter((member) => member.status === 'active' && hasRole(member, minimumRole))
    .sort((first, second) => Number(second.id === currentMemberId) - Number(first.id === currentMemberId));
  const matchingMembers = eligibleMembers.filter(({ name }) => matchesSearchText(name, searchText));

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={4} />} errorTitle={t('members.loadError')}>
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
                isSelected={member.id === selectedMemberId}
                onPress={() => onSelect(member)}
              />
            ))}
            {matchingMembers.length === 0 && <ListRow icon="search-outline" title={t('members.noMatches')} />}
            {noneLabel !== undefined && (
              <ListRow
                title={noneLabel}
                leading={<IconTile icon="person-remove" tone="neutral" />}
                isSelected={selectedMemberId === null}
                onPress={() => onSelect(null)}
              />
            )}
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
