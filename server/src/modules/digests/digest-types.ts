import { getNotificationDefinition, type NotificationType } from '../notifications/notification-types.ts';

export type DigestCategory = 'inbox' | 'helpdesk';

/** Returns undefined for a type that digests omit. */
export function findDigestCategory(type: NotificationType): DigestCategory | undefined {
  const { category } = getNotificationDefinition(type);
  return category === 'inbox' || category === 'helpdesk' ? category : undefined;
}
