import { z } from 'zod';
import {
  type Contact,
  type ContactDetail,
  type ContactField,
  type ContactOverview,
  getContact,
  getContactOverview,
  listContactFields,
  listContacts,
  type ListContactsData,
} from '@/infrastructure/api/generated';
import { zContact, zContactDetail, zContactField, zContactOverview } from '@/infrastructure/api/generated/zod.gen';
import { definePaginatedQuery, fetchAllItems, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query, ResourceReference } from '@/infrastructure/cache/query';

// The API's limit.
const MAX_SEARCH_LENGTH = 200;
// Rows are short, so one fling passes more of them than a default page holds.
const NEXT_PAGE_SIZE = 100;

export type ContactListFilter = Omit<NonNullable<ListContactsData['query']>, 'cursor' | 'limit'>;

export function createContactListQuery(listFilter: ContactListFilter): PaginatedQuery<Contact> {
  const search = listFilter.search?.slice(0, MAX_SEARCH_LENGTH);
  return definePaginatedQuery({
    key: `contacts:${JSON.stringify(listFilter)}`,
    dependsOn: [{ resource: 'contact' }],
    fetchPage: (pageQuery) => listContacts({ query: { ...listFilter, search, limit: NEXT_PAGE_SIZE, ...pageQuery } }),
    persistItemSchema: search ? undefined : zContact,
  });
}

export function createContactQuery(contactId: string): Query<ContactDetail> {
  return {
    key: `contact:${contactId}`,
    dependsOn: [{ resource: 'contact', id: contactId }],
    fetchData: () => getContact({ path: { contactId } }),
    persistSchema: zContactDetail,
  };
}

export function listContactActivityDependencies(contactId: string): ResourceReference[] {
  return [
    { resource: 'contact', id: contactId },
    { resource: 'contact_notes', id: contactId },
    { resource: 'conversation' },
  ];
}

export function createContactOverviewQuery(contactId: string): Query<ContactOverview> {
  return {
    key: `contact-overview:${contactId}`,
    dependsOn: listContactActivityDependencies(contactId),
    fetchData: () => getContactOverview({ path: { contactId } }),
    persistSchema: zContactOverview,
  };
}

/** The company's custom fields, in the order of their creation. */
export const contactFieldsQuery: Query<ContactField[]> = {
  key: 'contact-fields',
  dependsOn: [{ resource: 'contact_field' }],
  fetchData: () => fetchAllItems(() => listContactFields()),
  persistSchema: z.array(zContactField),
};
