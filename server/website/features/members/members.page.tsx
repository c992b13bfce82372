import { Badge } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { membersQuery } from '../../api/directory.queries.ts';
import { DataTable, type TableColumn } from '../../components/data-table.tsx';
import { NoResults } from '../../components/empty-state.tsx';
import { Page } from '../../components/page.tsx';
import { Person } from '../../components/person.tsx';
import { QueryView } from '../../components/query-view.tsx';
import { SearchField } from '../../components/search-field.tsx';
import type { Member } from '../../generated/index.ts';
import { matchesSearchText } from '../../i18n/search-text.ts';
import { MemberActions } from './member-actions.tsx';

export function MembersPage(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useQuery(membersQuery);

  const columns: TableColumn<Member>[] = [
    { header: t('members.name'), renderCell: ({ id, name, email }) => <Person id={id} name={name} detail={email} /> },
    { header: t('members.role'), isSecondary: true, renderCell: ({ role }) => t(`common.roles.${role}`) },
    {
      header: t('members.status'),
      renderCell: ({ status }) =>
        status === 'active' ? (
          <Badge color="success">{t('members.active')}</Badge>
        ) : (
          <Badge color="neutral">{t('members.disabled')}</Badge>
        ),
    },
  ];

  return (
    <Page title={t('members.title')} description={t('members.description')}>
      <SearchField label={t('members.search')} value={searchText} onChange={setSearchText} />
      <QueryView query={query}>
        {(members) => (
          <DataTable
            label={t('members.title')}
            rows={members.filter(({ name, email }) => matchesSearchText([name, email], searchText))}
            columns={columns}
            renderActions={(member) => <MemberActions member={member} />}
            emptyState={<NoResults searchText={searchText} />}
          />
        )}
      </QueryView>
    </Page>
  );
}
