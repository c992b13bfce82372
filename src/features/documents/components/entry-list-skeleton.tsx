import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/components/layout/stack';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { radii } from '@/styles/tokens';
import { ICON_SIZE, useStyles } from './entry-row.styles';

const SKELETON_TITLE_WIDTHS = ['46%', '34%', '62%', '54%', '40%', '58%'] as const;

export function EntryListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      {SKELETON_TITLE_WIDTHS.map((titleWidth) => (
        <Row key={titleWidth}>
          <View style={styles.link}>
            <SkeletonBlock width={ICON_SIZE} height={ICON_SIZE} borderRadius={radii.card} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width={titleWidth} height={14} />
              <SkeletonBlock width="30%" height={12} />
            </Column>
          </View>
        </Row>
      ))}
    </Skeleton>
  );
}
