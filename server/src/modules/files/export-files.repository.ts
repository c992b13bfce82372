import type { Context } from '../../infrastructure/context.ts';

/** The holder id of an export file is its company's id. */
export async function deleteExportFiles(
  context: Context,
  filter: { holderType: string } | { storageKey: string },
): Promise<void> {
  await context.database
    .deleteFrom('files')
    .where((where) => where.and({ ...filter, holderId: context.companyId }))
    .execute();
}
