import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import { formatCallTimer } from './call-duration';
import type { CurrentCall } from './current-call.store';

interface CallStatusTexts {
  statusText: string;
  /** Null unless the call is connected, or has ended after it was. */
  timerText: string | null;
}

export function useCallStatus({ status, outcome, errorCode, connectedAt, endedAt }: CurrentCall): CallStatusTexts {
  const { t } = useTranslation();
  const currentTime = useCurrentTime(1000);

  const hasTimer = connectedAt !== null && (status === 'connected' || endedAt !== null);
  const timerText = hasTimer
    ? formatCallTimer(Math.max(0, differenceInSeconds(endedAt ?? currentTime, connectedAt)))
    : null;

  if (errorCode) return { statusText: t(`errors.${errorCode}`), timerText };
  return { statusText: outcome ? t(`calls.outcomes.${outcome}`) : t(`calls.statuses.${status}`), timerText };
}
