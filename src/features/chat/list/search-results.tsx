import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { HighlightedText } from '@/components/display/highlighted-text';
import { Icon } from '@/components/display/icon';
import { PaginatedList } from '@/components/lists/paginated-list';
import { showErrorToast } from '@/components/overlays/toast.store';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { createChatSearchQuery } from '@/domains/chat/chat-messages.service';
import { type ChatTarget, getTargetThread, useChatTargets } from '@/domains/chat/chat-targets';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { NoResults } from '@/domains/search/components/no-results';
import { useProfile } from '@/domains/session/session.store';
import type { ChatMessageMatch } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useStyles } from './search-results.styles';
import { ThreadRow } from './thread-row';
import { formatAuthorPrefix } from './use-thread-preview.hook';

const MAX_TARGET_COUNT = 8;

function ResultHeading({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="heading" role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

function TargetRow({ target, term }: { target: ChatTarget; term: string }): ReactElement {
  const navigation = useAppNavigation();

  async function openThread(): Promise<void> {
    navigation.navigate('ChatThread', { threadId: (await getTargetThread(target)).id });
  }

  return (
    <ThreadRow
      thread={target}
      searchTerm={term}
      trailing={<Icon name="chevron-forward" size={17} />}
      onPress={() => void openThread().catch(showErrorToast)}
    />
  );
}

function MatchRow({ match }: { match: ChatMessageMatch }): ReactElement {
  const { thread, sequence, excerpt, createdAt } = match;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentMemberId = useProfile().member.id;
  const { formatTimeOrDay } = useFormatters();
  return (
    <ThreadRow
      thread={thread}
      trailing={
        <AppText variant="caption" color="textMuted">
          {formatTimeOrDay(createdAt)}
        </AppText>
      }
      onPress={() => navigation.navigate('ChatThread', { threadId: thread.id, messageSequence: sequence })}
    >
      <AppText variant="bodySmall" color="textMuted" numberOfLines={2}>
        {formatAuthorPrefix(t, thread, match, currentMemberId)}
        <HighlightedText {...excerpt} variant="bodySmall" color="textMuted" />
      </AppText>
    </ThreadRow>
  );
}

/** Memoized, so that a keystroke renders no row. */
export const SearchResults = memo(function SearchResults({ term }: { term: string }): ReactElement {
  const { t } = useTranslation();
  const { data: targets = [] } = useChatTargets(term);
  const matchesQuery = usePaginatedQuery(createChatSearchQuery(term));

  return (
    <PaginatedList
      query={matchesQuery}
      renderItem={({ item }) => <MatchRow match={item} />}
      emptyState={targets.length > 0 ? <View /> : <NoResults term={term} />}
      skeleton={<ListSkeleton hasPills={false} />}
      errorTitle={t('search.loadError')}
      ListHeaderComponent={
        <>
          {targets.length > 0 && <ResultHeading title={t('chat.search.chats')} />}
          {targets.slice(0, MAX_TARGET_COUNT).map((target) => (
            <TargetRow key={target.id} target={target} term={term} />
          ))}
          {Boolean(matchesQuery.data?.items.length) && <ResultHeading title={t('chat.search.messages')} />}
        </>
      }
    />
  );
});
