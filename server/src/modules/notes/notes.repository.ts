import { type Insertable, type RawBuilder, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { DB, Notes } from '../../infrastructure/database/schema.generated.ts';
import { buildAuthorName } from '../../infrastructure/events/actor-name.repository.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import { attachmentsColumn } from '../files/files.repository.ts';
import type { Mention } from '../mentions/mentions.schemas.ts';
import type { Note, NoteParent } from './notes.schemas.ts';

const MAX_PINNED_NOTE_COUNT = 100;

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
export function buildParentFilter({ contactId, conversationId }: NoteParent): RawBuilder<boolean> {
  if (conversationId) return sql`notes.conversation_id = ${conversationId}`;
  return sql`(notes.contact_id = ${contactId}
    or notes.conversation_id = any(array(select id from conversations where contact_id = ${contactId})))`;
}

function buildNoteQuery(context: Context): SelectQueryBuilder<DB, 'notes', Note> {
  return context.database.selectFrom('notes').select(noteColumns).where('companyId', '=', context.companyId);
}

export function buildNoteListQuery(context: Context, parent: NoteParent): SelectQueryBuilder<DB, 'notes', Note> {
  return buildNoteQuery(context).where(buildParentFilter(parent)).orderBy('createdAt', 'desc').orderBy('id', 'desc');
}

export function findNote(context: Context, noteId: string): Promise<Note | undefined> {
  return buildNoteQuery(context).where('id', '=', noteId).executeTakeFirst();
}

export function findNoteForUpdate(context: Context, noteId: string): Promise<Note | undefined> {
  return buildNoteQuery(context).where('id', '=', noteId).forUpdate().executeTakeFirst();
}

export async function selectNotePage(
  context: Context,
  parent: NoteParent,
  { cursor, limit }: PageQuery,
): Promise<Page<Note>> {
  let query = buildNoteListQuery(context, parent);
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, timeCursorSchema);
    query = query.where(sql<boolean>`(created_at, id) < (${createdAt}, ${id})`);
  }
  return createPage(await query.limit(limit + 1).execute(), limit, ({ createdAt, id }) => [createdAt, id]);
}

export function selectPinnedNotes(context: Context, contactId: string): Promise<Note[]> {
  return buildNoteListQuery(context, { contactId, conversationId: null })
    .where(sql<boolean>`is_pinned`)
    .limit(MAX_PINNED_NOTE_COUNT)
    .execute();
}

export async function countNotes(context: Context, parent: NoteParent): Promise<number> {
  const { noteCount } = await context.database
    .selectFrom('notes')
    .select(sql<number>`count(*)::integer`.as('noteCount'))
    .where('companyId', '=', context.companyId)
    .where(buildParentFilter(parent))
    .executeTakeFirstOrThrow();
  return noteCount;
}

/** Returns undefined when the id exists, also when a concurrent retry has just inserted it. */
export function insertNote(
  context: Context,
  values: Omit<Insertable<Notes>, 'companyId' | 'createdAt'>,
): Promise<Note | undefined> {
  return context.database
    .insertInto('notes')
    .values({ ...values, companyId: context.companyId, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning(noteColumns)
    .executeTakeFirst();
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
