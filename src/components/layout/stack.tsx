import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { type Spacing, spacing } from '@/styles/tokens';
import { useStyles } from './stack.styles';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the parent's free space. */
  isFlexible?: boolean;
}

export function Column({ gap, align, isFlexible, style, ...viewProps }: StackProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[{ gap: gap && spacing[gap], alignItems: align }, isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', style, ...stackProps }: StackProps): ReactElement {
  const styles = useStyles();
  return <Column {...stackProps} gap={gap} align={align} style={[styles.row, style]} />;
}
