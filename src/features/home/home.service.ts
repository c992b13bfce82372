import { getHome, type Home } from '@/infrastructure/api/generated';
import { zHome } from '@/infrastructure/api/generated/zod.gen';
import type { Query } from '@/infrastructure/cache/query';

export const homeQuery: Query<Home> = {
  key: 'home',
  dependsOn: [
    // One line per resource that Home shows.
    { resource: 'conversation' },
    { resource: 'business_hours' },
    { resource: 'chat_thread' },
    { resource: 'ticket' },
    { resource: 'ticket_comments' },
    { resource: 'notification' },
    { resource: 'member' },
  ],
  fetchData: () => getHome(),
  persistSchema: zHome,
};
