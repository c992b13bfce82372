import { type ReactElement, useRef } from 'react';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { FlatList, type NativeScrollEvent, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { useRefreshControl } from '@/components/lists/use-refresh-control.hook';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { Spinner } from '@/components/states/spinner';
import { HiddenWhileTyping } from '@/domains/messaging/components/hidden-while-typing';
import { DaySeparator, UnreadSeparator } from '@/domains/messaging/components/thread-separators';
import { useThreadScroll } from '@/domains/messaging/hooks/use-thread-scroll.hook';
import { OutcomeBar } from '../detail/outcome-bar';
import { TicketOverview } from '../detail/ticket-overview';
import { hasLongTitle, TicketSummary } from '../detail/ticket-summary';
import type { TicketControlProps } from '../sheets/ticket-sheets';
import { CommentCard } from './comment-card';
import { CommentComposer } from './comment-composer';
import type { TicketThreadItem } from './thread-items';
import { TicketActivityLine } from './ticket-activity-line';
import { useStyles } from './ticket-thread.styles';
import { UnsentCommentCard } from './unsent-comment-card';
import { useTicketThread } from './use-ticket-thread.hook';

const END_THRESHOLD = 80;
// In a shorter window, a pinned summary leaves too little height for the comments.
const MIN_PINNED_SUMMARY_WINDOW_HEIGHT = 700;

function isAtEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentOffset.y + layoutMeasurement.height >= contentSize.height - END_THRESHOLD;
}

function ThreadItemView({ item }: { item: TicketThreadItem }): ReactElement {
  switch (item.type) {
    case 'comment':
      return <CommentCard comment={item.comment} />;
    case 'activity':
      return <TicketActivityLine activity={item.activity} />;
    case 'unsent':
      return <UnsentCommentCard entry={item.entry} />;
  }
}

/** Lists the items oldest first, under the description, and opens at the first unread comment. */
export function TicketThread({ ticket, onOpenSheet }: TicketControlProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const thread = useTicketThread(ticket);
  const { items, firstUnreadId } = thread;
  const refreshControl = useRefreshControl(thread.refetch);
  const { listRef, listProps } = useThreadScroll<TicketThreadItem>({
    id: firstUnreadId,
    index: items.findIndex(({ id }) => id === firstUnreadId),
  });
  // Once the member has scrolled to the end or sent a comment, new items and the keyboard keep the end in view.
  const isAutoScrollEnabledRef = useRef(false);
  const contentHeightRef = useRef(0);
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isSummaryPinned = windowHeight / fontScale >= MIN_PINNED_SUMMARY_WINDOW_HEIGHT && !hasLongTitle(ticket);
  const summary = <TicketSummary ticket={ticket} onOpenSheet={onOpenSheet} />;

  function applyAutoScroll(): void {
    if (!isAutoScrollEnabledRef.current) return;
    listRef.current?.scrollToOffset({ offset: contentHeightRef.current, animated: false });
  }

  return (
    <>
      {isSummaryPinned && <HiddenWhileTyping>{summary}</HiddenWhileTyping>}
      <ConnectionBanner isFlush query={thread} offlineMessage={t('helpdesk.comments.offline')} />
      <FlatList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        style={styles.list}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => {
          isAutoScrollEnabledRef.current = isAtEnd(nativeEvent);
        }}
        onScrollToIndexFailed={listProps.onScrollToIndexFailed}
        onContentSizeChange={(_width, height) => {
          contentHeightRef.current = height;
          applyAutoScroll();
        }}
        onLayout={applyAutoScroll}
        ListHeaderComponent={
          <>
            {!isSummaryPinned && <View style={styles.scrollingSummary}>{summary}</View>}
            <TicketOverview ticket={ticket} />
            {thread.hasEarlierItems && (
              <Button variant="text" label={t('helpdesk.comments.showEarlier')} onPress={thread.loadEarlierItems} />
            )}
          </>
        }
        ListFooterComponent={thread.isLoading ? <Spinner /> : null}
        ListFooterComponentStyle={styles.content}
        renderItem={({ item, index }) => (
          <>
            {!isSameDay(items[index - 1]?.occurredAt ?? ticket.createdAt, item.occurredAt) && (
              <DaySeparator date={item.occurredAt} />
            )}
            {item.id === firstUnreadId && <UnreadSeparator label={t('helpdesk.comments.unread')} />}
            <ThreadItemView item={item} />
          </>
        )}
      />
      <HiddenWhileTyping>
        <OutcomeBar ticket={ticket} onOpenSheet={onOpenSheet} />
      </HiddenWhileTyping>
      {ticket.status !== 'closed' && (
        <CommentComposer
          ticket={ticket}
          onSend={() => {
            isAutoScrollEnabledRef.current = true;
          }}
        />
      )}
    </>
  );
}
