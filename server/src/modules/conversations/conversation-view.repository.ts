import { type SelectQueryBuilder, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import { hideJoinedTables } from '../../infrastructure/database/hide-joined-tables.ts';
import { precompileColumns } from '../../infrastructure/database/precompile-columns.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { AttachmentKind } from '../files/files.schemas.ts';
import type { Conversation, ConversationDetail } from './conversations.schemas.ts';

const lastMessageAttachmentKind = sql<AttachmentKind | null>`last_message.attachments -> 0 ->> 'kind'`;

const lastMessagePreview = sql<string>`left(last_message.body, 140)`;

const lastReadSequence = sql<number>`coalesce(conversation_reads.last_read_sequence, 0)`;

const unreadCount = sql<number>`conversations.inbound_count - coalesce(conversation_reads.read_inbound_count, 0)`;

const isMarkedUnread = sql<boolean>`coalesce(conversation_reads.is_marked_unread, false)`;

const waitingSince = sql<Date | null>`case when conversations.status <> 'closed' then conversations.waiting_since end`;

const unreadBy = sql<string[]>`array(
  select reader.id from members reader
  left join conversation_reads state on state.conversation_id = conversations.id and state.member_id = reader.id
  where reader.company_id = conversations.company_id and reader.status = 'active' and reader.role >= 'agent'
    and (coalesce(state.last_read_sequence, 0) < conversations.last_inbound_sequence or state.is_marked_unread)
)`;

const linkedTicket = sql<Conversation['linkedTicket']>`(
  select json_build_object('id', tickets.id, 'number', tickets.number, 'status', tickets.status)
  from ticket_links join tickets on tickets.id = ticket_links.ticket_id
  where ticket_links.conversation_id = conversations.id and tickets.status <> 'closed'
  order by tickets.number desc limit 1
)`;

const conversationColumns = precompileColumns([
  'conversations.id',
  'conversations.channel',
  'conversations.channelId',
  'conversations.replyWindowEndsAt',
  'conversations.status',
  'conversations.contactId',
  'contacts.name as contactName',
  'contacts.org as contactOrg',
  'conversations.assigneeId',
  sql<string | null>`(select name from members where members.id = conversations.assignee_id)`.as('assigneeName'),
  'conversations.tagIds',
  linkedTicket.as('linkedTicket'),
  'conversations.followUpAt',
  'conversations.isFollowUpConditional',
  waitingSince.as('waitingSince'),
  'conversations.lastMessageAt',
  lastMessagePreview.as('lastMessagePreview'),
  lastMessageAttachmentKind.as('lastMessageAttachmentKind'),
  'lastMessage.direction as lastMessageDirection',
  'lastMessage.authorId as lastMessageAuthorId',
  'lastMessage.failureReason as lastMessageFailureReason',
  'conversations.lastSequence',
  lastReadSequence.as('lastReadSequence'),
  unreadCount.as('unreadCount'),
  isMarkedUnread.as('isMarkedUnread'),
]);

/** Selects the company's conversations as the actor sees them, with the actor's own read state. */
export function buildConversationViewQuery(
  context: QueryContext,
): SelectQueryBuilder<DB, 'conversations', Conversation> {
  const query = context.database
    .selectFrom('conversations')
    .innerJoin('contacts', 'contacts.id', 'conversations.contactId')
    .innerJoin('customerMessages as lastMessage', (join) =>
      join
        .onRef('lastMessage.conversationId', '=', 'conversations.id')
        .onRef('lastMessage.sequence', '=', 'conversations.lastSequence'),
    )
    .leftJoin('conversationReads', (join) =>
      join
        .onRef('conversationReads.conversationId', '=', 'conversations.id')
        .on('conversationReads.memberId', '=', context.actor.id),
    )
    .select(conversationColumns)
    .where('conversations.companyId', '=', context.companyId);
  return hideJoinedTables<'conversations', Conversation>(query);
}

const detailQuery = new PreparedQuery((context, { conversationId }: Placeholders<{ conversationId: string }>) =>
  buildConversationViewQuery(context)
    .innerJoin('contactIdentities', 'contactIdentities.id', 'conversations.identityId')
    .select(['contactIdentities.unverifiedEmail', unreadBy.as('unreadBy')])
    .where('conversations.id', '=', conversationId)
    .where('conversations.isContactDeleted', 'is', false),
);

export function findConversationDetail(
  context: RequestContext,
  conversationId: string,
): Promise<ConversationDetail | undefined> {
  return detailQuery.executeTakeFirst(context, { conversationId });
}
