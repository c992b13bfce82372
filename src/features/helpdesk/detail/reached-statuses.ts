import type { TicketActivity, TicketStatus } from '@/infrastructure/api/generated';
import { zTicketStatus } from '@/infrastructure/api/generated/zod.gen';

/** The statuses up to `currentStatus` that the ticket has had, without those that it skipped. */
export function listReachedStatuses(currentStatus: TicketStatus, activities: TicketActivity[]): TicketStatus[] {
  const pastStatuses = activities.flatMap(({ data }) => [data.previousStatus, data.status]);
  return zTicketStatus.options
    .slice(0, zTicketStatus.options.indexOf(currentStatus) + 1)
    .filter((status) => status === 'new' || status === currentStatus || pastStatuses.includes(status));
}
