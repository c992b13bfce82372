import {
  type Contact,
  listContacts,
  type MessageMatch,
  type NoteMatch,
  searchMessages,
  searchNotes,
} from '@/infrastructure/api/generated';
import { definePaginatedQuery, type Page, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';

const SECTION_ITEM_COUNT = 3;

export interface SearchOverview {
  contacts: Page<Contact>;
  messages: Page<MessageMatch>;
  notes: Page<NoteMatch>;
}

async function fetchSearchOverview(term: string): Promise<{ data: SearchOverview }> {
  const [contacts, messages, notes] = await Promise.all([
    listContacts({ query: { search: term, limit: SECTION_ITEM_COUNT } }),
    searchMessages({ query: { term, limit: SECTION_ITEM_COUNT } }),
    searchNotes({ query: { term, limit: SECTION_ITEM_COUNT } }),
  ]);
  return { data: { contacts: contacts.data, messages: messages.data, notes: notes.data } };
}

// No query here depends on conversations: every message in a busy inbox would repeat the search.
export function createSearchOverviewQuery(term: string): Query<SearchOverview> {
  return {
    key: `search-overview:${term}`,
    dependsOn: [{ resource: 'contact' }, { resource: 'contact_notes' }],
    fetchData: () => fetchSearchOverview(term),
  };
}

export function createMessageSearchQuery(term: string, conversationId?: string): PaginatedQuery<MessageMatch> {
  return definePaginatedQuery({
    key: `search-messages:${conversationId ?? 'all'}:${term}`,
    dependsOn: [{ resource: 'contact' }],
    fetchPage: (pageQuery) => searchMessages({ query: { ...pageQuery, term, conversationId } }),
  });
}

export function createNoteSearchQuery(term: string): PaginatedQuery<NoteMatch> {
  return definePaginatedQuery({
    key: `search-notes:${term}`,
    dependsOn: [{ resource: 'contact' }, { resource: 'contact_notes' }],
    fetchPage: (pageQuery) => searchNotes({ query: { ...pageQuery, term } }),
  });
}
