import type { ReactElement } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import type { MetricPoint } from '@/infrastructure/api/generated';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { buildAreaPath, buildLinePath, type ChartScale, listSegments } from './chart-geometry';

const MARKER_RADIUS = 4.5;

export const MAX_SPARSE_POINT_COUNT = 30;

/** The space that the marker needs around the plot area. */
export const MARKER_INSET = 6;

interface ChartLineProps {
  points: MetricPoint[];
  scale: ChartScale;
  markedIndex: number | null;
  isFilled?: boolean;
}

/** A value between two gaps is drawn as a dot. */
export function ChartLine({ points, scale, markedIndex, isFilled }: ChartLineProps): ReactElement {
  const { colors } = useTheme();
  const segments = listSegments(points, scale);
  const isolatedPositions = segments.filter((segment) => segment.length === 1).flat();
  const strokeWidth = points.length > MAX_SPARSE_POINT_COUNT ? 1.5 : 2.25;
  const markedX = markedIndex === null ? null : scale.getX(markedIndex);
  const markedValue = markedIndex === null ? null : (points[markedIndex]?.value ?? null);

  return (
    <>
      {isFilled && (
        <Path
          d={segments.map((segment) => buildAreaPath(segment, scale.bottom)).join('')}
          fill={colors.accent}
          opacity={0.11}
        />
      )}
      {markedX !== null && (
        <Line
          x1={markedX}
          x2={markedX}
          y1={scale.top}
          y2={scale.bottom}
          stroke={colors.borderStrong}
          strokeDasharray={[3, 3]}
        />
      )}
      <Path
        d={segments.map(buildLinePath).join('')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isolatedPositions.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={strokeWidth * 1.2} fill={colors.accent} />
      ))}
      {markedX !== null && markedValue !== null && (
        <Circle
          cx={markedX}
          cy={scale.getY(markedValue)}
          r={MARKER_RADIUS}
          fill={colors.surface}
          stroke={colors.accent}
          strokeWidth={2.25}
        />
      )}
    </>
  );
}
