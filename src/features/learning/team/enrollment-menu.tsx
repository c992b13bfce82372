import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/overlays/option-sheet';
import type { SheetControlProps } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import type { Enrollment } from '@/infrastructure/api/generated';
import { DueDateSheet } from './due-date-sheet';
import { confirmEnrollmentDeletion, saveDueDate } from './team-progress.service';

const ACTION_ICONS = {
  changeDueDate: 'calendar-outline',
  removeDueDate: 'calendar-clear-outline',
  unassign: 'person-remove-outline',
} as const;

type MenuAction = keyof typeof ACTION_ICONS;

function listMenuActions({ status, dueDate }: Enrollment): MenuAction[] {
  if (status === 'completed') return ['unassign'];
  return dueDate === null ? ['changeDueDate', 'unassign'] : ['changeDueDate', 'removeDueDate', 'unassign'];
}

export function EnrollmentMenu({
  enrollment,
  ...controlProps
}: SheetControlProps & { enrollment: Enrollment }): ReactElement {
  const { t } = useTranslation();
  const dueDateSheet = useSheet();
  const handlers: Record<MenuAction, () => void> = {
    changeDueDate: dueDateSheet.openSheet,
    removeDueDate: () => saveDueDate(enrollment, null),
    unassign: () => void confirmEnrollmentDeletion(enrollment),
  };

  return (
    <>
      <OptionSheet
        {...controlProps}
        title={enrollment.memberName}
        options={listMenuActions(enrollment).map((value) => ({
          value,
          label: t(`learning.progress.${value}`),
          icon: ACTION_ICONS[value],
          isDestructive: value === 'unassign',
        }))}
        onSelect={(action) => handlers[action]()}
      />
      <DueDateSheet
        {...dueDateSheet.controlProps}
        dueDate={enrollment.dueDate}
        onSelect={(dueDate) => saveDueDate(enrollment, dueDate)}
      />
    </>
  );
}
