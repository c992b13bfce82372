import type { ReactElement } from 'react';
import { Column } from '@/components/layout/stack';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { radii, sizes } from '@/styles/tokens';
import { useStyles } from './ticket-detail.styles';

export function TicketSkeleton(): ReactElement {
  return (
    <Skeleton style={useStyles().gutters}>
      <Column gap="lg">
        <SkeletonBlock width="78%" height={22} />
        <SkeletonBlock width="100%" height={6} />
        <SkeletonBlock width="70%" height={sizes.chip} />
        <SkeletonBlock width="100%" height={66} borderRadius={radii.card} />
        <SkeletonBlock width="100%" height={104} borderRadius={radii.card} />
      </Column>
    </Skeleton>
  );
}
