import { daysInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { Fragment, type ReactElement } from 'react';
import { Line, Text } from 'react-native-svg';
import type { MetricPoint } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { fontFamilies } from '@/styles/fonts';
import { spacing } from '@/styles/tokens';
import type { ChartScale } from './chart-geometry';
import type { AxisTick } from './use-axis-ticks.hook';

const FONT_SIZE = 11;
const DATE_LABEL_COUNT = 5;

interface ChartAxesProps {
  points: MetricPoint[];
  ticks: AxisTick[];
  scale: ChartScale;
}

export function ChartAxes({ points, ticks, scale }: ChartAxesProps): ReactElement {
  const { colors } = useTheme();
  const { formatShortWeekday, formatDayAndMonth } = useFormatters();
  const textProps = { fill: colors.textMuted, fontFamily: fontFamilies.regular, fontSize: FONT_SIZE };
  const isWeek = points.length <= daysInWeek;
  const formatDay = isWeek ? formatShortWeekday : formatDayAndMonth;
  const labelStep = isWeek ? 1 : Math.ceil(points.length / DATE_LABEL_COUNT);

  return (
    <>
      {ticks.map(({ value, label }) => (
        <Fragment key={value}>
          <Line x1={scale.left} x2={scale.right} y1={scale.getY(value)} y2={scale.getY(value)} stroke={colors.border} />
          <Text
            {...textProps}
            transform={`translate(${scale.left - spacing.sm} ${scale.getY(value) + FONT_SIZE / 3})`}
            textAnchor="end"
          >
            {label}
          </Text>
        </Fragment>
      ))}
      {points.map(
        ({ date }, index) =>
          index % labelStep === Math.floor(labelStep / 2) && (
            <Text
              {...textProps}
              key={date}
              transform={`translate(${scale.getX(index)} ${scale.bottom + spacing.sm + FONT_SIZE})`}
              textAnchor="middle"
            >
              {formatDay(parseISO(date))}
            </Text>
          ),
      )}
    </>
  );
}
