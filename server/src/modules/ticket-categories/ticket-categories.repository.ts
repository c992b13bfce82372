import type { SelectQueryBuilder, Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { updateRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { DB, TicketCategories } from '../../infrastructure/database/schema.generated.ts';
import type { TicketCategory } from './ticket-categories.schemas.ts';

function buildCategoryQuery(context: Context): SelectQueryBuilder<DB, 'ticketCategories', TicketCategory> {
  return context.database
    .selectFrom('ticketCategories')
    .select(['id', 'name', 'icon', 'descriptionHint', 'defaultAssigneeId'])
    .where('companyId', '=', context.companyId)
    .where('deletedAt', 'is', null)
    .$narrowType<Pick<TicketCategory, 'icon'>>();
}

export function findCategory(context: Context, categoryId: string): Promise<TicketCategory | undefined> {
  return buildCategoryQuery(context).where('id', '=', categoryId).executeTakeFirst();
}

export function selectCategories(context: Context): Promise<TicketCategory[]> {
  return buildCategoryQuery(context).orderBy('sequence').execute();
}

export async function insertCategories({ database, companyId }: Context, categories: TicketCategory[]): Promise<void> {
  await database
    .insertInto('ticketCategories')
    .values(categories.map((category) => ({ ...category, companyId })))
    .execute();
}

export async function updateCategoryRow(
  context: Context,
  categoryId: string,
  values: Updateable<TicketCategories>,
): Promise<void> {
  await updateRowById(context, 'ticketCategories', categoryId, values);
}
