import { sql } from 'kysely';
import type { ContactDataSource } from '../contacts/contact-data-source.ts';

/** Foreign keys delete the runs. A merge moves nothing: erasing a contact also deletes those merged into it. */
export const automationRunDataSource: ContactDataSource = {
  name: 'automationRuns',
  exportRecords: (context, contactId) =>
    context.database
      .selectFrom('automationRuns')
      .innerJoin('automations', 'automations.id', 'automationRuns.automationId')
      .select(['automations.name as automationName', 'status', 'ranAt', sql`report -> 'conditions'`.as('conditions')])
      .where('automationRuns.companyId', '=', context.companyId)
      .where('contactId', '=', contactId)
      .orderBy('sequence')
      .execute(),
  eraseRecords: async (context, { conversationIds }) => {
    await sql`
      select graphile_worker.remove_job(key) from graphile_worker.jobs
      where task_identifier = 'automations.timer' and split_part(key, ':', 3) = any(${conversationIds})
    `.execute(context.database);
  },
};
