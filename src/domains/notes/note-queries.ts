import { getNoteSummary, listNotes, type Note, type NoteSummary } from '@/infrastructure/api/generated';
import { zNote, zNoteSummary } from '@/infrastructure/api/generated/zod.gen';
import { definePaginatedQuery, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query, ResourceReference } from '@/infrastructure/cache/query';

export const NOTE_LIST_KEY_PREFIX = 'notes:';
export const NOTE_SUMMARY_KEY_PREFIX = 'note-summary:';

/** One conversation with the contact, or the contact itself when `conversationId` is null. */
export type NoteParent = Pick<Note, 'contactId' | 'conversationId'>;

/** The API takes exactly one of the two ids. */
export function getParentParams({
  contactId,
  conversationId,
}: NoteParent): { conversationId: string } | { contactId: string } {
  return conversationId ? { conversationId } : { contactId };
}

// The contact comes first, so that a key prefix selects every query that shows the contact's pinned notes.
function getParentKey({ contactId, conversationId }: NoteParent): string {
  return `${contactId}:${conversationId ?? 'all'}`;
}

function listDependencies({ contactId }: NoteParent): ResourceReference[] {
  return [{ resource: 'contact_notes', id: contactId }];
}

export function createNoteListQuery(parent: NoteParent): PaginatedQuery<Note> {
  return definePaginatedQuery({
    key: NOTE_LIST_KEY_PREFIX + getParentKey(parent),
    dependsOn: listDependencies(parent),
    fetchPage: (pageQuery) => listNotes({ query: { ...pageQuery, ...getParentParams(parent) } }),
    persistItemSchema: zNote,
  });
}

export function createNoteSummaryQuery(parent: NoteParent): Query<NoteSummary> {
  return {
    key: NOTE_SUMMARY_KEY_PREFIX + getParentKey(parent),
    dependsOn: listDependencies(parent),
    fetchData: () => getNoteSummary({ query: getParentParams(parent) }),
    persistSchema: zNoteSummary,
  };
}
