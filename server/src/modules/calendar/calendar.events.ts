import type { Context } from '../../infrastructure/context.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getMemberRoom } from '../../infrastructure/realtime/rooms.ts';
import type { CalendarEvent } from './calendar.schemas.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'calendar_event.created': { addedAttendeeIds: string[] };
    'calendar_event.updated': { addedAttendeeIds: string[]; hasNewTime: boolean; hasNewDetails: boolean };
    'calendar_event.deleted': { attendeeIds: string[] };
  }
}

export function emitEventChanged(context: Context, event: CalendarEvent, removedAttendeeIds: string[] = []): void {
  const rooms = [event.ownerId, ...event.attendeeIds, ...removedAttendeeIds].map(getMemberRoom);
  emitResourceChanged(context, rooms, { resource: 'calendar_event', id: event.id });
}
