import type { NotificationPrefs } from '@/infrastructure/api/generated';
import { zNotificationPrefs } from '@/infrastructure/api/generated/zod.gen';

export type NotificationCategory = keyof NotificationPrefs;

export const NOTIFICATION_CATEGORIES: NotificationCategory[] = zNotificationPrefs.keyof().options;
