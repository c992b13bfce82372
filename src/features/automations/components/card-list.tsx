import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { PaginatedList } from '@/components/lists/paginated-list';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import type { PaginatedQueryResult } from '@/infrastructure/cache/use-paginated-query.hook';
import { radii } from '@/styles/tokens';
import { useStyles } from './card-list.styles';

const SKELETON_CARD_COUNT = 4;

interface CardListProps<TItem> {
  query: PaginatedQueryResult<TItem>;
  renderCard: (item: TItem) => ReactElement;
  emptyState: ReactElement;
  errorTitle: string;
}

/** Gives a card, or a control above the cards, the screen's gutters. */
export function CardSlot({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().slot}>{children}</View>;
}

export function CardListSkeleton(): ReactElement {
  return (
    <Skeleton style={useStyles().skeleton}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_value, index) => (
        <CardSlot key={index}>
          <Card>
            <Column gap="md">
              <Row gap="md">
                <SkeletonBlock width={36} height={36} borderRadius={radii.card} />
                <SkeletonBlock width="55%" height={16} />
              </Row>
              <SkeletonBlock width="95%" height={12} />
              <SkeletonBlock width="70%" height={12} />
              <SkeletonBlock width={76} height={22} />
            </Column>
          </Card>
        </CardSlot>
      ))}
    </Skeleton>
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
