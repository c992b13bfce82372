import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaginatedList } from '@/components/lists/paginated-list';
import { NoResults } from '@/domains/search/components/no-results';
import type { Document } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { createDocumentSearchQuery } from '../documents.service';
import { DocumentRow } from './document-row';
import { EntryListSkeleton } from './entry-list-skeleton';

interface SearchResultsProps {
  term: string;
  onShare: (document: Document) => void;
}

export function SearchResults({ term, onShare }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PaginatedList
      query={usePaginatedQuery(createDocumentSearchQuery(term))}
      renderItem={({ item }) => <DocumentRow document={item} searchTerm={term} onShare={onShare} />}
      skeleton={<EntryListSkeleton />}
      errorTitle={t('documents.loadError')}
      emptyState={<NoResults term={term} />}
    />
  );
}
