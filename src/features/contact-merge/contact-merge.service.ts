import { t } from 'i18next';
import { runContactAction } from '@/domains/contacts/contact-action.service';
import { undoMerge } from '@/domains/contacts/merge-undo.service';
import {
  type ContactDetail,
  type ContactDuplicate,
  type ContactOverview,
  dismissContactDuplicate,
  getContact,
  getContactOverview,
  listContactDuplicates,
  mergeContacts,
  type NewContactMerge,
} from '@/infrastructure/api/generated';
import { zContactDuplicate } from '@/infrastructure/api/generated/zod.gen';
import { runMutation, updateQuery } from '@/infrastructure/cache/optimistic-mutation';
import { definePaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';

export type MergeCandidate = ContactDetail & ContactOverview;

export interface MergePair {
  target: MergeCandidate;
  source: MergeCandidate;
}

export const duplicatesQuery = definePaginatedQuery<ContactDuplicate>({
  key: 'contact-duplicates',
  dependsOn: [{ resource: 'contact' }],
  fetchPage: (query) => listContactDuplicates({ query }),
  persistItemSchema: zContactDuplicate,
});

async function fetchCandidate(contactId: string): Promise<MergeCandidate> {
  const { data: contact } = await getContact({ path: { contactId } });
  const { data: overview } = await getContactOverview({ path: { contactId: contact.id } });
  return { ...contact, ...overview };
}

export function createMergePairQuery(targetId: string, sourceId: string): Query<MergePair> {
  return {
    key: `contact-merge:${targetId}:${sourceId}`,
    dependsOn: [targetId, sourceId].map((id) => ({ resource: 'contact', id })),
    fetchData: async () => {
      const [target, source] = await Promise.all([fetchCandidate(targetId), fetchCandidate(sourceId)]);
      return { data: { target, source } };
    },
  };
}

export async function dismissDuplicate({ id, target, source }: ContactDuplicate): Promise<void> {
  await runMutation({
    request: dismissContactDuplicate({ body: { targetId: target.id, sourceId: source.id } }),
    changes: { resource: 'contact', id: target.id },
    optimisticUpdates: [
      updateQuery(duplicatesQuery, (page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })),
    ],
  });
}

/** Resolves to whether the contacts were merged. */
export function saveMerge(body: NewContactMerge): Promise<boolean> {
  return runContactAction(mergeContacts({ body }), t('contactMerge.done'), () => undoMerge(body.id));
}
