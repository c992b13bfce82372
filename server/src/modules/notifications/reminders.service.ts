import type { RequestContext } from '../../infrastructure/context.ts';
import { listEventReminders } from '../calendar/event-reminders.service.ts';
import { selectOwnFollowUps } from '../conversations/own-follow-ups.repository.ts';
import { listCourseReminders } from '../learning/enrollment-notifications.service.ts';
import { getNotificationPrefs } from './notification-prefs.service.ts';
import { getNotificationDefinition, listVisibleTypes } from './notification-types.ts';
import type { Reminder } from './notifications.schemas.ts';

// iOS keeps at most 64 scheduled notifications per app. The remainder is for pushes, which are scheduled too.
const MAX_REMINDER_COUNT = 60;

/** Returns the actor's next `limit` reminders of one kind, with at most one per type and record. */
type ReminderSource = (context: RequestContext, limit: number) => Promise<Reminder[]>;

async function listFollowUpReminders(context: RequestContext, limit: number): Promise<Reminder[]> {
  return (await selectOwnFollowUps(context, 'pending', limit)).map((followUp) => ({
    type: 'follow_up_due',
    entityId: followUp.conversationId,
    subject: followUp.contactName,
    preview: null,
    actorName: null,
    triggerAt: followUp.followUpAt,
  }));
}

const REMINDER_SOURCES: ReminderSource[] = [listFollowUpReminders, listEventReminders, listCourseReminders];

/** Lists what the actor's phone schedules as local notifications, earliest first. */
export async function listReminders(context: RequestContext): Promise<{ items: Reminder[] }> {
  const prefs = await getNotificationPrefs(context);
  const enabledTypes = listVisibleTypes(context.actor).filter(
    (type) => prefs[getNotificationDefinition(type).category],
  );
  const reminders = await Promise.all(REMINDER_SOURCES.map((listSource) => listSource(context, MAX_REMINDER_COUNT)));
  const items = reminders
    .flat()
    .filter(({ type }) => enabledTypes.includes(type))
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime());
  return { items: items.slice(0, MAX_REMINDER_COUNT) };
}
