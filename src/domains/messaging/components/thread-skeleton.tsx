import type { ReactElement } from 'react';
import { Column } from '@/components/layout/stack';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { radii } from '@/styles/tokens';
import { useStyles } from './thread-skeleton.styles';

const BUBBLE_WIDTHS = ['62%', '74%', '48%', '68%', '56%'] as const;

export function ThreadSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton style={styles.thread}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <SkeletonBlock width={width} height={index % 2 === 0 ? 52 : 72} borderRadius={radii.bubble} />
        </Column>
      ))}
    </Skeleton>
  );
}
