import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import {
  createJsonPage,
  createJsonPageBuilder,
  type JsonPage,
} from '../../infrastructure/database/json-page.repository.ts';
import {
  type MemberQueryContext,
  type Placeholders,
  PreparedQuery,
  type QueryContext,
} from '../../infrastructure/database/prepared-query.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import {
  decodeKeysetCursor,
  type KeysetCursor,
  type PageQuery,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import { listVisibleTypes, type NotificationType } from './notification-types.ts';
import { buildTruncatedText } from './notifications.repository.ts';
import { type MemberNotification, notificationSchema, type PushMessage } from './notifications.schemas.ts';

interface PushMessageInput {
  notificationId: string;
  actorId: string | null;
  preview: string | null;
}

// Badges show "99+" from here on.
const MAX_UNREAD_COUNT = 100;

// A contact's name is read rather than copied, so that it follows a rename or a merge.
const subject = sql<string | null>`coalesce((
  select name from contacts where contacts.id = coalesce(
    notifications.contact_id,
    (select contact_id from conversations where conversations.id = notifications.conversation_id)
  )
), notifications.subject)`;

const actorName = sql<string | null>`(select name from members where members.id = notifications.actor_id)`;

const buildJsonPage = createJsonPageBuilder(notificationSchema);

function buildViewQuery(context: QueryContext): SelectQueryBuilder<DB, 'notifications', MemberNotification> {
  return context.database
    .selectFrom('notifications')
    .select(['id', 'type', 'entityId', 'preview', 'eventCount', 'createdAt', 'readAt'])
    .select([subject.as('subject'), actorName.as('actorName')])
    .where('companyId', '=', context.companyId)
    .$narrowType<{ type: NotificationType }>();
}

function buildOwnViewQuery(context: MemberQueryContext): SelectQueryBuilder<DB, 'notifications', MemberNotification> {
  return buildViewQuery(context)
    .where('memberId', '=', context.actor.id)
    .where(sql<boolean>`type = any(${sql.lit(`{${listVisibleTypes(context.actor).join()}}`)})`);
}

const pushMessageQuery = new PreparedQuery(
  ({ companyId }, { notificationId, actorId, preview }: Placeholders<PushMessageInput>) => sql<PushMessage>`
    select type, entity_id, ${subject} as subject, ${buildTruncatedText(preview)} as preview,
      (select name from members where company_id = ${companyId} and id = ${actorId}) as actor_name
    from notifications where company_id = ${companyId} and id = ${notificationId}`,
);

/** `actorId` and `preview` are the event's own, because a collapsed row can hold those of another event. */
export function selectPushMessage(context: Context, input: PushMessageInput): Promise<PushMessage> {
  return pushMessageQuery.executeTakeFirstOrThrow(context, input);
}

/** Selects those of `notificationIds` that have one of `types`, newest first. */
export function selectNotifications(
  context: Context,
  notificationIds: string[],
  types: NotificationType[],
): Promise<MemberNotification[]> {
  return buildViewQuery(context)
    .where(sql<boolean>`id = any(${notificationIds}) and type = any(${types})`)
    .orderBy('createdAt', 'desc')
    .execute();
}

const pageQuery = new PreparedQuery((context, input: Placeholders<KeysetCursor<Date>>, limit: number) => {
  let query = buildOwnViewQuery(context).orderBy('createdAt', 'desc').orderBy('id', 'desc');
  if (input.cursorId) query = query.where(sql<boolean>`(created_at, id) < (${input.cursorValue}, ${input.cursorId})`);
  return buildJsonPage(query.limit(sql.lit(limit + 1)), limit);
});

export async function selectNotificationPage(
  context: RequestContext,
  { cursor, limit }: PageQuery,
): Promise<JsonPage<MemberNotification>> {
  const pageRow = await pageQuery.executeTakeFirstOrThrow(context, decodeKeysetCursor(cursor, timeCursorSchema), limit);
  return createJsonPage(pageRow, ({ createdAt, id }) => [createdAt, id]);
}

export function selectNotificationCounts(context: RequestContext): Promise<{ unread: number }> {
  const unreadRows = buildOwnViewQuery(context).clearSelect().select('id').where('readAt', 'is', null);
  return context.database
    .selectFrom(unreadRows.limit(sql.lit(MAX_UNREAD_COUNT)).as('unreadRows'))
    .select(sql<number>`count(*)::integer`.as('unread'))
    .executeTakeFirstOrThrow();
}
