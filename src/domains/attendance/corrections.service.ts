import { t } from 'i18next';
import { showToast } from '@/components/overlays/toast.store';
import {
  type AttendanceSession,
  createAttendanceCorrection,
  type NewAttendanceCorrection,
} from '@/infrastructure/api/generated';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';

/** Without `session`, the correction adds one that was never recorded. */
export interface CorrectionTarget {
  memberId: string;
  session?: AttendanceSession;
}

/** Sends the correction, and shows a toast with its status. Rethrows a failure. */
export async function submitCorrection(body: NewAttendanceCorrection): Promise<void> {
  const request = createAttendanceCorrection({ body });
  const { status } = await runMutation({ request, changes: { resource: 'attendance' } });
  showToast({ message: status === 'pending' ? t('shiftCard.correctionSent') : t('shiftCard.correctionSaved') });
}
