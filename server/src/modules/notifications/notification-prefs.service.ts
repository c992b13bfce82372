import type { RequestContext } from '../../infrastructure/context.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getMemberRoom } from '../../infrastructure/realtime/rooms.ts';
import { findNotificationPrefs, upsertNotificationPrefs } from './notification-prefs.repository.ts';
import type { NotificationPrefs } from './notifications.schemas.ts';

const DEFAULT_PREFS: NotificationPrefs = {
  inbox: true,
  chat: true,
  calls: true,
  attendance: true,
  learning: true,
  helpdesk: true,
  calendar: true,
};

export async function getNotificationPrefs(context: RequestContext): Promise<NotificationPrefs> {
  return (await findNotificationPrefs(context)) ?? DEFAULT_PREFS;
}

export function updateNotificationPrefs(
  context: RequestContext,
  changes: Partial<NotificationPrefs>,
): Promise<NotificationPrefs> {
  emitResourceChanged(context, getMemberRoom(context.actor.id), { resource: 'notification_prefs' });
  return upsertNotificationPrefs(context, changes);
}
