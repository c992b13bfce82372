import isDeepEqual from 'fast-deep-equal';
import {
  createTicketCategory,
  deleteTicketCategory,
  type TicketCategory,
  updateTicketCategory,
} from '@/infrastructure/api/generated';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';

const CATEGORY_RESOURCE = { resource: 'ticket_category' } as const;

function replaceCategory(category: TicketCategory): Promise<{ data: TicketCategory }> {
  return updateTicketCategory({ path: { categoryId: category.id }, body: category });
}

async function submitNewCategory(category: TicketCategory): Promise<{ data: TicketCategory }> {
  const response = await createTicketCategory({ body: category });
  // A repeated id returns the first attempt's category, which lacks any edit made since.
  return isDeepEqual(response.data, category) ? response : replaceCategory(category);
}

export async function saveCategory(category: TicketCategory, isNew: boolean): Promise<void> {
  const request = isNew ? submitNewCategory(category) : replaceCategory(category);
  await runMutation({ request, changes: CATEGORY_RESOURCE });
}

export async function removeCategory(categoryId: string): Promise<void> {
  await runMutation({ request: deleteTicketCategory({ path: { categoryId } }), changes: CATEGORY_RESOURCE });
}
