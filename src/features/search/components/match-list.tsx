import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaginatedList } from '@/components/lists/paginated-list';
import { NoResults } from '@/domains/search/components/no-results';
import type { PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';

interface MatchListProps<TMatch> {
  term: string;
  createQuery: (term: string) => PaginatedQuery<TMatch>;
  renderMatch: (match: TMatch) => ReactElement;
}

/** Every match of one kind. */
export function MatchList<TMatch extends { id: string }>({
  term,
  createQuery,
  renderMatch,
}: MatchListProps<TMatch>): ReactElement {
  const { t } = useTranslation();
  const query = usePaginatedQuery(createQuery(term));
  return (
    <PaginatedList
      query={query}
      renderItem={({ item }) => renderMatch(item)}
      emptyState={<NoResults term={term} />}
      errorTitle={t('search.loadError')}
    />
  );
}
