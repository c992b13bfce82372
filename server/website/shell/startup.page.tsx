import { Button, Center, Loader } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorText } from '../api/api-error.ts';
import { CardPage } from '../components/card-page.tsx';

/** Fills the window while a query that the shell needs has no data. */
export function StartupPage({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();

  if (query.isError) {
    return (
      <CardPage title={t('common.loadFailed')} description={getErrorText(query.error)}>
        <Button onClick={() => void query.refetch()}>{t('common.retry')}</Button>
      </CardPage>
    );
  }
  return (
    <Center h="100dvh">
      <Loader role="progressbar" aria-label={t('common.loading')} />
    </Center>
  );
}
