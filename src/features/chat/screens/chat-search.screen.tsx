import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchLayout } from '@/domains/search/components/search-layout';
import { SearchResults } from '../list/search-results';

export function ChatSearchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchLayout
      placeholder={t('chat.search.placeholder')}
      introduction={{ title: t('chat.search.title'), message: t('chat.search.message') }}
    >
      {(term) => <SearchResults term={term} />}
    </SearchLayout>
  );
}
