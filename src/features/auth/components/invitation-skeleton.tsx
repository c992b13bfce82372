import type { ReactElement } from 'react';
import { Column } from '@/components/layout/stack';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { radii, sizes } from '@/styles/tokens';

export function InvitationSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column gap="xl">
        <SkeletonBlock width={64} height={64} borderRadius={radii.bubble} />
        <SkeletonBlock width="60%" height={24} />
        <SkeletonBlock width="100%" height={64} borderRadius={radii.card} />
        <SkeletonBlock width="100%" height={sizes.button} borderRadius={radii.card} />
        <SkeletonBlock width="100%" height={sizes.button} borderRadius={radii.card} />
      </Column>
    </Skeleton>
  );
}
