import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { AppText } from './app-text';
import { useStyles } from './count-badge.styles';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  color?: 'primaryFill' | 'badge';
}

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

export function CountBadge({ count, color = 'primaryFill' }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="caption" weight="bold" color="onFill" maxFontSizeMultiplier={1.3}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}
