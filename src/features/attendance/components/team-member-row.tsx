import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { MemberAttendance } from '@/infrastructure/api/generated';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import { useAttendanceFormatters } from '../hooks/use-attendance-formatters.hook';
import { formatLateness, STATUS_TONES } from '../session-appearance';
import { MemberStatusRow } from './member-status-row';

interface TeamMemberRowProps {
  attendance: MemberAttendance;
  date: string;
}

export const TeamMemberRow = memo(function TeamMemberRow({ attendance, date }: TeamMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatTime, formatTimeRange, formatCheckIn } = useAttendanceFormatters();
  const { id, name, status, shiftStart, checkInAt, checkOutAt, lateMinutes, workedMinutes } = attendance;

  function getDetail(): string {
    const isCheckInOverdue = status === 'absent' || (status === 'late' && !lateMinutes);
    if (shiftStart && isCheckInOverdue) return t('attendance.team.shiftBegan', { time: formatTime(shiftStart) });
    if (shiftStart && status === 'off') return t('attendance.team.shiftStarts', { time: formatTime(shiftStart) });
    if (!checkInAt) return t('attendance.team.noShift');
    // During a break after midnight, the night shift's closed session belongs to the previous day.
    if (status === 'off' && !checkOutAt) return t('attendance.checkedOut');
    return status === 'missing_check_out' ? formatCheckIn(checkInAt) : formatTimeRange(checkInAt, checkOutAt);
  }

  function getStatusLabel(): string {
    if (status === 'late' && lateMinutes) return formatLateness(t, lateMinutes);
    const hasFinished = checkOutAt !== null && (status === 'in' || status === 'off');
    return hasFinished ? formatHoursAndMinutes(workedMinutes) : t(`attendance.statuses.${status}`);
  }

  return (
    <MemberStatusRow
      memberId={id}
      name={name}
      detail={getDetail()}
      status={{ label: getStatusLabel(), tone: STATUS_TONES[status] }}
      onPress={() => navigation.navigate('AttendanceHistory', { memberId: id, date })}
    />
  );
});
