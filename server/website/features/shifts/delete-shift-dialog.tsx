import { Checkbox, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '../../components/confirmation-dialog.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { deleteShifts } from '../../generated/index.ts';

interface DeleteShiftDialogProps {
  shiftId: string;
  isRepeating: boolean;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteShiftDialog({ shiftId, isRepeating, onDeleted, onClose }: DeleteShiftDialogProps): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<'single' | 'series'>('single');
  const mutation = useMutation({
    mutationFn: () => deleteShifts({ path: { shiftId }, query: { scope } }),
    onSuccess: () => {
      showSuccessToast(t(`shifts.deletion.done.${scope}`));
      onDeleted();
    },
  });

  return (
    <ConfirmationDialog
      title={t('shifts.deletion.title')}
      description={
        <Stack>
          {t('shifts.deletion.description')}
          {isRepeating && (
            <Checkbox
              label={t('shifts.deletion.includeSeries')}
              checked={scope === 'series'}
              onChange={(event) => setScope(event.currentTarget.checked ? 'series' : 'single')}
            />
          )}
        </Stack>
      }
      confirmLabel={t('common.delete')}
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
