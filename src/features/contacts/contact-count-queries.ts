import { type ContactCounts, countContactDuplicates, getContactCounts } from '@/infrastructure/api/generated';
import { zContactCounts } from '@/infrastructure/api/generated/zod.gen';
import type { Query } from '@/infrastructure/cache/query';

export const contactCountsQuery: Query<ContactCounts> = {
  key: 'contact-counts',
  dependsOn: [{ resource: 'contact' }],
  fetchData: () => getContactCounts(),
  persistSchema: zContactCounts,
};

export const duplicateCountQuery: Query<{ count: number }> = {
  key: 'contact-duplicate-count',
  dependsOn: [{ resource: 'contact' }],
  fetchData: () => countContactDuplicates(),
};
