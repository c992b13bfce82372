import type { ReactElement } from 'react';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { radii } from '@/styles/tokens';

export function CourseCardSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  return (
    <Skeleton>
      <Column gap="sm">
        {Array.from({ length: cardCount }, (_value, index) => (
          <Card key={index}>
            <Column gap="md">
              <Row gap="md">
                <SkeletonBlock width={48} height={48} borderRadius={radii.card} />
                <Column gap="sm" isFlexible>
                  <SkeletonBlock width="65%" height={16} />
                  <SkeletonBlock width={90} height={20} />
                </Column>
              </Row>
              <SkeletonBlock width="35%" height={14} />
              <SkeletonBlock width="100%" height={5} />
            </Column>
          </Card>
        ))}
      </Column>
    </Skeleton>
  );
}
