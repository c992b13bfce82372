import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { getTooltipX, type Position } from './chart-geometry';
import { useStyles } from './chart-tooltip.styles';

const OFFSET_ABOVE_MARKER = 38;
const OFFSET_BELOW_MARKER = 12;

interface ChartTooltipProps {
  text: string;
  marker: Position;
  chartWidth: number;
}

export function ChartTooltip({ text, marker, chartWidth }: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const top = marker.y >= OFFSET_ABOVE_MARKER ? marker.y - OFFSET_ABOVE_MARKER : marker.y + OFFSET_BELOW_MARKER;
  const translateX = getTooltipX(marker.x, width, chartWidth);

  return (
    <View
      style={[styles.tooltip, { top, transform: [{ translateX }], opacity: width > 0 ? 1 : 0 }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <AppText variant="caption" weight="semibold" color="surface" maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}
