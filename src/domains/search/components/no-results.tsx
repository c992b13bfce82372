import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/states/empty-state';

export function NoResults({ term }: { term: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('search.noResults.title')}
      message={t('search.noResults.message', { term })}
    />
  );
}
