import type { Note } from '@/infrastructure/api/generated';
import { type PaginatedQueryResult, usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useOutboxEntries } from '@/infrastructure/outbox/outbox.store';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { createNoteListQuery, createNoteSummaryQuery, type NoteParent } from '../note-queries';
import { noteOutboxKind, type NotePayload } from '../notes.service';

type NoteHeading = 'pinned' | 'conversation' | 'contact';

export type NoteRow =
  | { type: 'heading'; id: NoteHeading }
  | { type: 'note'; id: string; note: Note }
  | { type: 'unsent'; id: string; entry: OutboxEntry<NotePayload> }
  | { type: 'next_page'; id: 'next_page' };

export interface NoteRowsResult {
  query: PaginatedQueryResult<Note>;
  rows: NoteRow[];
  isLoadingPinnedNotes: boolean;
}

function createNoteRow(note: Note): NoteRow {
  return { type: 'note', id: note.id, note };
}

function createSection(heading: NoteHeading, rows: NoteRow[]): NoteRow[] {
  return rows.length > 0 ? [{ type: 'heading', id: heading }, ...rows] : [];
}

function belongsToParent(payload: NotePayload, parent: NoteParent): boolean {
  return parent.conversationId
    ? payload.conversationId === parent.conversationId
    : payload.contactId === parent.contactId;
}

/** Pinned notes come first. A conversation's notes read like a thread; a contact's start with the newest. */
export function useNoteRows(parent: NoteParent): NoteRowsResult {
  const query = usePaginatedQuery(createNoteListQuery(parent));
  const summaryQuery = useQuery(createNoteSummaryQuery(parent));
  const pinnedNotes = summaryQuery.data?.pinnedNotes ?? [];
  const entries = useOutboxEntries(noteOutboxKind);
  const notes = query.data?.items ?? [];

  const noteRows = notes.filter((note) => !pinnedNotes.some(({ id }) => id === note.id)).map(createNoteRow);
  const unsentRows = entries
    .filter((entry) => belongsToParent(entry.payload, parent) && !notes.some(({ id }) => id === entry.id))
    .map((entry): NoteRow => ({ type: 'unsent', id: entry.id, entry }));
  const newestFirstRows = [...unsentRows.reverse(), ...noteRows];
  if (query.data?.nextCursor) newestFirstRows.push({ type: 'next_page', id: 'next_page' });

  const mainSection = parent.conversationId
    ? createSection('conversation', newestFirstRows.reverse())
    : createSection('contact', newestFirstRows);
  return {
    query,
    rows: [...createSection('pinned', pinnedNotes.map(createNoteRow)), ...mainSection],
    isLoadingPinnedNotes: !summaryQuery.data && !summaryQuery.error,
  };
}
