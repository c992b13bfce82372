import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { useStyles } from './chart-tooltip.styles';

const OFFSET_ABOVE_MARKER = 38;
const OFFSET_BELOW_MARKER = 12;

interface ChartTooltipProps {
  text: string;
  /** The marker's position, from 0 at the chart's left edge to 1 at its right. */
  xFraction: number;
  markerY: number;
}

export function ChartTooltip({ text, xFraction, markerY }: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  const top = markerY >= OFFSET_ABOVE_MARKER ? markerY - OFFSET_ABOVE_MARKER : markerY + OFFSET_BELOW_MARKER;

  // The spacers share the free width, which keeps the bubble inside the chart without measuring it.
  return (
    <View style={[styles.track, { top }]}>
      <View style={{ flexGrow: xFraction }} />
      <View style={styles.bubble}>
        <AppText variant="caption" weight="semibold" color="surface" maxFontSizeMultiplier={1.3}>
          {text}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - xFraction }} />
    </View>
  );
}
