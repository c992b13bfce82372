import { t } from 'i18next';
import type { NotificationCategory } from '@/domains/notifications/notification-categories';
import type { LocalNotification } from '@/infrastructure/adapters/local-notifier';
import type { PushMessage } from '@/infrastructure/api/generated';
import { NOTIFICATION_DEFINITIONS } from './notification-types';

export function getNotificationChannel(category: NotificationCategory): LocalNotification['channel'] {
  return { id: category, name: t(`notifications.categories.${category}.title`) };
}

export function getNotificationTexts({ type, subject, actorName }: PushMessage): { title: string; summary: string } {
  return {
    title: subject ?? getNotificationChannel(NOTIFICATION_DEFINITIONS[type].category).name,
    summary: t(`notifications.types.${type}`, { actor: actorName ?? t('notifications.systemActor') }),
  };
}

export function createLocalNotification(message: PushMessage): LocalNotification {
  const { type, entityId, preview } = message;
  const { title, summary } = getNotificationTexts(message);
  return {
    id: `${type}:${entityId}`,
    title,
    body: preview ? `${summary}: ${preview}` : summary,
    channel: getNotificationChannel(NOTIFICATION_DEFINITIONS[type].category),
    data: { type, entityId },
  };
}
