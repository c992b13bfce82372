import type { ReactElement } from 'react';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { Column, Row } from '@/components/layout/stack';
import { getWorkedMinutes, TOTAL_REFRESH_INTERVAL_MS } from '@/domains/attendance/session-minutes';
import type { AttendanceWeek } from '@/infrastructure/api/generated';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import { useAttendanceFormatters } from '../hooks/use-attendance-formatters.hook';
import { useStyles } from './week-chart.styles';

const MIN_SCALE_MINUTES = 480;

interface WeekChartProps {
  title: string;
  week: AttendanceWeek;
  todayDate: string;
}

export function WeekChart({ title, week, todayDate }: WeekChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortWeekday, formatCompanyDate } = useAttendanceFormatters();
  const now = useCurrentTime(TOTAL_REFRESH_INTERVAL_MS);
  const days = week.days.map(({ date, sessions }) => ({ date, minutes: getWorkedMinutes(sessions, now) }));
  const totalMinutes = days.reduce((total, { minutes }) => total + minutes, 0);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(({ minutes }) => minutes));

  return (
    <Column gap="md" style={styles.chart}>
      <Row style={styles.heading}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <Row align="baseline">
          <AppText variant="heading">{formatHoursAndMinutes(totalMinutes)}</AppText>
          {week.scheduledMinutes > 0 && (
            <AppText variant="caption" color="textMuted">
              {t('attendance.week.ofScheduled', { duration: formatHoursAndMinutes(week.scheduledMinutes) })}
            </AppText>
          )}
        </Row>
      </Row>
      <Row gap="xs">
        {days.map(({ date, minutes }) => (
          <Column
            key={date}
            accessible
            role="img"
            aria-label={`${formatCompanyDate(date)}: ${formatHoursAndMinutes(minutes)}`}
            gap="xs"
            align="center"
            isFlexible
          >
            <View style={styles.track}>
              <View style={[styles.bar, { height: `${(minutes / scaleMinutes) * 100}%` }]} />
            </View>
            <AppText
              variant="caption"
              weight={date === todayDate ? 'bold' : 'medium'}
              color={date === todayDate ? 'primary' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {formatShortWeekday(parseISO(date))}
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
