import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Svg } from 'react-native-svg';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import type { Metric } from '@/infrastructure/api/generated';
import { sizes } from '@/styles/tokens';
import { createChartScale, getValueRange } from '../chart/chart-geometry';
import { ChartLine, MARKER_INSET, MAX_SPARSE_POINT_COUNT } from '../chart/chart-line';
import { useScrubbing } from '../chart/use-scrubbing.hook';
import { useMetricFormatters } from '../hooks/use-metric-formatters.hook';
import { useMetricSummary } from '../hooks/use-metric-summary.hook';
import { useStyles } from './analytics-layout.styles';
import { MetricHeadline } from './metric-headline';

const CHART_HEIGHT = sizes.touchTarget;
const MAX_HALF_WIDTH_FONT_SCALE = 1.15;

/** While the line is scrubbed, the title and value show the day under the finger. */
export function MetricTile({ metric, onPress }: { metric: Metric; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useMetricFormatters(metric.key);
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const isFullWidth = metric.points.length > MAX_SPARSE_POINT_COUNT || fontScale > MAX_HALF_WIDTH_FONT_SCALE;
  const area = {
    left: MARKER_INSET,
    right: width - MARKER_INSET,
    top: MARKER_INSET,
    bottom: CHART_HEIGHT - MARKER_INSET,
  };
  const scale = createChartScale(area, metric.points.length, getValueRange(metric.points));
  const { scrubbedIndex, scrubGesture } = useScrubbing(scale);
  const scrubbedPoint = scrubbedIndex === null ? undefined : metric.points[scrubbedIndex];

  return (
    <Card
      accessibilityLabel={useMetricSummary(metric)}
      onPress={onPress}
      style={[styles.tile, isFullWidth && styles.fullWidthTile]}
    >
      <AppText variant="caption" color="textMuted" style={styles.tileTitle}>
        {scrubbedPoint ? formatDate(scrubbedPoint.date) : t(`analytics.metrics.${metric.key}.title`)}
      </AppText>
      <MetricHeadline metric={metric} point={scrubbedPoint} isCompact />
      {metric.value === null ? (
        <AppText variant="caption" color="textMuted" style={styles.sparkline}>
          {t('analytics.noData')}
        </AppText>
      ) : (
        <GestureDetector gesture={scrubGesture} touchAction="pan-y">
          <View
            collapsable={false}
            style={styles.sparkline}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <Svg width={width} height={CHART_HEIGHT} aria-hidden>
              <ChartLine points={metric.points} scale={scale} markedIndex={scrubbedIndex} />
            </Svg>
          </View>
        </GestureDetector>
      )}
    </Card>
  );
}
