import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { Column } from '@/components/layout/stack';
import { Spinner } from '@/components/states/spinner';
import { useThreadScroll } from '../hooks/use-thread-scroll.hook';
import { buildThreadRows, type ThreadItem, type ThreadRow } from '../thread-rows';
import { useStyles } from './thread-list.styles';
import { DaySeparator, UnreadSeparator } from './thread-separators';

// A new message does not move a reader who has scrolled up, and scrolls into view for one at the end.
const KEEP_READING_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export interface ThreadListHandle {
  scrollToLatest: () => void;
}

interface ThreadListProps<TItem> {
  /** Newest first. */
  items: TItem[];
  renderItem: (item: TItem, isGrouped: boolean) => ReactElement;
  /** The thread opens at this item, under the "New messages" line. */
  firstUnreadId: string | undefined;
  hasOlderItems: boolean;
  onLoadOlderItems: () => void;
  ref?: Ref<ThreadListHandle>;
}

/** The list is inverted, so it stays anchored to the newest message when history loads or the keyboard opens. */
export function ThreadList<TItem extends ThreadItem>({
  items,
  renderItem,
  firstUnreadId,
  hasOlderItems,
  onLoadOlderItems,
  ref,
}: ThreadListProps<TItem>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { listRef, listProps, isScrolledAway, scrollToLatest } = useThreadScroll<ThreadRow<TItem>>({
    id: firstUnreadId,
    index: items.findIndex(({ id }) => id === firstUnreadId),
  });
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  return (
    <Column isFlexible>
      <FlatList
        {...listProps}
        ref={listRef}
        inverted
        data={buildThreadRows(items)}
        keyExtractor={({ item }) => item.id}
        initialNumToRender={15}
        scrollEventThrottle={100}
        maintainVisibleContentPosition={KEEP_READING_POSITION}
        keyboardShouldPersistTaps="handled"
        onEndReached={onLoadOlderItems}
        contentContainerStyle={styles.content}
        ListFooterComponent={hasOlderItems ? <Spinner /> : null}
        renderItem={({ item: { item, startsDay, isGrouped } }) => (
          <View>
            {startsDay && <DaySeparator date={item.occurredAt} />}
            {item.id === firstUnreadId && <UnreadSeparator />}
            {renderItem(item, isGrouped)}
          </View>
        )}
      />
      {isScrolledAway && (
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
