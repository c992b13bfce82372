import type { Context } from '../../infrastructure/context.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom } from '../../infrastructure/realtime/rooms.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'company.business_hours_updated': { replyTargetMinutes: number };
  }
}

export function emitBusinessHoursChanged(context: Context): void {
  emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'business_hours' });
}
