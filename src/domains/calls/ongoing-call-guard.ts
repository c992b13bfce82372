import { t } from 'i18next';
import { showToast } from '@/components/overlays/toast.store';
import { findOngoingCall } from './current-call.store';

/** Returns false, and says why, during a call: a voice note would take its audio session, and a photo its camera. */
export function ensureNoOngoingCall(): boolean {
  if (!findOngoingCall()) return true;
  showToast({ message: t('calls.hangUpFirst'), isError: true });
  return false;
}
