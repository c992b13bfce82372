import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Svg } from 'react-native-svg';
import type { Metric } from '@/infrastructure/api/generated';
import { spacing } from '@/styles/tokens';
import { useMetricFormatters } from '../hooks/use-metric-formatters.hook';
import { ChartAxes } from './chart-axes';
import { createChartScale } from './chart-geometry';
import { ChartLine } from './chart-line';
import { ChartTooltip } from './chart-tooltip';
import { useAxisTicks } from './use-axis-ticks.hook';
import { useScrubbing } from './use-scrubbing.hook';

const LABEL_CHARACTER_WIDTH = 6.5;

export const LINE_CHART_HEIGHT = 156;

interface LineChartProps {
  metric: Metric;
  selectedIndex?: number | null;
  /** With it, a tap or the end of a drag selects a day. */
  onSelect?: (index: number) => void;
}

export function LineChart({ metric, selectedIndex = null, onSelect }: LineChartProps): ReactElement {
  const { points } = metric;
  const { formatPoint } = useMetricFormatters(metric.key);
  const [width, setWidth] = useState(0);
  const ticks = useAxisTicks(metric);
  const labelWidth = Math.max(...ticks.map(({ label }) => label.length)) * LABEL_CHARACTER_WIDTH;
  const scale = createChartScale(
    {
      left: labelWidth + spacing.md,
      right: width - spacing.md,
      top: spacing.sm,
      bottom: LINE_CHART_HEIGHT - spacing.xl,
    },
    points.length,
    { min: 0, max: Math.max(...ticks.map(({ value }) => value)) },
  );

  const { scrubbedIndex, scrubGesture } = useScrubbing(scale, onSelect);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onSelect?.(scale.getNearestIndex(x)));
  const markedIndex = scrubbedIndex ?? selectedIndex;
  const markedPoint = markedIndex === null ? undefined : points[markedIndex];

  return (
    <GestureDetector gesture={onSelect ? Gesture.Race(scrubGesture, tapGesture) : scrubGesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={{ height: LINE_CHART_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={LINE_CHART_HEIGHT} aria-hidden>
          <ChartAxes points={points} ticks={ticks} scale={scale} />
          <ChartLine points={points} scale={scale} markedIndex={markedIndex} isFilled />
        </Svg>
        {markedIndex !== null && markedPoint && width > 0 && (
          <ChartTooltip
            text={formatPoint(markedPoint)}
            marker={{ x: scale.getX(markedIndex), y: scale.getY(markedPoint.value ?? 0) }}
            chartWidth={width}
          />
        )}
      </View>
    </GestureDetector>
  );
}
