import type { Context } from '../../infrastructure/context.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom } from '../../infrastructure/realtime/rooms.ts';
import { emitBusinessHoursChanged } from '../business-hours/business-hours.events.ts';
import type { CompanySettings } from './companies.schemas.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'company.updated': { changedFields: (keyof CompanySettings)[] };
  }
}

/** Clients hold the company in the member's profile, and its time zone in the business hours too. */
export function emitCompanyChanged(context: Context): void {
  emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'member' });
  emitBusinessHoursChanged(context);
}
