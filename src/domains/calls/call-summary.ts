import type { TFunction } from 'i18next';
import type { CallSummary } from '@/infrastructure/api/generated';
import { formatCallDuration } from './call-duration';

/** Only a callee can miss a call. Its caller sees why it was not answered. */
export function isMissedCall({ endReason }: CallSummary, isCaller: boolean): boolean {
  return !isCaller && endReason !== 'completed' && endReason !== 'declined';
}

/** "4 min" or "No answer" */
export function formatCallResult(t: TFunction, { endReason, durationSec }: CallSummary): string {
  return endReason === 'completed' ? formatCallDuration(durationSec) : t(`calls.entry.reasons.${endReason}`);
}

/** "Audio call · 4 min" or "Missed video call" */
export function formatCallPreview(t: TFunction, summary: CallSummary, isCaller: boolean): string {
  if (isMissedCall(summary, isCaller)) return t(`calls.entry.missed.${summary.kind}`);
  return `${t(`calls.kinds.${summary.kind}`)} · ${formatCallResult(t, summary)}`;
}
