import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { domainEventActorName } from '../../infrastructure/events/actor-name.repository.ts';
import type { DomainEventType } from '../../infrastructure/events/domain-event.ts';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../infrastructure/http/pagination.ts';
import type { ConversationActivity } from './conversation-activity.schemas.ts';

const ACTIVITY_EVENT_TYPES: DomainEventType[] = [
  'conversation.assigned',
  'conversation.status_changed',
  'conversation.tag_added',
  'conversation.tag_removed',
  'conversation.follow_up_set',
  'conversation.follow_up_due',
  'conversation.follow_up_cancelled',
  'conversation.follow_up_completed',
];

const eventCursorSchema = z.tuple([z.uuid()]);

const activityType = sql<ConversationActivity['type']>`case
  when type = 'conversation.assigned' and data->>'assigneeId' is null then 'unassigned'
  when type = 'conversation.status_changed' and data->>'status' = 'open' then 'reopened'
  when type = 'conversation.status_changed' then data->>'status'
  else split_part(type, '.', 2)
end`;

const assigneeId = sql<string | null>`(data->>'assigneeId')::uuid`;

/** Newest first; each further page goes back in time. */
export async function selectActivityPage(
  context: Context,
  conversationId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ConversationActivity>> {
  let query = context.database
    .selectFrom('domainEvents')
    .select([
      'id',
      activityType.as('type'),
      'actorType',
      'actorId',
      domainEventActorName.as('actorName'),
      assigneeId.as('assigneeId'),
      sql<string | null>`(select name from members where members.id = ${assigneeId})`.as('assigneeName'),
      sql<string | null>`(select name from tags where tags.id = (data->>'tagId')::uuid)`.as('tagName'),
      sql<Date | null>`(data->>'followUpAt')::timestamptz`.as('followUpAt'),
      'occurredAt',
    ])
    .where('companyId', '=', context.companyId)
    .where('entityId', '=', conversationId)
    .where(sql<boolean>`type = any(${ACTIVITY_EVENT_TYPES})`)
    .orderBy('sequence', 'desc');
  if (cursor) {
    const [eventId] = decodeCursor(cursor, eventCursorSchema);
    query = query.where(sql<boolean>`sequence < (select sequence from domain_events where id = ${eventId})`);
  }
  return createPage(await query.limit(limit + 1).execute(), limit, ({ id }) => [id]);
}
