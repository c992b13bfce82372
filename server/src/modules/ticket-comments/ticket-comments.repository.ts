import { type Insertable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { precompileColumns } from '../../infrastructure/database/precompile-columns.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import type { DB, TicketComments } from '../../infrastructure/database/schema.generated.ts';
import { buildAuthorName } from '../../infrastructure/events/actor-name.repository.ts';
import { createPage, decodeSequenceCursor, type Page } from '../../infrastructure/http/pagination.ts';
import { attachmentsColumn } from '../files/files.repository.ts';
import type { Mention } from '../mentions/mentions.schemas.ts';
import type { CommentQuery, TicketComment } from './ticket-comments.schemas.ts';

type NewCommentRow = Omit<Insertable<TicketComments>, 'companyId'>;
type CommentPageInput = Pick<TicketComment, 'ticketId' | 'visibility'> & { cursorSequence?: number };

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

function buildCommentQuery(context: QueryContext): SelectQueryBuilder<DB, 'ticketComments', TicketComment> {
  return context.database
    .selectFrom('ticketComments')
    .select(commentColumns)
    .where('companyId', '=', context.companyId);
}

const commentQuery = new PreparedQuery((context, { commentId }: Placeholders<{ commentId: string }>) =>
  buildCommentQuery(context).where('id', '=', commentId),
);

export function findComment(context: Context, commentId: string): Promise<TicketComment | undefined> {
  return commentQuery.executeTakeFirst(context, { commentId });
}

const pageQuery = new PreparedQuery((context, input: Placeholders<CommentPageInput>, limit: number) => {
  const query = buildCommentQuery(context)
    .where('ticketId', '=', input.ticketId)
    .where('visibility', '=', input.visibility)
    .orderBy('sequence', 'desc')
    .limit(sql.lit(limit + 1));
  return input.cursorSequence ? query.where('sequence', '<', input.cursorSequence) : query;
});

export async function selectCommentPage(
  context: Context,
  ticketId: string,
  { visibility, cursor, limit }: CommentQuery,
): Promise<Page<TicketComment>> {
  const input = { ticketId, visibility, cursorSequence: decodeSequenceCursor(cursor) };
  return createPage(await pageQuery.execute(context, input, limit), limit, ({ sequence }) => [sequence]);
}

const commentInsert = new PreparedQuery(({ database, companyId }, values: Placeholders<NewCommentRow>) =>
  database.insertInto('ticketComments').values({ ...values, companyId }),
);

/** See `deferQuery`. */
export function insertComment(context: Context, comment: TicketComment): void {
  const { id, ticketId, visibility, sequence, authorId, body, mentions, attachments, createdAt } = comment;
  commentInsert.executeDeferred(context, {
    id,
    ticketId,
    visibility,
    sequence,
    authorId,
    body,
    createdAt,
    mentions: JSON.stringify(mentions),
    attachments: JSON.stringify(attachments),
  });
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
