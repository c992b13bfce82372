import { Checkbox, Stack } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationDialog } from '../../components/mutation-dialog.tsx';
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

  function handleDeletion(): void {
    showSuccessToast(t(`shifts.deletion.done.${scope}`));
    onDeleted();
  }

  return (
    <MutationDialog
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
      mutationFn={() => deleteShifts({ path: { shiftId }, query: { scope } })}
      onSuccess={handleDeletion}
      onClose={onClose}
    />
  );
}
