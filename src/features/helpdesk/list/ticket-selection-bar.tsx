import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectionBar } from '@/components/lists/selection-bar';
import type { Selection } from '@/components/lists/use-selection.hook';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { AssigneeSheet } from '@/domains/tickets/components/assignee-sheet';
import type { Ticket, TicketChanges } from '@/infrastructure/api/generated';
import { zTicketStatus } from '@/infrastructure/api/generated/zod.gen';
import { StatusSheet } from '../sheets/status-sheet';
import { applyBulkChanges } from '../ticket-actions.service';

export function TicketSelectionBar({ selection }: { selection: Selection<Ticket> }): ReactElement {
  const { t } = useTranslation();
  const assigneeSheet = useSheet();
  const statusSheet = useSheet();

  function submitChanges(changes: TicketChanges): void {
    applyBulkChanges(selection.selectedItems, changes).then((isApplied) => {
      if (isApplied) selection.clearSelection();
    }, showErrorToast);
  }

  return (
    <>
      <SelectionBar
        actions={[
          { icon: 'person-outline', label: t('helpdesk.actions.assign'), onPress: assigneeSheet.openSheet },
          { icon: 'swap-horizontal-outline', label: t('helpdesk.fields.status'), onPress: statusSheet.openSheet },
        ]}
      />
      <AssigneeSheet
        {...assigneeSheet.controlProps}
        title={t('helpdesk.actions.assignTitle')}
        noneLabel={t('helpdesk.unassigned')}
        selectedMemberId={undefined}
        onSelect={(member) => submitChanges({ assigneeId: member?.id ?? null })}
      />
      <StatusSheet
        {...statusSheet.controlProps}
        statuses={zTicketStatus.options}
        onSelect={(status) => submitChanges({ status })}
      />
    </>
  );
}
