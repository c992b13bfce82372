import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/layout/stack';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { useStyles } from './ticket-list.styles';

const TITLE_WIDTHS = ['72%', '88%', '80%', '56%', '66%'] as const;

export function TicketListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.card}>
          <Column gap="md">
            <SkeletonBlock width={96} height={12} />
            <SkeletonBlock width={width} height={16} />
            <SkeletonBlock width={148} height={22} />
          </Column>
        </View>
      ))}
    </Skeleton>
  );
}
