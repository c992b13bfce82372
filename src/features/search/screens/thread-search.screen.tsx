import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/domains/routes/route-params';
import { SearchLayout } from '@/domains/search/components/search-layout';
import { MatchList } from '../components/match-list';
import { MessageMatchRow } from '../components/match-rows';
import { createMessageSearchQuery } from '../search.service';

interface ThreadMatchesProps {
  conversationId: string;
  term: string;
}

const ThreadMatches = memo(function ThreadMatches({ conversationId, term }: ThreadMatchesProps): ReactElement {
  return (
    <MatchList
      term={term}
      createQuery={() => createMessageSearchQuery(term, conversationId)}
      renderMatch={(match) => <MessageMatchRow match={match} isThreadOpen />}
    />
  );
});

export function ThreadSearchScreen({ route }: ScreenProps<'ThreadSearch'>): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchLayout
      placeholder={t('search.threadPlaceholder')}
      introduction={{ title: t('search.threadStart.title'), message: t('search.threadStart.message') }}
    >
      {(term) => <ThreadMatches conversationId={route.params.conversationId} term={term} />}
    </SearchLayout>
  );
}
