import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import type { ColorName } from '@/styles/theme';
import { useStyles } from './waveform-bars.styles';

interface WaveformBarsProps {
  /** One per bar, from 0 to 100. */
  levels: number[];
  playedFraction: number;
  color: ColorName;
}

export function WaveformBars({ levels, playedFraction, color }: WaveformBarsProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const playedCount = playedFraction * levels.length;
  return (
    <View style={styles.bars}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: `${level}%`, backgroundColor }, index >= playedCount && styles.unplayed]}
        />
      ))}
    </View>
  );
}
