import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloseCircleOutline, IoPaperPlaneOutline } from 'react-icons/io5';
import { MutationDialog } from '../../components/mutation-dialog.tsx';
import { type RowAction, RowMenu } from '../../components/row-menu.tsx';
import { showErrorToast, showSuccessToast } from '../../components/toasts.ts';
import { type Invitation, resendInvitation, revokeInvitation } from '../../generated/index.ts';
import { getLanguage } from '../../i18n/i18n.ts';

export function InvitationActions({ invitation }: { invitation: Invitation }): ReactElement {
  const { id: invitationId, name, email } = invitation;
  const { t } = useTranslation();
  const [isRevokeDialogOpen, revokeDialog] = useDisclosure();
  const resendMutation = useMutation({
    mutationFn: () => resendInvitation({ path: { invitationId }, body: { language: getLanguage() } }),
    onSuccess: () => showSuccessToast(t('members.resend.success', { email })),
    onError: showErrorToast,
  });

  const actions: RowAction[] = [
    { label: t('members.resend.action'), icon: IoPaperPlaneOutline, onSelect: () => resendMutation.mutate() },
    { label: t('members.revoke.action'), icon: IoCloseCircleOutline, isDestructive: true, onSelect: revokeDialog.open },
  ];

  return (
    <>
      <RowMenu name={name ?? email} actions={actions} />
      {isRevokeDialogOpen && (
        <MutationDialog
          title={t('members.revoke.title')}
          description={t('members.revoke.description', { email })}
          confirmLabel={t('members.revoke.action')}
          mutationFn={() => revokeInvitation({ path: { invitationId } })}
          onClose={revokeDialog.close}
        />
      )}
    </>
  );
}
