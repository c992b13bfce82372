import type { ReactElement } from 'react';
import { Column, Row } from '../layout/stack';
import { useStyles } from './list-skeleton.styles';
import { Skeleton, SkeletonBlock } from './skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  hasPills?: boolean;
}

/** The geometry of a list whose rows have an avatar, two lines and, by default, a pill. */
export function ListSkeleton({ rowCount = 7, hasPills = true }: ListSkeletonProps): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_value, index) => (
        <Row key={index} gap="md" align="flex-start" style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <SkeletonBlock width={48} height={48} />
          <Column gap="sm" isFlexible style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '48%' : '38%'} height={14} />
            <SkeletonBlock width={index % 2 === 0 ? '82%' : '70%'} height={12} />
            {hasPills && <SkeletonBlock width={84} height={20} />}
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}
