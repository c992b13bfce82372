import { type Context, getActorMemberId, type RequestContext } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import type { Page } from '../../infrastructure/http/pagination.ts';
import { findVisibleContactId, findVisibleContactIdForShare } from '../contacts/surviving-contact.repository.ts';
import { getConversationRow } from '../conversations/conversations.service.ts';
import { attachFiles } from '../files/attachments.service.ts';
import { hasInboxAccess } from '../members/members.policy.ts';
import type { Mention } from '../mentions/mentions.schemas.ts';
import { listMentionedMemberIds, resolveMentions } from '../mentions/mentions.service.ts';
import { deleteNotifications, updateNotificationPreviews } from '../notifications/notifications.service.ts';
import { emitNotesChanged } from './notes.events.ts';
import { assertCanDeleteNote, assertIsAuthor } from './notes.policy.ts';
import {
  countNotes,
  deleteNoteRow,
  findNote,
  findNoteForUpdate,
  insertNote,
  selectNotePage,
  selectPinnedNotes,
  updateNoteRow,
} from './notes.repository.ts';
import type {
  NewNote,
  Note,
  NoteChanges,
  NoteParent,
  NoteParentInput,
  NoteQuery,
  NoteSummary,
} from './notes.schemas.ts';

async function getNoteParent(
  context: Context,
  { contactId, conversationId }: NoteParentInput,
  findContactId = findVisibleContactId,
): Promise<NoteParent> {
  if (conversationId && !contactId) {
    const conversation = await getConversationRow(context, conversationId);
    return { contactId: conversation.contactId, conversationId };
  }
  if (contactId && !conversationId) {
    return { contactId: requireRecord(await findContactId(context, contactId), 'Contact'), conversationId: null };
  }
  throw new ApiError('invalid_input', 'Exactly one of contactId and conversationId is required.');
}

function recordNewMentions(context: Context, note: Note, previousMentions?: Mention[]): void {
  const { id, contactId, conversationId, mentions } = note;
  const memberIds = listMentionedMemberIds(mentions, previousMentions);
  if (memberIds.length === 0) return;
  recordDomainEvent(context, {
    type: 'note.members_mentioned',
    entityId: id,
    data: { contactId, conversationId, memberIds },
  });
}

async function getRetriedNote(context: Context, noteId: string, parent: NoteParent): Promise<Note> {
  const note = await findNote(context, noteId);
  const hasSameParent = note?.contactId === parent.contactId && note.conversationId === parent.conversationId;
  if (!hasSameParent || note.authorId !== getActorMemberId(context)) {
    throw new ApiError('id_conflict', 'The id belongs to another note.');
  }
  return note;
}

export async function listNotes(context: Context, query: NoteQuery): Promise<Page<Note>> {
  return selectNotePage(context, await getNoteParent(context, query), query);
}

export async function getNoteSummary(context: Context, parentInput: NoteParentInput): Promise<NoteSummary> {
  const parent = await getNoteParent(context, parentInput);
  const [noteCount, pinnedNotes] = await Promise.all([
    countNotes(context, parent),
    selectPinnedNotes(context, parent.contactId),
  ]);
  return { noteCount, pinnedNotes };
}

export async function createNote(context: Context, newNote: NewNote): Promise<Note> {
  const parent = await getNoteParent(context, newNote, findVisibleContactIdForShare);
  const note = await insertNote(context, {
    id: newNote.id,
    contactId: parent.conversationId ? null : parent.contactId,
    conversationId: parent.conversationId,
    authorId: getActorMemberId(context),
    body: newNote.body,
    mentions: JSON.stringify(await resolveMentions(context, newNote.body, hasInboxAccess)),
  });
  if (!note) return getRetriedNote(context, newNote.id, parent);

  recordDomainEvent(context, { type: 'note.created', entityId: note.id, data: parent });
  recordNewMentions(context, note);
  emitNotesChanged(context, note);

  const attachments = await attachFiles(context, { holderType: 'note', holderId: note.id }, newNote.storageKeys);
  if (attachments.length === 0) return note;
  return updateNoteRow(context, note.id, { attachments: JSON.stringify(attachments) });
}

async function editNoteBody(context: RequestContext, note: Note, body: string): Promise<Note> {
  assertIsAuthor(context, note);
  if (body === note.body) return note;
  const mentions = JSON.stringify(await resolveMentions(context, body, hasInboxAccess));
  const editedNote = await updateNoteRow(context, note.id, { body, mentions, editedAt: context.clock.now() });
  await updateNotificationPreviews(context, note.id, body);
  recordNewMentions(context, editedNote, note.mentions);
  return editedNote;
}

/** Any agent pins and unpins; only the author changes the text. */
export async function updateNote(
  context: RequestContext,
  noteId: string,
  { body, isPinned }: NoteChanges,
): Promise<Note> {
  let note = requireRecord(await findNoteForUpdate(context, noteId), 'Note');
  if (body !== undefined) note = await editNoteBody(context, note, body);
  if (isPinned !== undefined) note = await updateNoteRow(context, noteId, { isPinned });
  emitNotesChanged(context, note);
  return note;
}

export async function deleteNote(context: RequestContext, noteId: string): Promise<void> {
  const note = requireRecord(await findNoteForUpdate(context, noteId), 'Note');
  assertCanDeleteNote(context, note);
  await deleteNoteRow(context, noteId);
  await deleteNotifications(context, { sourceId: noteId });
  emitNotesChanged(context, note);
}
