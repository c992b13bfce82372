import { z } from 'zod';
import { type CannedResponse, listCannedResponses } from '@/infrastructure/api/generated';
import { zCannedResponse } from '@/infrastructure/api/generated/zod.gen';
import { fetchAllItems } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';
import { matchesSearchText } from '@/infrastructure/i18n/search-text';

/** The shared responses and the member's own, in shortcut order. They are stored, so "/" works offline. */
export const cannedResponsesQuery: Query<CannedResponse[]> = {
  key: 'canned-responses',
  dependsOn: [{ resource: 'canned_response' }],
  fetchData: () => fetchAllItems((query) => listCannedResponses({ query })),
  persistSchema: z.array(zCannedResponse),
};

/** Returns the matches by shortcut, then those by body. */
export function filterCannedResponses(responses: CannedResponse[], searchText: string): CannedResponse[] {
  const shortcutMatches = responses.filter(({ shortcut }) => matchesSearchText(`/${shortcut}`, searchText));
  const bodyMatches = responses.filter(({ body }) => matchesSearchText(body, searchText));
  return [...new Set([...shortcutMatches, ...bodyMatches])];
}
