import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { Sheet, type SheetControlProps } from '@/components/overlays/sheet';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useProfile } from '@/domains/session/session.store';
import { AssigneeSheet } from '@/domains/tickets/components/assignee-sheet';
import { TicketPicker } from '@/domains/tickets/components/ticket-picker';
import { PRIORITY_APPEARANCE } from '@/domains/tickets/ticket-appearance';
import { ticketCategoriesQuery } from '@/domains/tickets/tickets.service';
import type { Member, TicketDetail, TicketStatus } from '@/infrastructure/api/generated';
import { zTicketPriority } from '@/infrastructure/api/generated/zod.gen';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { closeAsDuplicate, closeTicket, resolveTicket, withdrawTicket } from '../ticket-actions.service';
import { changeTicket } from '../ticket.service';
import { isOpenTicket, listMenuActions, type MenuAction } from './menu-actions';
import { RatingForm } from './rating-form';
import { ReopeningForm } from './reopening-form';
import { StatusSheet } from './status-sheet';

const MENU_APPEARANCE = {
  duplicate: { icon: 'copy-outline' },
  withdraw: { icon: 'close-circle-outline', isDestructive: true },
} as const;

export type TicketSheetName =
  'menu' | 'status' | 'assignee' | 'priority' | 'category' | 'duplicate' | 'reopening' | 'rating';

export interface TicketControlProps {
  ticket: TicketDetail;
  onOpenSheet: (name: TicketSheetName) => void;
}

interface TicketSheetsProps extends TicketControlProps {
  sheetName: TicketSheetName | null;
  onClose: () => void;
}

/** Every sheet of the ticket screen. At most one is open. */
export function TicketSheets({ ticket, sheetName, onOpenSheet, onClose }: TicketSheetsProps): ReactElement {
  const { t } = useTranslation();
  const menuActions = listMenuActions(ticket, useProfile().member);
  const categories = useQuery(ticketCategoriesQuery, { isEnabled: ticket.canManage }).data ?? [];

  function getControlProps(name: TicketSheetName): SheetControlProps {
    return { isOpen: name === sheetName, onClose };
  }

  async function runMenuAction(action: MenuAction): Promise<void> {
    if (action === 'withdraw') await withdrawTicket(ticket.id);
    else onOpenSheet(action);
  }

  async function changeStatus(status: TicketStatus): Promise<void> {
    if (status === 'closed') await closeTicket(ticket.id);
    else if (status === 'resolved') await resolveTicket(ticket.id);
    else if (ticket.status === 'resolved') onOpenSheet('reopening');
    else await changeTicket(ticket.id, { status });
  }

  async function changeAssignee(member: Member | null): Promise<void> {
    await changeTicket(ticket.id, { assigneeId: member?.id ?? null }, { assigneeName: member?.name ?? null });
  }

  async function changeCategory(categoryId: string): Promise<void> {
    const category = categories.find(({ id }) => id === categoryId)?.name ?? ticket.category;
    await changeTicket(ticket.id, { categoryId }, { category });
  }

  return (
    <>
      <OptionSheet
        {...getControlProps('menu')}
        options={menuActions.map((value) => ({
          ...MENU_APPEARANCE[value],
          value,
          label: t(`helpdesk.actions.${value}`),
        }))}
        onSelect={(action) => void runMenuAction(action).catch(showErrorToast)}
      />
      <StatusSheet
        {...getControlProps('status')}
        statuses={ticket.transitions}
        onSelect={(status) => void changeStatus(status).catch(showErrorToast)}
      />
      <AssigneeSheet
        {...getControlProps('assignee')}
        title={t('helpdesk.actions.assignTitle')}
        noneLabel={t('helpdesk.unassigned')}
        selectedMemberId={ticket.assigneeId}
        onSelect={(member) => void changeAssignee(member).catch(showErrorToast)}
      />
      <OptionSheet
        {...getControlProps('priority')}
        title={t('helpdesk.fields.priority')}
        options={zTicketPriority.options.map((value) => ({
          value,
          icon: PRIORITY_APPEARANCE[value].icon,
          label: t(`tickets.priorities.${value}`),
        }))}
        selectedValue={ticket.priority}
        onSelect={(priority) => void changeTicket(ticket.id, { priority }).catch(showErrorToast)}
      />
      <OptionSheet
        {...getControlProps('category')}
        title={t('helpdesk.fields.category')}
        options={categories.map(({ id, name, icon }) => ({ value: id, label: name, icon: `${icon}-outline` as const }))}
        selectedValue={ticket.categoryId}
        onSelect={(categoryId) => void changeCategory(categoryId).catch(showErrorToast)}
      />
      <Sheet {...getControlProps('duplicate')} title={t('helpdesk.duplicate.title')}>
        <TicketPicker
          canBeSelected={(original) => original.id !== ticket.id && isOpenTicket(original)}
          onSelect={(original) => {
            onClose();
            closeAsDuplicate(ticket.id, original).catch(showErrorToast);
          }}
        />
      </Sheet>
      <Sheet {...getControlProps('reopening')} title={t('helpdesk.reopening.title')}>
        <ReopeningForm ticketId={ticket.id} onDone={onClose} />
      </Sheet>
      <Sheet {...getControlProps('rating')} title={t('helpdesk.rating.title')}>
        <RatingForm ticketId={ticket.id} onDone={onClose} />
      </Sheet>
    </>
  );
}
