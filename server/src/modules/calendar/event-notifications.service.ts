import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import type { NotificationType } from '../notifications/notification-types.ts';
import { deleteNotifications, notifyMembers } from '../notifications/notifications.service.ts';
import type { CalendarEvent } from './calendar.schemas.ts';

interface EventNotification {
  type: NotificationType;
  memberIds: string[];
  /** Needed only in a job, which may run twice. */
  idempotencyKey?: string;
}

/** Does nothing for an event that is over. An all-day event is over once its last day has ended everywhere. */
export async function notifyAttendees(
  context: Context,
  event: CalendarEvent,
  { idempotencyKey = randomUUID(), ...notification }: EventNotification,
): Promise<void> {
  const latestEnd = event.isAllDay ? addDays(event.end, 1) : event.end;
  if (latestEnd <= context.clock.now()) return;
  await notifyMembers(context, {
    ...notification,
    idempotencyKey,
    entityId: event.id,
    actorId: event.ownerId,
    subject: event.title,
  });
}

/** Runs in the update's transaction: afterwards, the title that these members knew may be gone. */
export async function notifyRemovedAttendees(
  context: Context,
  previousEvent: CalendarEvent,
  memberIds: string[],
): Promise<void> {
  for (const memberId of memberIds) await deleteNotifications(context, { entityId: previousEvent.id, memberId });
  await notifyAttendees(context, previousEvent, { type: 'event_uninvited', memberIds });
}

/** Runs in the deletion's transaction: a job could no longer read the title. */
export async function notifyOfCancellation(context: Context, event: CalendarEvent): Promise<void> {
  await deleteNotifications(context, { entityId: event.id });
  await notifyAttendees(context, event, { type: 'event_cancelled', memberIds: event.attendeeIds });
}
