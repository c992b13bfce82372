import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from 'i18next';
import type { NotificationCategory } from '@/domains/notifications/notification-categories';
import type { LocalNotification } from '@/infrastructure/adapters/local-notifier';
import type { PushMessage, Reminder } from '@/infrastructure/api/generated';
import { formatDuration } from '@/infrastructure/i18n/durations';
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

function getCountdownText({ triggerAt, startsAt }: Reminder): string | undefined {
  if (startsAt === undefined) return undefined;
  const minutes = differenceInMinutes(startsAt, triggerAt);
  return minutes > 0
    ? t('notifications.startsIn', { duration: formatDuration(minutes) })
    : t('notifications.startsNow');
}

export function createLocalNotification(message: PushMessage | Reminder): LocalNotification {
  const { type, entityId, preview } = message;
  const { title, summary: typeSummary } = getNotificationTexts(message);
  const summary = ('triggerAt' in message ? getCountdownText(message) : undefined) ?? typeSummary;
  return {
    id: `${type}:${entityId}`,
    title,
    body: preview ? `${summary}: ${preview}` : summary,
    channel: getNotificationChannel(NOTIFICATION_DEFINITIONS[type].category),
    data: { type, entityId },
  };
}
