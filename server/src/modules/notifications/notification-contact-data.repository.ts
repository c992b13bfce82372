import { sql } from 'kysely';
import type { ContactDataSource } from '../contacts/contact-data-source.ts';

/** Notifications cascade. Their idempotency keys, `type:entityId:key`, have no foreign key. */
export const notificationDataSource: ContactDataSource = {
  name: 'notifications',

  eraseRecords: async (context, { contactIds, conversationIds }) => {
    await context.database
      .deleteFrom('notificationKeys')
      .where('companyId', '=', context.companyId)
      .where(sql<boolean>`split_part(key, ':', 2) = any(${[...contactIds, ...conversationIds]})`)
      .execute();
  },
};
