import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchLayout } from '@/domains/search/components/search-layout';
import { SearchSections } from '../components/search-sections';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchLayout
      placeholder={t('search.placeholder')}
      introduction={{ title: t('search.start.title'), message: t('search.start.message') }}
    >
      {(term) => <SearchSections term={term} />}
    </SearchLayout>
  );
}
