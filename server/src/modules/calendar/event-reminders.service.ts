import type { RequestContext } from '../../infrastructure/context.ts';
import type { Reminder } from '../notifications/notifications.schemas.ts';
import { selectEventsWithReminder } from './event-view.repository.ts';

export async function listEventReminders(context: RequestContext, limit: number): Promise<Reminder[]> {
  return (await selectEventsWithReminder(context, limit)).map((event) => ({
    type: 'event_reminder',
    entityId: event.id,
    subject: event.title,
    preview: event.location,
    actorName: null,
    triggerAt: event.triggerAt,
    startsAt: event.isAllDay ? undefined : event.start,
  }));
}
