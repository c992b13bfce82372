import { Paper, Stack, Title } from '@mantine/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoShieldCheckmark } from 'react-icons/io5';
import { fetchAllPages } from '../../api/pagination.ts';
import { DataTable, type TableColumn } from '../../components/data-table.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { Page } from '../../components/page.tsx';
import { QueryView } from '../../components/query-view.tsx';
import { type DeletionRequest, listDeletionRequests } from '../../generated/index.ts';
import { formatDate } from '../../i18n/formatters.ts';
import { PendingRequestCard } from './pending-request-card.tsx';

const deletionRequestsQuery = queryOptions({
  queryKey: ['deletion-requests'],
  queryFn: () => fetchAllPages((query) => listDeletionRequests({ query })),
});

function RequestSections({ requests }: { requests: DeletionRequest[] }): ReactElement {
  const { t } = useTranslation();
  const pendingRequests = requests.filter(({ status }) => status === 'pending');
  const completedRequests = requests.filter(({ status }) => status === 'done');

  const columns: TableColumn<DeletionRequest>[] = [
    { header: t('deletionRequests.member'), renderCell: () => t('deletionRequests.deletedMember') },
    {
      header: t('deletionRequests.requested'),
      isSecondary: true,
      renderCell: ({ requestedAt }) => formatDate(requestedAt),
    },
    { header: t('deletionRequests.deleted'), renderCell: ({ completedAt }) => completedAt && formatDate(completedAt) },
  ];

  return (
    <Stack gap="sm">
      {pendingRequests.map((request) => (
        <PendingRequestCard key={request.id} request={request} />
      ))}
      {pendingRequests.length === 0 && (
        <Paper withBorder>
          <EmptyState
            icon={IoShieldCheckmark}
            tone="success"
            title={t('deletionRequests.empty.title')}
            description={t('deletionRequests.empty.description')}
          />
        </Paper>
      )}
      {completedRequests.length > 0 && (
        <>
          <Title order={2} size="h3" mt="md">
            {t('deletionRequests.completed')}
          </Title>
          <DataTable
            label={t('deletionRequests.completed')}
            rows={completedRequests}
            columns={columns}
            emptyState={null}
          />
        </>
      )}
    </Stack>
  );
}

export function DeletionRequestsPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(deletionRequestsQuery);
  return (
    <Page title={t('deletionRequests.title')} description={t('deletionRequests.description')}>
      <QueryView query={query}>{(requests) => <RequestSections requests={requests} />}</QueryView>
    </Page>
  );
}
