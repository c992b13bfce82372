import { type Context, type RequestContext, runAfterCommit } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { selectSubscribedDevices } from './device-tokens.repository.ts';
import { selectNotification } from './notification-list.repository.ts';
import { getNotificationDefinition, type NotificationType } from './notification-types.ts';
import { emitNotificationsChanged } from './notifications.events.ts';
import {
  deleteNotificationRows,
  type DeletionFilter,
  insertIdempotencyKey,
  type NotificationReference,
  updatePreviewRows,
  updateUnreadNotifications,
  upsertNotifications,
} from './notifications.repository.ts';
import { type NotificationFilter, pushMessageSchema } from './notifications.schemas.ts';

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
}

async function pushNotifications(
  context: Context,
  type: NotificationType,
  notifications: NotificationReference[],
): Promise<void> {
  const [firstNotification] = notifications;
  if (!firstNotification) return;
  const memberIds = notifications.map(({ memberId }) => memberId);
  const devices = await selectSubscribedDevices(context, memberIds, getNotificationDefinition(type).category);
  if (devices.length === 0) return;

  // The schema keeps only the fields that are equal for every recipient.
  const message = pushMessageSchema.parse(await selectNotification(context, firstNotification.id));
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

  const isFirstCall = await insertIdempotencyKey(context, `${type}:${entityId}:${notification.idempotencyKey}`);
  if (!isFirstCall) return;

  const createdAt = notification.occurredAt ?? context.clock.now();
  const values = { type, entityId, actorId, subject, preview, sourceId, createdAt };
  const notifications = await upsertNotifications(context, memberIds, values);
  emitNotificationsChanged(context, notifications);
  await pushNotifications(context, type, notifications);
}

/**
 * Serializes with `markNotificationsRead` for one record. A subscriber that selects its recipients by read state
 * takes it first; otherwise a concurrent read could miss the new row and leave it unread.
 */
export function lockEntityNotifications(context: Context, entityId: string): Promise<void> {
  return acquireAdvisoryLock(context, `notifications:${entityId}`);
}

/** Marks the actor's matching notifications as read. */
export async function markNotificationsRead(
  context: RequestContext,
  filter: NotificationFilter,
): Promise<{ readCount: number }> {
  if (filter.entityId) await lockEntityNotifications(context, filter.entityId);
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
