import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { formatFollowUpTime, hasPendingFollowUp } from './follow-up-times';

// setTimeout fires at once for a longer delay.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;
// A timer can fire slightly early.
const TIMER_MARGIN_MS = 50;

interface FollowUpStatus {
  isDue: boolean;
  /** "Follow-up due", or the time. */
  label: string;
  accessibilityLabel: string;
}

/** Returns null without a follow-up. Renders again when the follow-up becomes due, also offline. */
export function useFollowUpStatus({ followUpAt, status }: Conversation): FollowUpStatus | null {
  const { t } = useTranslation();
  const formatters = useFormatters();

  const subscribeToDueTime = useCallback(
    (onDue: () => void) => {
      const delayMs = followUpAt === null ? 0 : Date.parse(followUpAt) - Date.now() + TIMER_MARGIN_MS;
      const timer = delayMs > 0 ? setTimeout(onDue, Math.min(delayMs, MAX_TIMEOUT_MS)) : undefined;
      return () => clearTimeout(timer);
    },
    [followUpAt],
  );
  const isPending = useSyncExternalStore(subscribeToDueTime, () => hasPendingFollowUp({ followUpAt }));

  if (followUpAt === null || status === 'closed') return null;
  if (!isPending) return { isDue: true, label: t('followUps.due'), accessibilityLabel: t('followUps.due') };

  const time = formatFollowUpTime(followUpAt, formatters);
  const accessibilityLabel = t(status === 'snoozed' ? 'followUps.snoozedUntil' : 'followUps.scheduledFor', { time });
  return { isDue: false, label: time, accessibilityLabel };
}
