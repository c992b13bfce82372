import type { ReactElement } from 'react';
import { isTomorrow } from 'date-fns/isTomorrow';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Column, Row } from '@/components/layout/stack';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { ProgressBar } from '@/components/states/progress-bar';
import type { AttendanceSession, AttendanceToday } from '@/infrastructure/api/generated';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useIsOnline } from '@/infrastructure/network/network.store';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import { useCompanyTimeFormatter } from '../hooks/use-company-time-formatter.hook';
import { type SessionToggleOptions, useSessionToggle } from '../hooks/use-session-toggle.hook';
import {
  getShiftProgressPercent,
  getWorkedMinutes,
  isEndTimeNeeded,
  isSessionOpen,
  isSessionRunning,
  TOTAL_REFRESH_INTERVAL_MS,
} from '../session-minutes';
import { EndTimeForm } from './end-time-form';
import { ShiftCardButton } from './shift-card-button';
import { useStyles } from './shift-card.styles';

const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

function ShiftHeading({ today: { shift, nextShift, sessions } }: { today: AttendanceToday }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime, formatWeekdayDate } = useFormatters();
  const formatCompanyTime = useCompanyTimeFormatter();
  const companyTime = shift
    ? formatCompanyTime(shift.start, shift.end)
    : nextShift && formatCompanyTime(nextShift.start);

  function getShiftText(): string {
    if (shift) return t('shiftCard.todayShift', { start: formatTime(shift.start), end: formatTime(shift.end) });
    if (!nextShift) return t('shiftCard.noShift');
    const time = formatTime(nextShift.start);
    if (isTomorrow(nextShift.start)) return t('shiftCard.tomorrowShift', { time });
    return t('shiftCard.nextShift', { day: formatWeekdayDate(nextShift.start), time });
  }

  return (
    <Row style={styles.wrappingRow}>
      <Column style={styles.shiftText}>
        <AppText variant="bodySmall" weight="medium" color="onFill">
          {getShiftText()}
        </AppText>
        {companyTime && (
          <AppText variant="caption" color="onFillMuted">
            {companyTime}
          </AppText>
        )}
      </Column>
      {sessions.some(isSessionRunning) && (
        <Row gap="xs" style={styles.status}>
          <View style={styles.statusDot} />
          <AppText variant="caption" weight="semibold" color="onFill">
            {t('shiftCard.checkedIn')}
          </AppText>
        </Row>
      )}
    </Row>
  );
}

function SessionButton(options: SessionToggleOptions): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isPending, toggleSession } = useSessionToggle(options);
  const label = options.today.sessions.some(isSessionOpen) ? t('shiftCard.checkOut') : t('shiftCard.checkIn');
  const offlineProps = { label: t('shiftCard.noConnection'), icon: 'cloud-offline-outline', isWide: true } as const;
  return <ShiftCardButton {...(isOnline ? { label } : offlineProps)} isLoading={isPending} onPress={toggleSession} />;
}

interface ShiftCardProps extends SessionToggleOptions {
  /** Makes the worked time a link. */
  onPress?: () => void;
}

function WorkedTime({ onPress, ...options }: ShiftCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { date, shift, sessions } = options.today;
  const now = useCurrentTime(TOTAL_REFRESH_INTERVAL_MS);
  const Summary = onPress ? Touchable : View;

  return (
    <>
      <Row gap="md" style={styles.wrappingRow}>
        <Summary {...(onPress && { onPress: () => onPress() })} style={styles.summary}>
          <AppText variant="metricValue" color="onFill">
            {formatHoursAndMinutes(getWorkedMinutes(sessions, now))}
          </AppText>
          <AppText variant="bodySmall" color="onFillMuted">
            {sessions.some((session) => session.date < date)
              ? t('shiftCard.workedOvernight')
              : t('shiftCard.workedToday')}
          </AppText>
        </Summary>
        <SessionButton {...options} />
      </Row>
      {shift && (
        <ProgressBar
          percent={getShiftProgressPercent(shift, sessions, now)}
          label={t('shiftCard.progress')}
          color="gradientAccent"
        />
      )}
    </>
  );
}

function EndTimePrompt({ session }: { session: AttendanceSession }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const sheet = useSheet();

  return (
    <>
      <Column>
        <AppText variant="title" color="onFill">
          {t('shiftCard.forgotten.title')}
        </AppText>
        <AppText variant="bodySmall" color="onFillMuted">
          {t('shiftCard.checkInTime', { day: formatDay(session.checkInAt), time: formatTime(session.checkInAt) })}
        </AppText>
      </Column>
      <ShiftCardButton label={t('shiftCard.forgotten.action')} isWide onPress={sheet.openSheet} />
      <Sheet {...sheet.controlProps} title={t('shiftCard.endTime.title')}>
        <EndTimeForm session={session} onDone={sheet.closeSheet} />
      </Sheet>
    </>
  );
}

/** Today's shift with the check-in button. After a forgotten check-out, it asks for the end time first. */
export function ShiftCard(props: ShiftCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const flaggedSession = props.today.sessions.find(isEndTimeNeeded);

  return (
    <LinearGradient {...GRADIENT_DIRECTION} colors={[colors.gradientStart, colors.gradientEnd]} style={styles.card}>
      <ShiftHeading today={props.today} />
      {flaggedSession ? <EndTimePrompt session={flaggedSession} /> : <WorkedTime {...props} />}
    </LinearGradient>
  );
}
