import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationDialog } from '../../components/mutation-dialog.tsx';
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

  function formatResult(copiedCount: number, skippedCount: number): string {
    const copiedText = t('shifts.copy.copied', { count: copiedCount });
    return skippedCount > 0 ? `${copiedText}. ${t('shifts.copy.skipped', { count: skippedCount })}` : copiedText;
  }

  return (
    <MutationDialog
      title={t('shifts.copy.title')}
      description={
        team ? t('shifts.copy.teamDescription', { week, team: team.name }) : t('shifts.copy.description', { week })
      }
      confirmLabel={t('shifts.copy.confirm')}
      isDestructive={false}
      mutationFn={() => copyPreviousWeekShifts({ body: { date: plan.fromDate, teamId: team?.id } })}
      onSuccess={({ data }) => showSuccessToast(formatResult(data.copiedCount, data.skippedCount))}
      onClose={onClose}
    />
  );
}
