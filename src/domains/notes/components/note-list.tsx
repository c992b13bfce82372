import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { useRefreshControl } from '@/components/lists/use-refresh-control.hook';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { EmptyState } from '@/components/states/empty-state';
import { QueryView } from '@/components/states/query-view';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { RowHighlight } from '@/domains/messaging/components/row-highlight';
import type { Note } from '@/infrastructure/api/generated';
import type { QueryResult } from '@/infrastructure/cache/use-query.hook';
import { radii } from '@/styles/tokens';
import { type NoteRow, useNoteRows } from '../hooks/use-note-rows.hook';
import { useScrollToNote } from '../hooks/use-scroll-to-note.hook';
import type { NoteParent } from '../note-queries';
import { NoteCard } from './note-card';
import { useStyles } from './note-list.styles';
import { UnsentNoteCard } from './unsent-note-card';

export interface NoteListHandle {
  scrollToNewest: () => void;
}

interface NoteListProps extends Pick<ScrollViewProps, 'onScroll'> {
  ref: Ref<NoteListHandle>;
  parent: NoteParent;
  noteId: string | undefined;
  header: ReactNode;
  onOpenMenu: (note: Note) => void;
}

function PrivacyNotice(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.privacyNotice}>
      <Icon name="lock-closed" size={13} />
      <AppText variant="caption" color="textMuted">
        {t('notes.privacy')}
      </AppText>
    </Row>
  );
}

/** The loading, error or empty state of a list without rows. */
function NoteListFallback({ query }: { query: QueryResult<unknown> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="40%" height={16} />
      <SkeletonBlock width="100%" height={92} borderRadius={radii.card} />
      <SkeletonBlock width="100%" height={72} borderRadius={radii.card} />
    </Skeleton>
  );
  return (
    <View style={styles.emptyState}>
      <QueryView query={query} skeleton={skeleton} errorTitle={t('notes.loadError')}>
        {() => (
          <EmptyState icon="create" tone="warning" title={t('notes.empty.title')} message={t('notes.empty.message')} />
        )}
      </QueryView>
    </View>
  );
}

export function NoteList({ ref, parent, noteId, header, onOpenMenu, onScroll }: NoteListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlashListRef<NoteRow>>(null);
  const { query, rows, isLoadingPinnedNotes } = useNoteRows(parent);
  const refreshControl = useRefreshControl(query.refetch);
  const handleLoad = useScrollToNote(listRef, { query, rows, isLoadingPinnedNotes }, noteId);

  function scrollToNewest(): void {
    if (parent.conversationId) return listRef.current?.scrollToEnd({ animated: true });
    const index = rows.findIndex(({ id }) => id === 'contact');
    if (index !== -1) void listRef.current?.scrollToIndex({ index, animated: true });
  }

  // The frame lets the list lay out a row that was just added.
  useImperativeHandle(ref, () => ({ scrollToNewest: () => requestAnimationFrame(scrollToNewest) }));

  function renderRow(row: NoteRow): ReactElement {
    switch (row.type) {
      case 'heading':
        return (
          <AppText variant="heading" role="heading" style={styles.heading}>
            {t(`notes.headings.${row.id}`)}
          </AppText>
        );
      case 'note':
        return <NoteCard note={row.note} onOpenMenu={onOpenMenu} />;
      case 'unsent':
        return <UnsentNoteCard entry={row.entry} />;
      case 'next_page':
        return <Button variant="text" label={t('notes.showEarlier')} onPress={() => void query.loadNextPage()} />;
    }
  }

  return (
    <>
      {(rows.length > 0 || query.data !== undefined) && (
        <ConnectionBanner isFlush query={query} offlineMessage={t('notes.offline')} />
      )}
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {item.id === noteId && <RowHighlight style={styles.highlight} />}
            {renderRow(item)}
          </View>
        )}
        onLoad={handleLoad}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onScroll={onScroll}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <>
            {header}
            <PrivacyNotice />
          </>
        }
        ListEmptyComponent={<NoteListFallback query={query} />}
      />
    </>
  );
}
