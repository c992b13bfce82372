import { type Insertable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { precompileColumns } from '../../infrastructure/database/precompile-columns.ts';
import type { DB, TicketComments } from '../../infrastructure/database/schema.generated.ts';
import { buildAuthorName } from '../../infrastructure/events/actor-name.repository.ts';
import { createPage, decodeCursor, type Page, sequenceCursorSchema } from '../../infrastructure/http/pagination.ts';
import { attachmentsColumn } from '../files/files.repository.ts';
import type { Mention } from '../mentions/mentions.schemas.ts';
import type { CommentQuery, TicketComment } from './ticket-comments.schemas.ts';

const commentColumns = precompileColumns([
  'id',
  'ticketId',
  'visibility',
  'sequence',
  'version',
  'authorId',
  buildAuthorName(
    sql`ticket_comments.author_id`,
    sql`entity_id = ticket_comments.ticket_id and data ->> 'commentId' = ticket_comments.id::text`,
  ).as('authorName'),
  'body',
  sql<Mention[]>`mentions`.as('mentions'),
  attachmentsColumn,
  'createdAt',
  'deletedAt',
]);

function buildCommentQuery(context: Context): SelectQueryBuilder<DB, 'ticketComments', TicketComment> {
  return context.database
    .selectFrom('ticketComments')
    .select(commentColumns)
    .where('companyId', '=', context.companyId);
}

export function findComment(context: Context, commentId: string): Promise<TicketComment | undefined> {
  return buildCommentQuery(context).where('id', '=', commentId).executeTakeFirst();
}

export async function selectCommentPage(
  context: Context,
  ticketId: string,
  { visibility, cursor, limit }: CommentQuery,
): Promise<Page<TicketComment>> {
  let query = buildCommentQuery(context)
    .where('ticketId', '=', ticketId)
    .where('visibility', '=', visibility)
    .orderBy('sequence', 'desc');
  if (cursor) query = query.where('sequence', '<', decodeCursor(cursor, sequenceCursorSchema)[0]);
  return createPage(await query.limit(limit + 1).execute(), limit, ({ sequence }) => [sequence]);
}

export function insertComment(
  context: Context,
  values: Omit<Insertable<TicketComments>, 'companyId' | 'createdAt'>,
): Promise<TicketComment> {
  return context.database
    .insertInto('ticketComments')
    .values({ ...values, companyId: context.companyId, createdAt: context.clock.now() })
    .returning(commentColumns)
    .executeTakeFirstOrThrow();
}

export function updateCommentAsDeleted(context: Context, commentId: string): Promise<TicketComment> {
  return context.database
    .updateTable('ticketComments')
    .set({ body: '', mentions: '[]', attachments: '[]', deletedAt: context.clock.now(), version: sql`version + 1` })
    .where('companyId', '=', context.companyId)
    .where('id', '=', commentId)
    .returning(commentColumns)
    .executeTakeFirstOrThrow();
}
