import type { MetricPoint } from '@/infrastructure/api/generated';

const MAX_TICK_INTERVAL_COUNT = 5;
const TICK_STEP_FACTORS = [1, 2, 5];

export interface Position {
  x: number;
  y: number;
}

export interface ValueRange {
  min: number;
  max: number;
}

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartScale extends PlotArea {
  getX: (index: number) => number;
  getY: (value: number) => number;
  getNearestIndex: (x: number) => number;
}

export function getValueRange(points: MetricPoint[]): ValueRange {
  const values = points.flatMap(({ value }) => value ?? []);
  return values.length > 0 ? { min: Math.min(...values), max: Math.max(...values) } : { min: 0, max: 0 };
}

/** Returns evenly spaced round integers from 0 to at least `maxValue`. */
export function listTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (TICK_STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  return Array.from({ length: Math.max(1, Math.ceil(maxValue / step)) + 1 }, (_value, index) => index * step);
}

export function createChartScale(area: PlotArea, pointCount: number, { min, max }: ValueRange): ChartScale {
  const stepWidth = (area.right - area.left) / (pointCount - 1);
  return {
    ...area,
    getX: (index) => area.left + index * stepWidth,
    getY: (value) => area.bottom - (area.bottom - area.top) * (max === min ? 0.5 : (value - min) / (max - min)),
    getNearestIndex: (x) => Math.min(pointCount - 1, Math.max(0, Math.round((x - area.left) / stepWidth))),
  };
}

/** Splits the line at each day without a value. */
export function listSegments(points: MetricPoint[], scale: ChartScale): Position[][] {
  const segments: Position[][] = [[]];
  for (const [index, { value }] of points.entries()) {
    if (value === null) segments.push([]);
    else segments.at(-1)?.push({ x: scale.getX(index), y: scale.getY(value) });
  }
  return segments.filter((segment) => segment.length > 0);
}

export function buildLinePath(segment: Position[]): string {
  return `M${segment.map(({ x, y }) => `${x},${y}`).join('L')}`;
}

export function buildAreaPath(segment: Position[], baselineY: number): string {
  return `${buildLinePath(segment)}V${baselineY}H${segment[0]?.x ?? 0}Z`;
}

/** Returns the left edge that centres a tooltip on `markerX`, clamped to the chart. */
export function getTooltipX(markerX: number, tooltipWidth: number, chartWidth: number): number {
  return Math.max(0, Math.min(markerX - tooltipWidth / 2, chartWidth - tooltipWidth));
}
