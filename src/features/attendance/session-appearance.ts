import type { TFunction } from 'i18next';
import type { IconName } from '@/components/display/icon';
import type { AttendanceCorrection, AttendanceSession, TeamAttendanceStatus } from '@/infrastructure/api/generated';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import type { Tone } from '@/styles/theme';

interface Appearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const STATUS_TONES: Record<TeamAttendanceStatus, Tone> = {
  in: 'success',
  late: 'warning',
  absent: 'danger',
  off: 'neutral',
  missing_check_out: 'warning',
};

const CORRECTION_APPEARANCES = {
  pending: { icon: 'hourglass', tone: 'violet' },
  approved: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'close-circle', tone: 'danger' },
} as const;

export function getCorrectionAppearance(t: TFunction, status: AttendanceCorrection['status']): Appearance {
  return { ...CORRECTION_APPEARANCES[status], label: t(`attendance.correctionStatuses.${status}`) };
}

export function formatLateness(t: TFunction, lateMinutes: number): string {
  return t('attendance.lateBy', { duration: formatHoursAndMinutes(lateMinutes) });
}

export function getSessionAppearance(t: TFunction, session: AttendanceSession): Appearance {
  const { hasPendingCorrection, flag, lateMinutes, checkOutAt } = session;
  if (hasPendingCorrection) return getCorrectionAppearance(t, 'pending');
  if (flag === 'missing_check_out')
    return { label: t('attendance.statuses.missing_check_out'), icon: 'moon', tone: 'warning' };
  if (lateMinutes) return { label: formatLateness(t, lateMinutes), icon: 'alarm', tone: 'warning' };

  const appearance: Appearance = checkOutAt
    ? { label: t('attendance.checkedOut'), icon: 'checkmark', tone: 'primary' }
    : { label: t('shiftCard.checkedIn'), icon: 'log-in', tone: 'success' };
  return lateMinutes === 0 ? { ...appearance, label: t('attendance.onTime') } : appearance;
}
