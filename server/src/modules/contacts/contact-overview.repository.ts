import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import { buildUndoableMergeQuery } from '../contact-merges/contact-merges.repository.ts';
import { buildParentFilter } from '../notes/notes.repository.ts';
import type { ContactOverview } from './contact-activity.schemas.ts';

type OverviewRow = Omit<ContactOverview, 'nextFollowUp'> & {
  nextFollowUp: { conversationId: string; followUpAt: string; assigneeName: string | null } | null;
};

// MATERIALIZED keeps the company-wide partial indexes on follow-ups and unverified emails out of the plan.
const overviewQuery = new PreparedQuery(
  (context, { contactId }: Placeholders<{ contactId: string }>) => sql<OverviewRow>`
    with own_conversations as materialized (
      select id, status, follow_up_at, assignee_id from conversations where contact_id = ${contactId}
    ), own_identities as materialized (
      select channel, unverified_email from contact_identities where contact_id = ${contactId}
    )
    select
      (select count(*)::integer from own_conversations) as conversation_count,
      (select count(*)::integer from notes where ${buildParentFilter({ contactId, conversationId: null })}) as note_count,
      (
        select count(*)::integer from contacts colleague
        where company_id = contacts.company_id and id <> contacts.id and deleted_at is null and org is not null
          and normalize_search_text(org) = normalize_search_text(contacts.org)
      ) as colleague_count,
      array(select distinct channel::text from own_identities) as channels,
      array(
        select unverified_email from own_identities where unverified_email is not null
        except select value from contact_addresses where contact_id = contacts.id
      ) as unverified_emails,
      (
        select json_build_object(
          'conversationId', id, 'followUpAt', follow_up_at,
          'assigneeName', (select name from members where id = own_conversations.assignee_id)
        )
        from own_conversations where follow_up_at is not null and status <> 'closed'
        order by follow_up_at limit 1
      ) as next_follow_up,
      (
        select json_build_object('id', id, 'sourceName', source_name)
        from (${buildUndoableMergeQuery(context, contactId)}) undoable_merge
      ) as undoable_merge
    from contacts where company_id = ${context.companyId} and id = ${contactId}
  `,
);

export async function findContactOverview(context: Context, contactId: string): Promise<ContactOverview | undefined> {
  const overview = await overviewQuery.executeTakeFirst(context, { contactId });
  if (!overview) return undefined;

  const { nextFollowUp } = overview;
  return {
    ...overview,
    nextFollowUp: nextFollowUp && { ...nextFollowUp, followUpAt: new Date(nextFollowUp.followUpAt) },
  };
}
