import type { ReactElement } from 'react';
import { ScrollContent } from '@/components/layout/scroll-content';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { radii } from '@/styles/tokens';

/** The geometry that the attendance screens share: a summary above a card of rows. */
export function AttendanceSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <Skeleton>
        <SkeletonBlock width="100%" height={136} borderRadius={radii.bubble} />
      </Skeleton>
      <RowCardSkeleton rowCount={4} />
    </ScrollContent>
  );
}
