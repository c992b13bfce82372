import { uploadFiles } from '@/domains/attachments/uploads.service';
import {
  createNote,
  deleteNote,
  type Note,
  type NoteChanges,
  type NoteSummary,
  updateNote,
} from '@/infrastructure/api/generated';
import { zNote } from '@/infrastructure/api/generated/zod.gen';
import { runMutation, updateQueries, updateQuery } from '@/infrastructure/cache/optimistic-mutation';
import type { Page } from '@/infrastructure/cache/paginated-query';
import { invalidateQueries } from '@/infrastructure/cache/query-registry';
import type { OutboxKind } from '@/infrastructure/outbox/outbox-entry';
import {
  createNoteListQuery,
  getParentParams,
  NOTE_LIST_KEY_PREFIX,
  NOTE_SUMMARY_KEY_PREFIX,
  type NoteParent,
} from './note-queries';

export type NotePayload = NoteParent & Pick<Note, 'body'>;

function excludeNote(notes: Note[], note: Note): Note[] {
  return notes.filter(({ id }) => id !== note.id);
}

function cacheCreatedNote(note: Note): void {
  const endUpdate = updateQuery(createNoteListQuery(note), (page) => ({
    ...page,
    items: [note, ...excludeNote(page.items, note)],
  }));
  endUpdate(true);
  invalidateQueries({ resource: 'contact_notes', id: note.contactId });
}

export const noteOutboxKind: OutboxKind<NotePayload> = {
  name: 'note',
  payloadSchema: zNote.pick({ contactId: true, conversationId: true, body: true }),
  sendEntry: async ({ id, payload, files }) => {
    const storageKeys = await uploadFiles(files);
    const { data: note } = await createNote({
      body: { id, body: payload.body, storageKeys, ...getParentParams(payload) },
    });
    cacheCreatedNote(note);
  },
};

/** Shows `replacements` in place of `note` in every cached list and summary while `request` is in flight. */
async function replaceNote(note: Note, replacements: Note[], request: Promise<{ data: unknown }>): Promise<void> {
  await runMutation({
    request,
    changes: { resource: 'contact_notes', id: note.contactId },
    optimisticUpdates: [
      ...updateQueries<Page<Note>>(NOTE_LIST_KEY_PREFIX + note.contactId, (page) => ({
        ...page,
        items: page.items.flatMap((item) => (item.id === note.id ? replacements : item)),
      })),
      ...updateQueries<NoteSummary>(NOTE_SUMMARY_KEY_PREFIX + note.contactId, (summary) => ({
        ...summary,
        pinnedNotes: [
          ...replacements.filter(({ isPinned }) => isPinned),
          ...excludeNote(summary.pinnedNotes, note),
        ].sort((first, second) => second.createdAt.localeCompare(first.createdAt)),
      })),
    ],
  });
}

export function changeNote(note: Note, changes: NoteChanges): Promise<void> {
  return replaceNote(note, [{ ...note, ...changes }], updateNote({ path: { noteId: note.id }, body: changes }));
}

export function removeNote(note: Note): Promise<void> {
  return replaceNote(note, [], deleteNote({ path: { noteId: note.id } }));
}

export function getNoteDraftKey({ contactId, conversationId }: NoteParent): string {
  return `note:${conversationId ?? contactId}`;
}

export function getNoteEditDraftKey(note: Note): string {
  return `note-edit:${note.id}`;
}
