import type { Member, NotificationPrefs } from '@/infrastructure/api/generated';
import { zNotificationPrefs } from '@/infrastructure/api/generated/zod.gen';
import { hasRole } from '../members/member-roles';

export type NotificationCategory = keyof NotificationPrefs;

/** Returns the categories in which `member` can be notified. */
export function listNotificationCategories(member: Pick<Member, 'role'>): NotificationCategory[] {
  return zNotificationPrefs.keyof().options.filter((category) => category !== 'inbox' || hasRole(member, 'agent'));
}
