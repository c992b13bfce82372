import { type ReactElement, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/forms/text-field';
import { Row } from '@/components/layout/stack';
import { Sheet } from '@/components/overlays/sheet';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { type AttendanceCorrectionReview, reviewAttendanceCorrection } from '@/infrastructure/api/generated';
import { zAttendanceCorrectionReview } from '@/infrastructure/api/generated/zod.gen';
import { getErrorText } from '@/infrastructure/api/request-error';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';

const MAX_NOTE_LENGTH = Number(zAttendanceCorrectionReview.shape.note.unwrap().maxLength);

export function ReviewActions({ correctionId }: { correctionId: string }): ReactElement {
  const { t } = useTranslation();
  const rejectionSheet = useSheet();
  const [note, setNote] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const [isApproving, startApproval] = useTransition();
  const [isRejecting, startRejection] = useTransition();

  async function submitReview(body: AttendanceCorrectionReview): Promise<void> {
    const request = reviewAttendanceCorrection({ path: { correctionId }, body });
    await runMutation({ request, changes: { resource: 'attendance' } });
    rejectionSheet.closeSheet();
    showToast({ message: t(`attendance.review.${body.status}`) });
  }

  function approveCorrection(): void {
    startApproval(() => submitReview({ status: 'approved' }).catch(showErrorToast));
  }

  function rejectCorrection(): void {
    setErrorText(undefined);
    startRejection(() =>
      submitReview({ status: 'rejected', note }).catch((error: unknown) => setErrorText(getErrorText(error))),
    );
  }

  return (
    <Row>
      <Button
        variant="secondary"
        label={t('attendance.review.reject')}
        isFlexible
        isDisabled={isApproving}
        onPress={rejectionSheet.openSheet}
      />
      <Button label={t('attendance.review.approve')} isFlexible isLoading={isApproving} onPress={approveCorrection} />
      <Sheet {...rejectionSheet.controlProps} title={t('attendance.review.rejectionTitle')}>
        <TextField
          label={t('attendance.review.note')}
          value={note}
          onChangeText={setNote}
          errorMessage={errorText}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
        <Button
          variant="destructive"
          label={t('attendance.review.confirmRejection')}
          isLoading={isRejecting}
          onPress={rejectCorrection}
        />
      </Sheet>
    </Row>
  );
}
