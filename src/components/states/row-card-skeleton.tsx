import type { ReactElement } from 'react';
import { Card } from '../layout/card';
import { Column, Row } from '../layout/stack';
import { Skeleton, SkeletonBlock } from './skeleton';

/** The geometry of a card whose rows have an icon, a title and a value. */
export function RowCardSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <Skeleton>
      <Card>
        <Column gap="xl">
          {Array.from({ length: rowCount }, (_value, index) => (
            <Row key={index} gap="md">
              <SkeletonBlock width={34} height={34} />
              <Column isFlexible>
                <SkeletonBlock width={index % 2 === 0 ? '64%' : '48%'} height={14} />
              </Column>
              <SkeletonBlock width={52} height={22} />
            </Row>
          ))}
        </Column>
      </Card>
    </Skeleton>
  );
}
