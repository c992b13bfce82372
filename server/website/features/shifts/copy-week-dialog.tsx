import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '../../components/confirmation-dialog.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { copyPreviousWeekShifts, type ShiftPlan, type Team } from '../../generated/index.ts';
import { formatDateRange } from './plan-format.ts';

interface CopyWeekDialogProps {
  plan: ShiftPlan;
  team: Team | undefined;
  onClose: () => void;
}

export function CopyWeekDialog({ plan, team, onClose }: CopyWeekDialogProps): ReactElement {
  const { t } = useTranslation();
  const week = formatDateRange(plan.fromDate, plan.toDate);
  const mutation = useMutation({
    mutationFn: () => copyPreviousWeekShifts({ body: { date: plan.fromDate, teamId: team?.id } }),
    onSuccess: ({ data: { copiedCount, skippedCount } }) => {
      const copiedText = t('shifts.copy.copied', { count: copiedCount });
      showSuccessToast(
        skippedCount > 0 ? `${copiedText}. ${t('shifts.copy.skipped', { count: skippedCount })}` : copiedText,
      );
      onClose();
    },
  });

  return (
    <ConfirmationDialog
      title={t('shifts.copy.title')}
      description={
        team ? t('shifts.copy.teamDescription', { week, team: team.name }) : t('shifts.copy.description', { week })
      }
      confirmLabel={t('shifts.copy.confirm')}
      isDestructive={false}
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
