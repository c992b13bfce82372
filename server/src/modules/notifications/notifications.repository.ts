import { sql } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { findDigestCategory } from '../digests/digest-types.ts';
import { getNotificationDefinition, type NotificationType } from './notification-types.ts';
import type { NotificationFilter } from './notifications.schemas.ts';

interface NotificationValues {
  type: NotificationType;
  entityId: string;
  actorId: string | null;
  subject: string | null;
  preview: string | null;
  sourceId: string | null;
  createdAt: Date;
}

export interface NotificationReference {
  id: string;
  memberId: string;
}

export type DeletionFilter = { sourceId: string } | { entityId: string; memberId?: string; type?: NotificationType };

/** Returns false when the key is already stored. */
export async function insertIdempotencyKey(context: Context, key: string): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await context.database
    .insertInto('notificationKeys')
    .values({ companyId: context.companyId, key, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

/** Writes one row for each of `memberIds` that is active and has the type's minimum role. */
export async function upsertNotifications(
  context: Context,
  memberIds: string[],
  { type, entityId, actorId, subject, preview, sourceId, createdAt }: NotificationValues,
): Promise<NotificationReference[]> {
  const { entity, minimumRole, isCollapsible = false } = getNotificationDefinition(type);
  const conversationId = entity === 'conversation' ? entityId : null;
  const contactId = entity === 'contact' ? entityId : null;
  const digestPendingSince = findDigestCategory(type) ? context.clock.now() : null;
  // The order makes concurrent upserts lock their rows in the same sequence.
  const { rows } = await sql<NotificationReference>`
    insert into notifications (
      company_id, member_id, actor_id, type, entity_id, conversation_id, contact_id,
      subject, preview, source_id, is_collapsible, created_at, digest_pending_since
    )
    select
      recipient.company_id, recipient.id, actor.id, ${type}, ${entityId}, ${conversationId}, ${contactId},
      left(${subject}, 200), left(${preview}, 200), ${sourceId}, ${isCollapsible}, ${createdAt}, ${digestPendingSince}
    from members recipient
    left join members actor on actor.company_id = recipient.company_id and actor.id = ${actorId}
    where recipient.company_id = ${context.companyId} and recipient.id = any(${memberIds})
      and recipient.status = 'active' and recipient.role >= ${minimumRole}
    order by recipient.id
    on conflict (entity_id, member_id, type) where is_collapsible and read_at is null do update set
      actor_id = excluded.actor_id, subject = excluded.subject, preview = excluded.preview,
      source_id = excluded.source_id, created_at = greatest(notifications.created_at, excluded.created_at),
      event_count = notifications.event_count + 1,
      digest_pending_since = coalesce(notifications.digest_pending_since, excluded.digest_pending_since)
    returning id, member_id`.execute(context.database);
  return rows;
}

export function updateUnreadNotifications(
  context: RequestContext,
  filter: NotificationFilter,
): Promise<NotificationReference[]> {
  return context.database
    .updateTable('notifications')
    .set({ readAt: context.clock.now() })
    .where((builder) => builder.and({ ...filter, companyId: context.companyId, memberId: context.actor.id }))
    .where('readAt', 'is', null)
    .returning(['id', 'memberId'])
    .execute();
}

export function updatePreviewRows(
  context: Context,
  sourceId: string,
  preview: string,
): Promise<NotificationReference[]> {
  return context.database
    .updateTable('notifications')
    .set({ preview: sql`left(${preview}, 200)` })
    .where('companyId', '=', context.companyId)
    .where('sourceId', '=', sourceId)
    .returning(['id', 'memberId'])
    .execute();
}

export function deleteNotificationRows(context: Context, filter: DeletionFilter): Promise<NotificationReference[]> {
  return context.database
    .deleteFrom('notifications')
    .where((builder) => builder.and({ ...filter, companyId: context.companyId }))
    .returning(['id', 'memberId'])
    .execute();
}

/** Also deletes the idempotency keys of that time. */
export async function deleteNotificationsBefore({ database, companyId }: Context, cutoffTime: Date): Promise<void> {
  await database
    .deleteFrom('notifications')
    .where('memberId', 'in', database.selectFrom('members').select('id').where('companyId', '=', companyId))
    .where('createdAt', '<', cutoffTime)
    .execute();
  await database
    .deleteFrom('notificationKeys')
    .where('companyId', '=', companyId)
    .where('createdAt', '<', cutoffTime)
    .execute();
}
