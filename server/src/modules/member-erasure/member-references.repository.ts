import type { MemberDataSource } from './member-data-source.ts';

/** Deletes what refers to the member by a column other than `member_id`, or clears the reference. */
export const memberReferenceSource: MemberDataSource = {
  eraseRecords: async ({ database, companyId }, { id }) => {
    await database
      .deleteFrom('cannedResponses')
      .where((builder) => builder.and({ companyId, authorId: id, isShared: false }))
      .execute();
    await database
      .updateTable('contacts')
      .set({ ownerId: null })
      .where((builder) => builder.and({ companyId, ownerId: id }))
      .execute();
    await database
      .updateTable('ticketCategories')
      .set({ defaultAssigneeId: null })
      .where((builder) => builder.and({ companyId, defaultAssigneeId: id }))
      .execute();
  },
};
