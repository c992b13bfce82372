import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { buildOpaqueParameter } from '../../infrastructure/database/opaque-parameter.repository.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import type { Mention } from '../mentions/mentions.schemas.ts';
import type { ChatThreadRow } from './chat-threads.repository.ts';

export interface UnnotifiedMessage {
  id: string;
  sequence: number;
  authorId: string | null;
  authorName: string | null;
  preview: string;
  mentions: Mention[];
  createdAt: Date;
}

export interface Recipient {
  memberId: string;
  lastReadSequence: number;
  isMuted: boolean;
}

const unnotifiedMessagesQuery = new PreparedQuery((context, thread: Placeholders<ChatThreadRow>) =>
  context.database
    .selectFrom('chatMessages')
    .select(['id', 'sequence', 'authorId', 'createdAt'])
    .select([
      sql<string | null>`(select name from members where members.id = author_id)`.as('authorName'),
      sql<string>`coalesce(nullif(body, ''), attachments -> 0 ->> 'name', '')`.as('preview'),
      sql<Mention[]>`mentions`.as('mentions'),
    ])
    .where('companyId', '=', context.companyId)
    .where('threadId', '=', thread.id)
    .where('sequence', '>', buildOpaqueParameter(thread.lastNotifiedSequence, 'integer'))
    .where('sequence', '<=', buildOpaqueParameter(thread.lastSequence, 'integer'))
    .where(sql<boolean>`type not in ('call', 'activity') and deleted_at is null`)
    .orderBy('sequence'),
);

/** Oldest first. */
export function selectUnnotifiedMessages(context: Context, thread: ChatThreadRow): Promise<UnnotifiedMessage[]> {
  return unnotifiedMessagesQuery.execute(context, thread);
}

const recipientsQuery = new PreparedQuery((context, { threadId }: Placeholders<{ threadId: string }>) =>
  context.database
    .selectFrom('chatThreadMembers')
    .select(['memberId', 'lastReadSequence', 'isMuted'])
    .where('companyId', '=', context.companyId)
    .where('threadId', '=', threadId),
);

export function selectRecipients(context: Context, threadId: string): Promise<Recipient[]> {
  return recipientsQuery.execute(context, { threadId });
}
