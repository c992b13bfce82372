import { getHandoverOffer, type HandoverOffer } from '@/infrastructure/api/generated';
import type { Query } from '@/infrastructure/cache/query';

export const handoverOfferQuery: Query<HandoverOffer> = {
  key: 'handover-offer',
  dependsOn: [
    { resource: 'conversation' },
    { resource: 'team_attendance' },
    { resource: 'shift' },
    { resource: 'member' },
  ],
  fetchData: () => getHandoverOffer(),
};
