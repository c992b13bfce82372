import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { PaginatedList } from '@/components/lists/paginated-list';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import type { PaginatedQueryResult } from '@/infrastructure/cache/use-paginated-query.hook';
import type { QueryResult } from '@/infrastructure/cache/use-query.hook';
import { useStyles } from './card-list.styles';

const SKELETON_CARD_COUNT = 4;

interface CardListProps<TItem> {
  query: PaginatedQueryResult<TItem>;
  renderCard: (item: TItem) => ReactElement;
  emptyState: ReactElement;
  errorTitle: string;
}

/** Presents items that are already complete as a list's only page. */
export function createSinglePageQuery<TItem>(
  query: QueryResult<unknown>,
  key: string,
  items: TItem[] | undefined,
): PaginatedQueryResult<TItem> {
  return { ...query, key, data: items && { items, nextCursor: null }, loadNextPage: () => Promise.resolve() };
}

/** Gives a card, or a control above the cards, the screen's gutters. */
export function CardSlot({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().slot}>{children}</View>;
}

export function CardListSkeleton(): ReactElement {
  return (
    <View style={useStyles().skeleton}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_value, index) => (
        <CardSlot key={index}>
          <RowCardSkeleton rowCount={2} />
        </CardSlot>
      ))}
    </View>
  );
}

export function CardList<TItem extends { id: string }>({
  renderCard,
  ...listProps
}: CardListProps<TItem>): ReactElement {
  return (
    <PaginatedList
      {...listProps}
      skeleton={<CardListSkeleton />}
      renderItem={({ item }) => <CardSlot>{renderCard(item)}</CardSlot>}
    />
  );
}
