import { Avatar, Button, Group, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCreateOutline, IoGitNetwork, IoTrashOutline } from 'react-icons/io5';
import { DataTable, type TableColumn } from '../../components/data-table.tsx';
import { EmptyState, NoResults } from '../../components/empty-state.tsx';
import { MutationDialog } from '../../components/mutation-dialog.tsx';
import { Page } from '../../components/page.tsx';
import { Person, PersonAvatar } from '../../components/person.tsx';
import { QueryView } from '../../components/query-view.tsx';
import { type RowAction, RowMenu } from '../../components/row-menu.tsx';
import { SearchField } from '../../components/search-field.tsx';
import { deleteTeam } from '../../generated/index.ts';
import { matchesSearchText } from '../../i18n/search-text.ts';
import { TeamPanel } from './team-panel.tsx';
import { type TeamRow, teamRowsQuery } from './team-rows.query.ts';

const MAX_AVATAR_COUNT = 4;

type TeamDialog = { kind: 'form'; team?: TeamRow } | { kind: 'delete'; team: TeamRow };

function renderMembers({ members }: TeamRow): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar.Group spacing={4}>
        {members.slice(0, MAX_AVATAR_COUNT).map(({ id, name }) => (
          <PersonAvatar key={id} id={id} name={name} size={34} />
        ))}
      </Avatar.Group>
      <Text size="sm" c="dimmed" lineClamp={1}>
        {members.map(({ name }) => name).join(', ')}
      </Text>
    </Group>
  );
}

export function TeamsPage(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [dialog, setDialog] = useState<TeamDialog | null>(null);
  const query = useQuery(teamRowsQuery);

  const columns: TableColumn<TeamRow>[] = [
    {
      header: t('teams.name'),
      renderCell: ({ id, name, members }) => (
        <Person id={id} name={name} detail={t('teams.memberCount', { count: members.length })} />
      ),
    },
    { header: t('teams.members'), width: '60%', isSecondary: true, renderCell: renderMembers },
  ];

  function listActions(team: TeamRow): RowAction[] {
    return [
      { label: t('common.edit'), icon: IoCreateOutline, onSelect: () => setDialog({ kind: 'form', team }) },
      {
        label: t('common.delete'),
        icon: IoTrashOutline,
        isDestructive: true,
        onSelect: () => setDialog({ kind: 'delete', team }),
      },
    ];
  }

  const createButton = (
    <Button leftSection={<IoAdd size={20} />} onClick={() => setDialog({ kind: 'form' })}>
      {t('teams.create')}
    </Button>
  );
  const emptyState = (
    <EmptyState
      icon={IoGitNetwork}
      title={t('teams.empty.title')}
      description={t('teams.empty.description')}
      action={createButton}
    />
  );

  return (
    <Page title={t('teams.title')} description={t('teams.description')} actions={createButton}>
      <SearchField label={t('teams.search')} value={searchText} onChange={setSearchText} />
      <QueryView query={query}>
        {(teams) => (
          <DataTable
            label={t('teams.title')}
            rows={teams.filter(({ name }) => matchesSearchText([name], searchText))}
            columns={columns}
            renderActions={(team) => <RowMenu name={team.name} actions={listActions(team)} />}
            emptyState={teams.length === 0 ? emptyState : <NoResults searchText={searchText} />}
          />
        )}
      </QueryView>
      {dialog?.kind === 'form' && <TeamPanel team={dialog.team} onClose={() => setDialog(null)} />}
      {dialog?.kind === 'delete' && (
        <MutationDialog
          title={t('teams.delete.title', { name: dialog.team.name })}
          description={t('teams.delete.description')}
          confirmLabel={t('common.delete')}
          mutationFn={() => deleteTeam({ path: { teamId: dialog.team.id } })}
          onClose={() => setDialog(null)}
        />
      )}
    </Page>
  );
}
