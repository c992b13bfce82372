import { Alert, Anchor, Button, Group, Paper, Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudOffline } from 'react-icons/io5';
import { getErrorText } from '../api/api-error.ts';
import { EmptyState } from './empty-state.tsx';

const SKELETON_ROW_COUNT = 5;

interface QueryViewProps<TData> {
  query: UseQueryResult<TData>;
  skeleton?: ReactElement;
  children: (data: TData) => ReactNode;
}

function TableSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Paper withBorder p={20} role="progressbar" aria-label={t('common.loading')}>
      <Stack gap="lg">
        {Array.from({ length: SKELETON_ROW_COUNT }, (_value, index) => (
          <Group key={index} gap="sm">
            <Skeleton circle height={40} />
            <Stack gap="xs" flex={1}>
              <Skeleton height={12} width="30%" />
              <Skeleton height={12} width="45%" />
            </Stack>
            <Skeleton height={22} width={64} />
          </Group>
        ))}
      </Stack>
    </Paper>
  );
}

/** Renders a query's data, or its loading or error state. Data stays on screen when a refetch fails. */
export function QueryView<TData>({ query, skeleton, children }: QueryViewProps<TData>): ReactElement {
  const { t } = useTranslation();
  const retryQuery = (): void => void query.refetch();

  if (query.isPending) return skeleton ?? <TableSkeleton />;
  if (query.isLoadingError) {
    return (
      <Paper withBorder role="alert">
        <EmptyState
          icon={IoCloudOffline}
          tone="danger"
          title={t('common.loadFailed')}
          description={getErrorText(query.error)}
          action={<Button onClick={retryQuery}>{t('common.retry')}</Button>}
        />
      </Paper>
    );
  }

  return (
    <>
      {query.isRefetchError && (
        <Alert color="warning" icon={<IoCloudOffline />}>
          {t('common.refreshFailed')}{' '}
          <Anchor component="button" size="sm" fw={600} onClick={retryQuery}>
            {t('common.retry')}
          </Anchor>
        </Alert>
      )}
      {children(query.data)}
    </>
  );
}
