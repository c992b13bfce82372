import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { PaginatedList } from '@/components/lists/paginated-list';
import { useStyles } from './card-list.styles';
import { CourseCardSkeleton } from './course-card-skeleton';

function CardSeparator(): ReactElement {
  return <View style={useStyles().separator} />;
}

/** A paginated list of cards that each show a progress bar. */
export function CardList<TItem extends { id: string }>(
  props: ComponentProps<typeof PaginatedList<TItem>>,
): ReactElement {
  const styles = useStyles();
  return (
    <PaginatedList
      {...props}
      ItemSeparatorComponent={CardSeparator}
      contentContainerStyle={styles.content}
      skeleton={
        <View style={styles.content}>
          <CourseCardSkeleton cardCount={3} />
        </View>
      }
    />
  );
}
