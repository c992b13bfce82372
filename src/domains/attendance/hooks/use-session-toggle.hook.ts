import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { type AttendanceToday, checkIn, checkOut } from '@/infrastructure/api/generated';
import { parseRequestError } from '@/infrastructure/api/request-error';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';
import { playSuccessHaptic } from '@/infrastructure/haptics';
import { isSessionOpen } from '../session-minutes';

export interface SessionToggleOptions {
  today: AttendanceToday;
  /** Receives `today` with the server's response, so that the owner's cache need not wait for a refetch. */
  onChange: (today: AttendanceToday) => void;
  /** Called once the server has stored the check-out. */
  onCheckedOut?: () => void;
}

/** Checks in or out. Neither is optimistic or queued, because the server's time is the record. */
export function useSessionToggle({ today, onChange, onCheckedOut }: SessionToggleOptions): {
  isPending: boolean;
  toggleSession: () => void;
} {
  const { t } = useTranslation();
  const [isPending, startRequest] = useTransition();

  async function sendRequest(): Promise<void> {
    const isCheckedIn = today.sessions.some(isSessionOpen);
    try {
      const request = isCheckedIn ? checkOut() : checkIn();
      const session = await runMutation({ request, changes: { resource: 'attendance' } });
      playSuccessHaptic();
      onChange({ ...today, sessions: [...today.sessions.filter(({ id }) => id !== session.id), session] });
      if (isCheckedIn) onCheckedOut?.();
    } catch (error) {
      if (parseRequestError(error).code !== 'network_error') return showErrorToast(error);
      showToast({ message: t('shiftCard.noConnection'), isError: true });
    }
  }

  return { isPending, toggleSession: () => startRequest(sendRequest) };
}
