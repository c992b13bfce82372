import { buildMetric, buildPoints } from '@test/factories/analytics.factory';
import { buildLinePath, createChartScale, getTooltipX, listSegments, listTicks } from './chart/chart-geometry';
import { getMetricChange } from './metric-change';

describe('chart geometry', () => {
  const area = { left: 0, right: 40, top: 0, bottom: 10 };
  const scale = createChartScale(area, 5, { min: 0, max: 10 });

  it('breaks the line at a gap, but not at a zero', () => {
    const segments = listSegments(buildPoints([5, 0, 10, null, 5]), scale);

    expect(segments.map(buildLinePath)).toEqual(['M0,5L10,10L20,0', 'M40,5']);
  });

  it('centres a constant line', () => {
    expect(createChartScale(area, 5, { min: 3, max: 3 }).getY(3)).toBe(5);
  });

  it.each([
    { x: -30, expected: 0 },
    { x: 16, expected: 2 },
    { x: 90, expected: 4 },
  ])('maps x = $x to the index $expected', ({ x, expected }) => {
    expect(scale.getNearestIndex(x)).toBe(expected);
  });

  it.each([
    { markerX: 10, expected: 0 },
    { markerX: 200, expected: 150 },
    { markerX: 290, expected: 200 },
  ])('starts a 100-point tooltip at $expected for a marker at $markerX', ({ markerX, expected }) => {
    expect(getTooltipX(markerX, 100, 300)).toBe(expected);
  });

  it.each([
    { maxValue: 0, expected: [0, 1] },
    { maxValue: 4.6, expected: [0, 1, 2, 3, 4, 5] },
    { maxValue: 13, expected: [0, 5, 10, 15] },
    { maxValue: 100, expected: [0, 20, 40, 60, 80, 100] },
    { maxValue: 280, expected: [0, 100, 200, 300] },
  ])('has round ticks for a maximum of $maxValue', ({ maxValue, expected }) => {
    expect(listTicks(maxValue)).toEqual(expected);
  });
});

describe('getMetricChange', () => {
  it.each([
    ['first_reply_time', 11, 8, { direction: 'down', amount: 3, tone: 'success' }],
    ['deadlines_met', 90, 80, { direction: 'down', amount: 10, tone: 'danger' }],
    ['hours_worked', 6000, 6125, { direction: 'up', amount: 120, tone: 'neutral' }],
    ['customer_rating', 4.48, 4.52, { direction: 'none', amount: 0, tone: 'neutral' }],
    ['tickets_resolved', null, 4, null],
  ])('compares %s from %s to %s', (key, previousValue, value, expected) => {
    expect(getMetricChange(buildMetric({ key, previousValue, value }))).toEqual(expected);
  });
});
