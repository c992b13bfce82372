import { hasRole } from '@/domains/members/member-roles';
import type { Member, Ticket } from '@/infrastructure/api/generated';

export type MenuAction = 'duplicate' | 'withdraw';

export function isOpenTicket({ status }: Ticket): boolean {
  return status !== 'resolved' && status !== 'closed';
}

export function listMenuActions(ticket: Ticket, member: Member): MenuAction[] {
  const actions: MenuAction[] = [];
  if (isOpenTicket(ticket) && hasRole(member, 'manager')) actions.push('duplicate');
  if (isOpenTicket(ticket) && ticket.raisedBy === member.id) actions.push('withdraw');
  return actions;
}
