import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBanOutline, IoCheckmarkCircleOutline, IoCreateOutline, IoTrashOutline } from 'react-icons/io5';
import { MutationDialog } from '../../components/mutation-dialog.tsx';
import { type RowAction, RowMenu } from '../../components/row-menu.tsx';
import { showErrorToast, showSuccessToast } from '../../components/toasts.ts';
import { type Member, recordDeletionRequest, updateMember } from '../../generated/index.ts';
import { MemberPanel } from './member-panel.tsx';

export function MemberActions({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'edit' | 'disable' | 'deletion' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const enableMutation = useMutation({
    mutationFn: () => updateMember({ path: { memberId: member.id }, body: { status: 'active' } }),
    onSuccess: () => showSuccessToast(t('members.enable.success', { name: member.name })),
    onError: showErrorToast,
  });

  async function requestDeletion(): Promise<void> {
    await recordDeletionRequest({ body: { memberId: member.id } });
    showSuccessToast(t('members.deletion.success'));
  }

  const editAction: RowAction = {
    label: t('common.edit'),
    icon: IoCreateOutline,
    onSelect: () => setOpenDialog('edit'),
  };
  const statusAction: RowAction =
    member.status === 'active'
      ? {
          label: t('members.disable.action'),
          icon: IoBanOutline,
          isDestructive: true,
          onSelect: () => setOpenDialog('disable'),
        }
      : { label: t('members.enable.action'), icon: IoCheckmarkCircleOutline, onSelect: () => enableMutation.mutate() };
  const deletionActions: RowAction[] =
    member.status === 'disabled'
      ? [{ label: t('members.deletion.action'), icon: IoTrashOutline, onSelect: () => setOpenDialog('deletion') }]
      : [];

  return (
    <>
      <RowMenu name={member.name} actions={[editAction, statusAction, ...deletionActions]} />
      {openDialog === 'edit' && <MemberPanel member={member} onClose={closeDialog} />}
      {openDialog === 'disable' && (
        <MutationDialog
          title={t('members.disable.title', { name: member.name })}
          description={t('members.disable.description')}
          confirmLabel={t('members.disable.action')}
          mutationFn={() => updateMember({ path: { memberId: member.id }, body: { status: 'disabled' } })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'deletion' && (
        <MutationDialog
          title={t('members.deletion.title', { name: member.name })}
          description={t('members.deletion.description')}
          confirmLabel={t('members.deletion.confirm')}
          mutationFn={requestDeletion}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
