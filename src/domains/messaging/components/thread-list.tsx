import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { Column } from '@/components/layout/stack';
import { Spinner } from '@/components/states/spinner';
import { useThreadScroll } from '../hooks/use-thread-scroll.hook';
import { buildThreadRows, type ThreadItem, type ThreadRow, type ThreadWindowProps } from '../thread-rows';
import { RowHighlight } from './row-highlight';
import { useStyles } from './thread-list.styles';
import { DaySeparator, UnreadSeparator } from './thread-separators';

// A new message does not move a reader who has scrolled up, and scrolls into view for one at the end.
const KEEP_READING_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };
const KEEP_HISTORY_POSITION = { minIndexForVisible: 0 };

export interface ThreadListHandle {
  scrollToLatest: () => void;
}

interface ThreadListProps<TItem> extends ThreadWindowProps {
  /** Newest first. */
  items: TItem[];
  renderItem: (item: TItem, isGrouped: boolean) => ReactElement;
  /** Without a target, the thread opens at this item, under the "New messages" line. */
  firstUnreadId: string | undefined;
  ref?: Ref<ThreadListHandle>;
}

/** The list is inverted, so it stays anchored to the newest message when history loads or the keyboard opens. */
export function ThreadList<TItem extends ThreadItem>({
  items,
  renderItem,
  firstUnreadId,
  windowKey,
  target,
  hasOlderItems,
  onLoadOlderItems,
  hasNewerItems,
  onLoadNewerItems,
  onShowLatestItems,
  ref,
}: ThreadListProps<TItem>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { listRef, listProps, isScrolledAway, scrollToStart } = useThreadScroll<ThreadRow<TItem>>({
    id: target ? [windowKey, target.id, target.jumpCount].join() : firstUnreadId,
    index: items.findIndex(({ id }) => id === (target?.id ?? firstUnreadId)),
  });

  function scrollToLatest(): void {
    if (target) onShowLatestItems?.();
    scrollToStart();
  }

  useImperativeHandle(ref, () => ({ scrollToLatest }));

  return (
    <Column isFlexible>
      <FlatList
        key={windowKey}
        {...listProps}
        ref={listRef}
        inverted
        data={buildThreadRows(items)}
        keyExtractor={({ item }) => item.id}
        initialNumToRender={15}
        scrollEventThrottle={100}
        maintainVisibleContentPosition={hasNewerItems ? KEEP_HISTORY_POSITION : KEEP_READING_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onEndReached={onLoadOlderItems}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          hasNewerItems && onLoadNewerItems ? (
            <Button variant="text" label={t('messaging.showNewer')} onPress={onLoadNewerItems} />
          ) : null
        }
        ListFooterComponent={hasOlderItems ? <Spinner /> : null}
        renderItem={({ item: { item, startsDay, isGrouped } }) => (
          <View>
            {startsDay && <DaySeparator date={item.occurredAt} />}
            {item.id === firstUnreadId && <UnreadSeparator />}
            <View>
              {item.id === target?.id && <RowHighlight key={target.jumpCount} />}
              {renderItem(item, isGrouped)}
            </View>
          </View>
        )}
      />
      {(isScrolledAway || hasNewerItems) && (
        <View style={styles.jumpButton}>
          <IconButton
            variant="outlined"
            icon="arrow-down"
            label={t('messaging.jumpToLatest')}
            onPress={scrollToLatest}
          />
        </View>
      )}
    </Column>
  );
}
