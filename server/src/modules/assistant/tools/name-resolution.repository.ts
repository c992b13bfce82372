import { sql } from 'kysely';
import type { RequestContext } from '../../../infrastructure/context.ts';
import { buildTextMatch } from '../../../infrastructure/search/text-match.repository.ts';
import type { ConversationReference } from '../cards.schemas.ts';
import type { NamedRecord } from '../proposals.schemas.ts';

/** Selects the active colleagues with a word in their name that starts with `name`. */
export function selectColleaguesByName(context: RequestContext, name: string, limit: number): Promise<NamedRecord[]> {
  return context.database
    .selectFrom('members')
    .select(['id', 'name'])
    .where('companyId', '=', context.companyId)
    .where('status', '=', 'active')
    .where('id', '<>', context.actor.id)
    .where(buildTextMatch(sql<string>`(' ' || normalize_search_text(name))`, ` ${name}`))
    .limit(limit)
    .execute();
}

/** Prefers a conversation that is not closed. */
export function findLatestConversation(
  context: RequestContext,
  contactId: string,
): Promise<Pick<ConversationReference, 'conversationId' | 'channel'> | undefined> {
  return context.database
    .selectFrom('conversations')
    .select(['id as conversationId', 'channel'])
    .where('companyId', '=', context.companyId)
    .where('contactId', '=', contactId)
    .orderBy(sql`status = 'closed'`)
    .orderBy('lastMessageAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}
