import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layout/stack';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { radii } from '@/styles/tokens';

const TILE_COUNT = 3;
const SECTION_HEIGHTS = [128, 64];

export function HomeSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column gap="lg">
        <SkeletonBlock width="100%" height={136} borderRadius={radii.bubble} />
        <Row>
          {Array.from({ length: TILE_COUNT }, (_value, index) => (
            <Column key={index} isFlexible>
              <SkeletonBlock width="100%" height={86} borderRadius={radii.card} />
            </Column>
          ))}
        </Row>
        {SECTION_HEIGHTS.map((height) => (
          <Column key={height} gap="md">
            <SkeletonBlock width={128} height={16} />
            <SkeletonBlock width="100%" height={height} borderRadius={radii.card} />
          </Column>
        ))}
      </Column>
    </Skeleton>
  );
}
