import type { ReactElement, ReactNode } from 'react';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, View } from 'react-native';
import { Column } from '@/components/layout/stack';
import { CardListItem } from '@/components/lists/card-list-item';
import { useRefreshControl } from '@/components/lists/use-refresh-control.hook';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { Spinner } from '@/components/states/spinner';
import { invalidateQueries } from '@/infrastructure/cache/query-registry';
import type { PaginatedQueryResult } from '@/infrastructure/cache/use-paginated-query.hook';
import { useStyles } from './contact-tab-list.styles';

export interface TabScrollProps extends Pick<ScrollViewProps, 'onScroll'> {
  header: ReactNode;
}

interface ContactTabListProps<TItem> extends TabScrollProps {
  query: PaginatedQueryResult<TItem>;
  /** The card's first row, above the items. */
  topRow?: ReactElement | null;
  /** Shown between the header and the rows, inside the gutters. */
  children?: ReactNode;
  emptyState?: ReactNode;
  renderRow: (item: TItem) => ReactElement;
}

/** Virtualized rows that are drawn as one card. Unlike PaginatedList, it keeps its header while the rows load or fail. */
export function ContactTabList<TItem extends { id: string }>({
  query,
  header,
  onScroll,
  topRow,
  children,
  emptyState,
  renderRow,
}: ContactTabListProps<TItem>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = query.data?.items ?? [];
  const topRowCount = topRow ? 1 : 0;
  const rowCount = topRowCount + items.length;
  const refreshControl = useRefreshControl(() => {
    invalidateQueries({ resource: 'contact' });
    return query.refetch();
  });

  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            {index === 0 && topRow && (
              <CardListItem index={0} itemCount={rowCount}>
                {topRow}
              </CardListItem>
            )}
            <CardListItem index={topRowCount + index} itemCount={rowCount}>
              {renderRow(item)}
            </CardListItem>
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={onScroll}
        refreshControl={refreshControl}
        onEndReached={() => void query.loadNextPage()}
        ListHeaderComponent={
          <>
            {header}
            <Column gap="md" style={styles.content}>
              {children}
            </Column>
          </>
        }
        ListEmptyComponent={
          <QueryView
            query={query}
            skeleton={<ListSkeleton rowCount={3} />}
            errorTitle={t('contactRecord.activityLoadError')}
          >
            {() => emptyState}
          </QueryView>
        }
        ListFooterComponent={
          <View style={styles.footer}>{Boolean(query.data?.nextCursor) && !query.error && <Spinner />}</View>
        }
      />
    </View>
  );
}
