import { Button, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPersonAdd } from 'react-icons/io5';
import { DataTable, type TableColumn } from '../../components/data-table.tsx';
import { NoResults } from '../../components/empty-state.tsx';
import { Page } from '../../components/page.tsx';
import { Person } from '../../components/person.tsx';
import { QueryView } from '../../components/query-view.tsx';
import { SearchField } from '../../components/search-field.tsx';
import { matchesSearchText } from '../../i18n/search-text.ts';
import { InvitationActions } from './invitation-actions.tsx';
import { InvitationPanel } from './invitation-panel.tsx';
import { MemberActions } from './member-actions.tsx';
import { type MemberRow, memberRowsQuery } from './member-rows.query.ts';
import { StatusBadge } from './status-badge.tsx';

function NameCell({ row }: { row: MemberRow }): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack gap={4}>
      <Person id={row.id} name={row.name} detail={row.name === row.email ? undefined : row.email} />
      <Group hiddenFrom="md" gap="xs" pl={52}>
        <Text size="sm">{t(`common.roles.${row.role}`)}</Text>
        <StatusBadge row={row} />
      </Group>
    </Stack>
  );
}

function renderActions(row: MemberRow): ReactElement {
  return row.kind === 'member' ? <MemberActions member={row} /> : <InvitationActions invitation={row} />;
}

export function MembersPage(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isInvitationPanelOpen, invitationPanel] = useDisclosure();
  const query = useQuery(memberRowsQuery);

  const columns: TableColumn<MemberRow>[] = [
    { header: t('members.name'), renderCell: (row) => <NameCell row={row} /> },
    { header: t('members.role'), isSecondary: true, renderCell: ({ role }) => t(`common.roles.${role}`) },
    { header: t('members.teams'), isSecondary: true, renderCell: ({ teamNames }) => teamNames.join(', ') || '–' },
    { header: t('members.status'), isSecondary: true, renderCell: (row) => <StatusBadge row={row} /> },
  ];

  function isSearchMatch({ name, email, role, teamNames }: MemberRow): boolean {
    return matchesSearchText([name, email, t(`common.roles.${role}`), ...teamNames], searchText);
  }

  const inviteButton = (
    <Button leftSection={<IoPersonAdd size={18} />} onClick={invitationPanel.open}>
      {t('members.invite.title')}
    </Button>
  );

  return (
    <Page title={t('members.title')} description={t('members.description')} actions={inviteButton}>
      <SearchField label={t('members.search')} value={searchText} onChange={setSearchText} />
      <QueryView query={query}>
        {(rows) => (
          <DataTable
            label={t('members.title')}
            rows={rows.filter(isSearchMatch)}
            columns={columns}
            renderActions={renderActions}
            emptyState={<NoResults searchText={searchText} />}
          />
        )}
      </QueryView>
      {isInvitationPanelOpen && <InvitationPanel onClose={invitationPanel.close} />}
    </Page>
  );
}
