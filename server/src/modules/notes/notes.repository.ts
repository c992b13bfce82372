import { type Insertable, type RawBuilder, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import {
  type Operand,
  type Placeholders,
  PreparedQuery,
  type QueryContext,
} from '../../infrastructure/database/prepared-query.ts';
import type { DB, Notes } from '../../infrastructure/database/schema.generated.ts';
import { buildAuthorName } from '../../infrastructure/events/actor-name.repository.ts';
import {
  createPage,
  decodeKeysetCursor,
  type KeysetCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import { attachmentsColumn } from '../files/files.repository.ts';
import type { Mention } from '../mentions/mentions.schemas.ts';
import type { Note, NoteParent } from './notes.schemas.ts';

const MAX_PINNED_NOTE_COUNT = 100;

interface ParentOperands {
  contactId: Operand<string>;
  conversationId?: Operand<string> | null;
}

interface ParentInput {
  contactId: string;
  conversationId?: string;
}

type NewNoteRow = Omit<Insertable<Notes>, 'companyId' | 'createdAt'>;

const noteColumns = [
  'id',
  sql<string>`coalesce(contact_id, (select contact_id from conversations where id = notes.conversation_id))`.as(
    'contactId',
  ),
  'conversationId',
  'authorId',
  buildAuthorName(sql`notes.author_id`, sql`entity_id = notes.id and type = 'note.created'`).as('authorName'),
  'body',
  sql<Mention[]>`mentions`.as('mentions'),
  attachmentsColumn,
  'isPinned',
  'createdAt',
  'editedAt',
] as const;

/** A contact's notes include those of its conversations. */
export function buildParentFilter({ contactId, conversationId }: ParentOperands): RawBuilder<boolean> {
  if (conversationId) return sql`notes.conversation_id = ${conversationId}`;
  return sql`(notes.contact_id = ${contactId}
    or notes.conversation_id = any(array(select id from conversations where contact_id = ${contactId})))`;
}

function buildNoteQuery(context: QueryContext): SelectQueryBuilder<DB, 'notes', Note> {
  return context.database.selectFrom('notes').select(noteColumns).where('companyId', '=', context.companyId);
}

export function buildNoteListQuery(
  context: QueryContext,
  parent: ParentOperands,
): SelectQueryBuilder<DB, 'notes', Note> {
  return buildNoteQuery(context).where(buildParentFilter(parent)).orderBy('createdAt', 'desc').orderBy('id', 'desc');
}

export function findNote(context: Context, noteId: string): Promise<Note | undefined> {
  return buildNoteQuery(context).where('id', '=', noteId).executeTakeFirst();
}

export function findNoteForUpdate(context: Context, noteId: string): Promise<Note | undefined> {
  return buildNoteQuery(context).where('id', '=', noteId).forUpdate().executeTakeFirst();
}

const pageQuery = new PreparedQuery((context, input: Placeholders<ParentInput & KeysetCursor<Date>>, limit: number) => {
  const query = buildNoteListQuery(context, input).limit(sql.lit(limit + 1));
  return input.cursorId
    ? query.where(sql<boolean>`(created_at, id) < (${input.cursorValue}, ${input.cursorId})`)
    : query;
});

export async function selectNotePage(
  context: Context,
  { contactId, conversationId }: NoteParent,
  { cursor, limit }: PageQuery,
): Promise<Page<Note>> {
  const input = {
    contactId,
    conversationId: conversationId ?? undefined,
    ...decodeKeysetCursor(cursor, timeCursorSchema),
  };
  return createPage(await pageQuery.execute(context, input, limit), limit, ({ createdAt, id }) => [createdAt, id]);
}

const pinnedNotesQuery = new PreparedQuery((context, { contactId }: Placeholders<{ contactId: string }>) =>
  buildNoteListQuery(context, { contactId })
    .where(sql<boolean>`is_pinned`)
    .limit(sql.lit(MAX_PINNED_NOTE_COUNT)),
);

export function selectPinnedNotes(context: Context, contactId: string): Promise<Note[]> {
  return pinnedNotesQuery.execute(context, { contactId });
}

const noteCountQuery = new PreparedQuery((context, parent: Placeholders<ParentInput>) =>
  context.database
    .selectFrom('notes')
    .select(sql<number>`count(*)::integer`.as('noteCount'))
    .where('companyId', '=', context.companyId)
    .where(buildParentFilter(parent)),
);

export async function countNotes(context: Context, { contactId, conversationId }: NoteParent): Promise<number> {
  const { noteCount } = await noteCountQuery.executeTakeFirstOrThrow(context, {
    contactId,
    conversationId: conversationId ?? undefined,
  });
  return noteCount;
}

const noteInsert = new PreparedQuery((context, values: Placeholders<NewNoteRow>) =>
  context.database
    .insertInto('notes')
    .values({ ...values, companyId: context.companyId, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning(noteColumns),
);

/** Returns undefined when the id exists, also when a concurrent retry has just inserted it. */
export function insertNote(context: Context, values: NewNoteRow): Promise<Note | undefined> {
  return noteInsert.executeTakeFirst(context, values);
}

export function updateNoteRow(context: Context, noteId: string, values: Updateable<Notes>): Promise<Note> {
  return context.database
    .updateTable('notes')
    .set(values)
    .where('companyId', '=', context.companyId)
    .where('id', '=', noteId)
    .returning(noteColumns)
    .executeTakeFirstOrThrow();
}

export async function deleteNoteRow(context: Context, noteId: string): Promise<void> {
  await context.database
    .deleteFrom('notes')
    .where('companyId', '=', context.companyId)
    .where('id', '=', noteId)
    .execute();
}
