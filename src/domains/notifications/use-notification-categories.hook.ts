import type { NotificationPrefs } from '@/infrastructure/api/generated';
import { zNotificationPrefs } from '@/infrastructure/api/generated/zod.gen';
import { useHasRole } from '../session/session.store';

export type NotificationCategory = keyof NotificationPrefs;

/** Lists the categories in which the member's role can be notified. */
export function useNotificationCategories(): NotificationCategory[] {
  const hasInbox = useHasRole('agent');
  return zNotificationPrefs.keyof().options.filter((category) => hasInbox || category !== 'inbox');
}
