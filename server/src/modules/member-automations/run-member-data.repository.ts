import type { MemberDataSource } from '../member-erasure/member-data-source.ts';
import { deleteNotificationRows } from '../notifications/notifications.repository.ts';

/** Runs about a member or their enrollments, and the notifications that those sent, may contain the member's name. */
export const memberRunsDataSource: MemberDataSource = {
  eraseRecords: async (context, member) => {
    const enrollmentIds = context.database.selectFrom('enrollments').select('id').where('memberId', '=', member.id);
    await context.database
      .deleteFrom('automationRuns')
      .where('companyId', '=', context.companyId)
      .where((where) => where('subjectId', '=', member.id).or('subjectId', 'in', enrollmentIds))
      .execute();
    await deleteNotificationRows(context, { sourceId: member.id });
  },
};
