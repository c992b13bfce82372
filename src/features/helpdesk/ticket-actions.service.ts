import { t } from 'i18next';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import type { Ticket, TicketChanges } from '@/infrastructure/api/generated';
import { changeTicket, changeTickets, saveDuplicate } from './ticket.service';

function confirmClosing(title: string, confirmLabel: string): Promise<boolean> {
  return requestConfirmation({ title, confirmLabel, message: t('helpdesk.closing.message'), isDestructive: true });
}

/** Offers Undo to a member who may reopen the ticket. */
export async function resolveTicket(ticketId: string): Promise<void> {
  const { transitions } = await changeTicket(ticketId, { status: 'resolved' });
  const undoAction = {
    label: t('common.undo'),
    onPress: () => void changeTicket(ticketId, { status: 'in_progress' }).catch(showErrorToast),
  };
  showToast({
    message: t('helpdesk.actions.resolved'),
    action: transitions.includes('in_progress') ? undoAction : undefined,
  });
}

export async function closeTicket(ticketId: string): Promise<void> {
  const isConfirmed = await confirmClosing(t('helpdesk.closing.title', { count: 1 }), t('helpdesk.closing.confirm'));
  if (isConfirmed) await changeTicket(ticketId, { status: 'closed' });
}

export async function withdrawTicket(ticketId: string): Promise<void> {
  const isConfirmed = await confirmClosing(t('helpdesk.closing.withdrawTitle'), t('helpdesk.closing.withdrawConfirm'));
  if (isConfirmed) await changeTicket(ticketId, { status: 'closed' });
}

export async function closeAsDuplicate(ticketId: string, { id: originalTicketId, number }: Ticket): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('helpdesk.duplicate.confirmTitle', { number }),
    message: t('helpdesk.duplicate.message', { number }),
    confirmLabel: t('helpdesk.closing.confirm'),
    isDestructive: true,
  });
  if (isConfirmed) await saveDuplicate(ticketId, originalTicketId);
}

/** Resolves to false when the member cancels. */
export async function applyBulkChanges(tickets: Ticket[], changes: TicketChanges): Promise<boolean> {
  const closingTitle = t('helpdesk.closing.title', { count: tickets.length });
  if (changes.status === 'closed' && !(await confirmClosing(closingTitle, t('helpdesk.closing.confirm')))) return false;

  const ticketIds = tickets.map(({ id }) => id);
  const skippedCount = (await changeTickets(ticketIds, changes)).skippedIds.length;
  const updatedCount = tickets.length - skippedCount;
  if (skippedCount === 0) showToast({ message: t('helpdesk.bulk.updated', { count: updatedCount }) });
  else showToast({ message: t('helpdesk.bulk.skipped', { count: skippedCount, updatedCount }), isError: true });
  return true;
}
