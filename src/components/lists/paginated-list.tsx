import { type ReactElement, useRef } from 'react';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { View } from 'react-native';
import type { PaginatedQueryResult } from '@/infrastructure/cache/use-paginated-query.hook';
import { ConnectionBanner } from '../states/connection-banner';
import { ListSkeleton } from '../states/list-skeleton';
import { QueryView } from '../states/query-view';
import { Spinner } from '../states/spinner';
import { useStyles } from './paginated-list.styles';
import { useRefreshControl } from './use-refresh-control.hook';

type ForwardedProps =
  'renderItem' | 'extraData' | 'ListHeaderComponent' | 'ItemSeparatorComponent' | 'contentContainerStyle';

interface PaginatedListProps<TItem> extends Pick<FlashListProps<TItem>, ForwardedProps> {
  query: PaginatedQueryResult<TItem>;
  emptyState: ReactElement;
  errorTitle: string;
  skeleton?: ReactElement;
  /** Keeps the later pages loaded at the top of the list, because they may have selected rows. */
  isSelecting?: boolean;
}

// FlashList's default keeps the visible rows still, which would hide a new first row above the viewport.
const SHOW_NEW_TOP_ROWS = { disabled: true };

// The next page then arrives before a fling reaches the last row.
const PREFETCH_SCREEN_COUNT = 2;

function getItemId({ id }: { id: string }): string {
  return id;
}

/** A virtualized list with its loading, empty, error and offline states, pull to refresh and further pages. */
export function PaginatedList<TItem extends { id: string }>({
  query,
  emptyState,
  errorTitle,
  skeleton = <ListSkeleton />,
  isSelecting = false,
  contentContainerStyle,
  ...listProps
}: PaginatedListProps<TItem>): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlashListRef<TItem>>(null);
  useScrollToTop(listRef);

  return (
    <QueryView query={query} skeleton={skeleton} errorTitle={errorTitle}>
      {({ items, nextCursor }) => (
        <>
          <ConnectionBanner query={query} />
          <FlashList
            {...listProps}
            key={query.key}
            ref={listRef}
            data={items}
            contentContainerStyle={[contentContainerStyle, items.length === 0 && styles.growing]}
            keyExtractor={getItemId}
            maintainVisibleContentPosition={SHOW_NEW_TOP_ROWS}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            refreshControl={refreshControl}
            onStartReached={isSelecting ? undefined : () => void query.resetToFirstPage()}
            onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
            onEndReached={() => void query.loadNextPage()}
            ListEmptyComponent={<View style={styles.growing}>{emptyState}</View>}
            ListFooterComponent={
              <View style={styles.footer}>{nextCursor !== null && !query.error && <Spinner />}</View>
            }
          />
        </>
      )}
    </QueryView>
  );
}
