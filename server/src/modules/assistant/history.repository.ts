import { type Insertable, type SelectQueryBuilder, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import type { AssistantMessages, DB } from '../../infrastructure/database/schema.generated.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  sequenceCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import { hasRole } from '../members/members.policy.ts';
import type { AssistantMessage, Exchange } from './assistant.schemas.ts';

export type MessageRow = AssistantMessage & { sequence: number; subjectIds: string[] };

const proposalsColumn = sql<AssistantMessage['proposals']>`(
  select coalesce(jsonb_agg(jsonb_build_object('id', id, 'status', status, 'action', action) order by sort_index), '[]')
  from assistant_proposals where message_id = assistant_messages.id
)`.as('proposals');

const hasNoContactSubject = sql<boolean>`not exists (
  select from assistant_messages answer join contacts on contacts.id = any(answer.subject_ids)
  where answer.exchange_id = assistant_messages.exchange_id
)`;

/** A member who has lost inbox access also loses the exchanges that hold customers' data. */
function buildOwnMessageQuery(context: RequestContext): SelectQueryBuilder<DB, 'assistantMessages', MessageRow> {
  return context.database
    .selectFrom('assistantMessages')
    .select(['id', 'memberId', 'role', 'text', 'isDictated', 'createdAt', 'sequence', 'subjectIds'])
    .select([sql<AssistantMessage['cards']>`cards`.as('cards'), proposalsColumn])
    .where('companyId', '=', context.companyId)
    .where('memberId', '=', context.actor.id)
    .$if(!hasRole(context.actor, 'agent'), (query) => query.where(hasNoContactSubject));
}

/** Newest first. */
export async function selectHistoryPage(
  context: RequestContext,
  { cursor, limit }: PageQuery,
): Promise<Page<MessageRow>> {
  let query = buildOwnMessageQuery(context).orderBy('sequence', 'desc');
  if (cursor) query = query.where('sequence', '<', decodeCursor(cursor, sequenceCursorSchema)[0]);
  return createPage(await query.limit(sql.lit(limit + 1)).execute(), limit, ({ sequence }) => [sequence]);
}

export async function findExchange(context: RequestContext, exchangeId: string): Promise<Exchange | undefined> {
  const query = buildOwnMessageQuery(context).where('exchangeId', '=', exchangeId).orderBy('role');
  const [question, answer] = await query.execute();
  return question && answer && { question, answer };
}

export async function insertMessages(
  { database, companyId, actor }: RequestContext,
  messages: Omit<Insertable<AssistantMessages>, 'companyId' | 'memberId'>[],
): Promise<void> {
  const rows = messages.map((message) => ({ ...message, companyId, memberId: actor.id }));
  await database.insertInto('assistantMessages').values(rows).execute();
}

export async function deleteOwnMessages({ database, companyId, actor }: RequestContext): Promise<void> {
  await database
    .deleteFrom('assistantMessages')
    .where('companyId', '=', companyId)
    .where('memberId', '=', actor.id)
    .execute();
}
