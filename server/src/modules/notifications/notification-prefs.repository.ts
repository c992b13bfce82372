import type { RequestContext } from '../../infrastructure/context.ts';
import { NOTIFICATION_CATEGORIES } from './notification-types.ts';
import type { NotificationPrefs } from './notifications.schemas.ts';

export function findNotificationPrefs(context: RequestContext): Promise<NotificationPrefs | undefined> {
  return context.database
    .selectFrom('notificationPrefs')
    .select(NOTIFICATION_CATEGORIES)
    .where('companyId', '=', context.companyId)
    .where('memberId', '=', context.actor.id)
    .executeTakeFirst();
}

export function upsertNotificationPrefs(
  context: RequestContext,
  changes: Partial<NotificationPrefs>,
): Promise<NotificationPrefs> {
  const values = { ...changes, companyId: context.companyId, memberId: context.actor.id };
  return context.database
    .insertInto('notificationPrefs')
    .values(values)
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet(values))
    .returning(NOTIFICATION_CATEGORIES)
    .executeTakeFirstOrThrow();
}
