import type { ReactElement } from 'react';
import { Card } from '@/components/layout/card';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column, Row } from '@/components/layout/stack';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { radii } from '@/styles/tokens';
import { LINE_CHART_HEIGHT } from '../chart/line-chart';
import { useStyles } from './analytics-layout.styles';

function CardBlocks({ chartHeight }: { chartHeight: number }): ReactElement {
  return (
    <Column gap="md">
      <SkeletonBlock width={110} height={12} />
      <SkeletonBlock width={72} height={26} />
      <SkeletonBlock width="100%" height={chartHeight} borderRadius={radii.card} />
    </Column>
  );
}

export function AnalyticsSkeleton({ tileCount }: { tileCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollContent>
      <Skeleton>
        <Column gap="sm">
          <Card>
            <CardBlocks chartHeight={LINE_CHART_HEIGHT} />
          </Card>
          <Row style={styles.grid}>
            {Array.from({ length: tileCount }, (_value, index) => (
              <Card key={index} style={styles.tile}>
                <CardBlocks chartHeight={36} />
              </Card>
            ))}
          </Row>
        </Column>
      </Skeleton>
    </ScrollContent>
  );
}
