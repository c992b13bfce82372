import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import type { ColorName } from '@/styles/theme';
import { useStyles } from './progress-bar.styles';

interface ProgressBarProps {
  percent: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ percent, label, color = 'primary' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.bar}
    >
      <View style={[styles.track, { backgroundColor }]} />
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}
