import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './card-list-item.styles';

interface CardListItemProps extends PropsWithChildren {
  index: number;
  itemCount: number;
}

/** Draws its slice of a card, so that the rows of a virtualized list look like one card. */
export function CardListItem({ index, itemCount, children }: CardListItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, index === 0 && styles.first, index === itemCount - 1 && styles.last]}>
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}
