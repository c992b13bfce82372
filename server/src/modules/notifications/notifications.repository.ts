import { type RawBuilder, sql } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { buildAnyId } from '../../infrastructure/database/opaque-parameter.repository.ts';
import { type Operand, type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import { findDigestCategory } from '../digests/digest-types.ts';
import { getNotificationDefinition, type NotificationType } from './notification-types.ts';
import type { NotificationFilter } from './notifications.schemas.ts';

const MAX_TEXT_LENGTH = 200;

interface NotificationValues {
  key: string;
  memberIds: string[];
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

export function buildTruncatedText(text: Operand<string | null>): RawBuilder<string | null> {
  return sql`left(${text}, ${sql.lit(MAX_TEXT_LENGTH)})`;
}

/** The jobs for one record can finish in any order, so a collapsed row keeps the `column` of the newest event. */
function buildNewestValue(column: string): RawBuilder<unknown> {
  return sql`case when excluded.created_at >= notifications.created_at
    then excluded.${sql.id(column)} else notifications.${sql.id(column)} end`;
}

const notificationUpsert = new PreparedQuery(
  ({ companyId, clock }, input: Placeholders<NotificationValues>, type: NotificationType) => {
    const { entity, minimumRole, isCollapsible = false } = getNotificationDefinition(type);
    const conversationId = entity === 'conversation' ? input.entityId : null;
    const contactId = entity === 'contact' ? input.entityId : null;
    const digestPendingSince = findDigestCategory(type) ? clock.now() : null;

    // The order makes concurrent upserts lock their rows in the same sequence.
    return sql<NotificationReference>`
      with inserted_key as (
        insert into notification_keys (company_id, key, created_at) values (${companyId}, ${input.key}, ${clock.now()})
        on conflict do nothing returning key
      )
      insert into notifications (
        company_id, member_id, actor_id, type, entity_id, conversation_id, contact_id,
        subject, preview, source_id, is_collapsible, created_at, digest_pending_since
      )
      select
        recipient.company_id, recipient.id, actor.id, ${type}, ${input.entityId}, ${conversationId}, ${contactId},
        ${buildTruncatedText(input.subject)}, ${buildTruncatedText(input.preview)}, ${input.sourceId},
        ${isCollapsible}, ${input.createdAt}, ${digestPendingSince}
      from members recipient
      left join members actor on actor.company_id = recipient.company_id and actor.id = ${input.actorId}
      where recipient.company_id = ${companyId} and recipient.id = ${buildAnyId(input.memberIds)}
        and recipient.status = 'active' and recipient.role >= ${minimumRole} and exists (select from inserted_key)
      order by recipient.id
      on conflict (entity_id, member_id, type) where is_collapsible and read_at is null do update set
        subject = excluded.subject, actor_id = ${buildNewestValue('actor_id')},
        preview = ${buildNewestValue('preview')}, source_id = ${buildNewestValue('source_id')},
        created_at = greatest(notifications.created_at, excluded.created_at),
        event_count = notifications.event_count + 1,
        digest_pending_since = coalesce(notifications.digest_pending_since, excluded.digest_pending_since)
      returning id, member_id`;
  },
);

/** Writes one row for each of `memberIds` that is active and has the type's minimum role, unless `key` is stored. */
export function upsertNotifications(
  context: Context,
  type: NotificationType,
  values: NotificationValues,
): Promise<NotificationReference[]> {
  return notificationUpsert.execute(context, values, type);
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
    .set({ preview: buildTruncatedText(preview) })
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
