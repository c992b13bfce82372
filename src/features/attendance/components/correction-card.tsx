import type { ReactElement } from 'react';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { Icon } from '@/components/display/icon';
import { Pill } from '@/components/display/pill';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import type { AttendanceCorrection } from '@/infrastructure/api/generated';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import type { ColorName } from '@/styles/theme';
import { useAttendanceFormatters } from '../hooks/use-attendance-formatters.hook';
import { useMemberNames } from '../hooks/use-member-names.hook';
import { getCorrectionAppearance } from '../session-appearance';
import { useStyles } from './correction-card.styles';

interface TimesColumnProps {
  label: string;
  color: ColorName;
  isDateShown: boolean;
  checkInAt: string | null;
  checkOutAt: string | null;
}

function TimesColumn({ label, color, isDateShown, checkInAt, checkOutAt }: TimesColumnProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange, formatWeekdayDate } = useAttendanceFormatters();
  const duration = checkInAt && checkOutAt && formatHoursAndMinutes(differenceInMinutes(checkOutAt, checkInAt));

  return (
    <Column isFlexible>
      <AppText variant="caption" color="textMuted">
        {checkInAt && isDateShown ? `${label} · ${formatWeekdayDate(checkInAt)}` : label}
      </AppText>
      <AppText weight="semibold" color={color}>
        {checkInAt ? formatTimeRange(checkInAt, checkOutAt) : t('attendance.record.notRecorded')}
      </AppText>
      <AppText variant="bodySmall" color="textMuted">
        {checkInAt ? (duration ?? t('attendance.record.noCheckOut')) : formatHoursAndMinutes(0)}
      </AppText>
    </Column>
  );
}

export function CorrectionCard({ correction }: { correction: AttendanceCorrection }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getMemberName = useMemberNames();
  const { formatDay, formatTime } = useAttendanceFormatters();
  const { authorId, createdAt, reason, status, reviewerId, reviewedAt, reviewNote } = correction;
  const hasNewDate = !correction.originalCheckInAt || !isSameDay(correction.originalCheckInAt, correction.checkInAt);

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Avatar id={authorId} name={getMemberName(authorId)} size={40} />
        <Column isFlexible>
          <AppText weight="semibold">{getMemberName(authorId)}</AppText>
          <AppText variant="bodySmall" color="textMuted">{`${formatDay(createdAt)}, ${formatTime(createdAt)}`}</AppText>
        </Column>
      </Row>
      <AppText>{reason}</AppText>
      <Row gap="md" style={styles.comparison}>
        <TimesColumn
          label={t('attendance.record.before')}
          color="text"
          isDateShown={hasNewDate}
          checkInAt={correction.originalCheckInAt}
          checkOutAt={correction.originalCheckOutAt}
        />
        <Icon name="arrow-forward" size={18} />
        <TimesColumn
          label={t('attendance.record.after')}
          color="primary"
          isDateShown={hasNewDate}
          checkInAt={correction.checkInAt}
          checkOutAt={correction.checkOutAt}
        />
      </Row>
      <Row style={styles.status}>
        <Pill {...getCorrectionAppearance(t, status)} />
        {reviewedAt && (
          <AppText
            variant="bodySmall"
            color="textMuted"
          >{`${getMemberName(reviewerId)} · ${formatDay(reviewedAt)}`}</AppText>
        )}
      </Row>
      {reviewNote !== null && <AppText>{reviewNote}</AppText>}
    </Card>
  );
}
