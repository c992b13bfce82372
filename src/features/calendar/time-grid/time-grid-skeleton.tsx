import type { ReactElement } from 'react';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column, Row } from '@/components/layout/stack';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { spacing } from '@/styles/tokens';
import { HOUR_HEIGHT } from './grid-metrics';

const HOUR_COUNT = 7;

export function TimeGridSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <Skeleton>
        {Array.from({ length: HOUR_COUNT }, (_value, index) => (
          <Row key={index} gap="lg" style={{ height: HOUR_HEIGHT }}>
            <SkeletonBlock width={spacing.xxl} height={spacing.md} />
            <Column isFlexible>
              <SkeletonBlock width="100%" height={index % 3 === 1 ? HOUR_HEIGHT : 1} borderRadius={spacing.sm} />
            </Column>
          </Row>
        ))}
      </Skeleton>
    </ScrollContent>
  );
}
