import { type Context, type RequestContext, runAfterCommit } from '../../infrastructure/context.ts';
import { deferAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import type { DeviceToken } from '../../infrastructure/push/push-sender.ts';
import { selectSubscribedDevices } from './device-tokens.repository.ts';
import { selectPushMessage } from './notification-list.repository.ts';
import { getNotificationDefinition, type NotificationType } from './notification-types.ts';
import { emitNotificationsChanged } from './notifications.events.ts';
import {
  deleteNotificationRows,
  type DeletionFilter,
  type NotificationReference,
  updatePreviewRows,
  updateUnreadNotifications,
  upsertNotifications,
} from './notifications.repository.ts';
import type { NotificationFilter } from './notifications.schemas.ts';

interface NewNotification {
  type: NotificationType;
  /** The record that a tap opens. */
  entityId: string;
  /** Members who may see the record. Nulls and repeats are ignored. */
  memberIds: (string | null)[];
  /** Usually the domain event's id. A second call with the same key, type and record does nothing. */
  idempotencyKey: string;
  /** Who caused it: in a subscriber, `event.actorId`. */
  actorId: string | null;
  /** The record's name or title. Omitted for a conversation or a contact. */
  subject?: string;
  preview?: string;
  /** The message, note or comment that `preview` is copied from. */
  sourceId?: string;
  /** The time that the list shows. Defaults to now. */
  occurredAt?: Date;
  /** True stores the notification without a push. */
  isSilent?: boolean;
}

async function pushNotifications(
  context: Context,
  notifications: NotificationReference[],
  subscribedDevices: DeviceToken[],
  content: { actorId: string | null; preview: string | null },
): Promise<void> {
  const devices = subscribedDevices.filter((device) =>
    notifications.some(({ memberId }) => memberId === device.memberId),
  );
  const [firstNotification] = notifications;
  if (!firstNotification || devices.length === 0) return;

  const message = await selectPushMessage(context, { notificationId: firstNotification.id, ...content });
  runAfterCommit(context, () => context.pushSender.sendPush({ devices, message }, context.socketServer));
}

/**
 * Stores a notification for each member, and pushes it to those who have its category on.
 * Skips the actor, members who are not active, and members below the type's minimum role.
 */
export async function notifyMembers(context: Context, notification: NewNotification): Promise<void> {
  const { type, entityId, actorId, subject = null, preview = null, sourceId = null } = notification;
  const memberIds = notification.memberIds.filter((id) => id !== null).filter((id) => id !== actorId);
  if (memberIds.length === 0) return;

  const key = `${type}:${entityId}:${notification.idempotencyKey}`;
  const createdAt = notification.occurredAt ?? context.clock.now();
  const [notifications, subscribedDevices] = await Promise.all([
    upsertNotifications(context, type, { key, memberIds, entityId, actorId, subject, preview, sourceId, createdAt }),
    notification.isSilent ? [] : selectSubscribedDevices(context, memberIds, getNotificationDefinition(type).category),
  ]);
  emitNotificationsChanged(context, notifications);
  await pushNotifications(context, notifications, subscribedDevices, { actorId, preview });
}

/**
 * Serializes with `markNotificationsRead` for one record. A subscriber that selects its recipients by read state
 * takes it first; otherwise a concurrent read could miss the new row and leave it unread.
 */
export function lockEntityNotifications(context: Context, entityId: string): void {
  deferAdvisoryLock(context, `notifications:${entityId}`);
}

/** Marks the actor's matching notifications as read. */
export async function markNotificationsRead(
  context: RequestContext,
  filter: NotificationFilter,
): Promise<{ readCount: number }> {
  if (filter.entityId) lockEntityNotifications(context, filter.entityId);
  const notifications = await updateUnreadNotifications(context, filter);
  emitNotificationsChanged(context, notifications);
  return { readCount: notifications.length };
}

/** For an edited message, note or comment, so that no notification keeps its previous text. */
export async function updateNotificationPreviews(context: Context, sourceId: string, preview: string): Promise<void> {
  emitNotificationsChanged(context, await updatePreviewRows(context, sourceId, preview));
}

/** For a deleted message (`sourceId`), a deleted record (`entityId`), or a member who lost access to a record. */
export async function deleteNotifications(context: Context, filter: DeletionFilter): Promise<void> {
  emitNotificationsChanged(context, await deleteNotificationRows(context, filter));
}
