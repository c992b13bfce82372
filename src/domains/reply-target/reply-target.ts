import { millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/display/icon';
import type { ReplyTarget } from '@/infrastructure/api/generated';
import { formatDeadlineDuration } from '@/infrastructure/i18n/durations';
import type { Tone } from '@/styles/theme';

/** Has the shape of a Pill's props. */
export interface ReplyStatus {
  label: string;
  tone: Tone;
  icon: IconName;
}

function getOpenMinutes({ openPeriods }: ReplyTarget, fromMs: number, toMs: number): number {
  const overlapsMs = openPeriods.map(
    ({ start, end }) => Math.min(Date.parse(end), toMs) - Math.max(Date.parse(start), fromMs),
  );
  return overlapsMs.reduce((totalMs, overlapMs) => totalMs + Math.max(overlapMs, 0), 0) / millisecondsInMinute;
}

/** Describes the business time that is left for a reply, or by which it is late. */
export function getReplyStatus(target: ReplyTarget, waitingSince: string, now: Date, t: TFunction): ReplyStatus {
  const waitingSinceMs = Date.parse(waitingSince);
  const remainingMinutes = Math.ceil(target.targetMinutes - getOpenMinutes(target, waitingSinceMs, now.getTime()));
  const isExact = waitingSinceMs >= Date.parse(target.windowStart);
  const duration = formatDeadlineDuration(Math.abs(remainingMinutes));

  if (isExact && remainingMinutes > 0) {
    return { label: t('replyTarget.replyIn', { duration }), tone: 'warning', icon: 'time-outline' };
  }
  const label = isExact && remainingMinutes < 0 ? t('replyTarget.overdueBy', { duration }) : t('replyTarget.overdue');
  return { label, tone: 'danger', icon: 'alert-circle-outline' };
}
