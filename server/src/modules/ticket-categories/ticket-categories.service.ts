import { randomUUID } from 'node:crypto';
import type { Context } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom } from '../../infrastructure/realtime/rooms.ts';
import { getOptionalMember } from '../members/members.service.ts';
import { assertCanBeAssigned } from '../tickets/ticket-assignment.service.ts';
import { listDefaultCategories } from './default-categories.ts';
import { findCategory, insertCategories, selectCategories, updateCategoryRow } from './ticket-categories.repository.ts';
import type { TicketCategory, TicketCategoryValues } from './ticket-categories.schemas.ts';

const MAX_CATEGORY_COUNT = 24;

function emitCategoriesChanged(context: Context): void {
  emitResourceChanged(context, getCompanyRoom(context.companyId), { resource: 'ticket_category' });
}

/** The lock serializes the rules that span all of a company's categories. */
async function listCategoriesForUpdate(context: Context): Promise<TicketCategory[]> {
  await acquireAdvisoryLock(context, 'ticket_categories');
  return selectCategories(context);
}

function assertUniqueName(categories: TicketCategory[], { id, name }: TicketCategory): void {
  const isTaken = categories.some((other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase());
  if (isTaken) throw new ApiError('ticket_category_name_conflict', 'Another category has this name.');
}

export async function listTicketCategories(context: Context): Promise<{ items: TicketCategory[] }> {
  return { items: await selectCategories(context) };
}

export async function getTicketCategory(context: Context, categoryId: string): Promise<TicketCategory> {
  return requireRecord(await findCategory(context, categoryId), 'Ticket category');
}

export function createDefaultTicketCategories(context: Context, country: string): Promise<void> {
  return insertCategories(
    context,
    listDefaultCategories(country).map((category) => ({ ...category, id: randomUUID(), defaultAssigneeId: null })),
  );
}

export async function createTicketCategory(context: Context, category: TicketCategory): Promise<TicketCategory> {
  const categories = await listCategoriesForUpdate(context);
  const existingCategory = await findCategory(context, category.id);
  if (existingCategory) return existingCategory;

  if (categories.length >= MAX_CATEGORY_COUNT) {
    throw new ApiError('ticket_category_limit_reached', `A company has at most ${MAX_CATEGORY_COUNT} categories.`);
  }
  assertUniqueName(categories, category);
  assertCanBeAssigned(await getOptionalMember(context, category.defaultAssigneeId));
  await insertCategories(context, [category]);
  emitCategoriesChanged(context);
  return category;
}

export async function updateTicketCategory(
  context: Context,
  categoryId: string,
  values: TicketCategoryValues,
): Promise<TicketCategory> {
  const categories = await listCategoriesForUpdate(context);
  const { id, defaultAssigneeId } = await getTicketCategory(context, categoryId);
  assertUniqueName(categories, { ...values, id });
  if (values.defaultAssigneeId !== defaultAssigneeId) {
    assertCanBeAssigned(await getOptionalMember(context, values.defaultAssigneeId));
  }
  await updateCategoryRow(context, id, values);
  emitCategoriesChanged(context);
  return { ...values, id };
}

export async function deleteTicketCategory(context: Context, categoryId: string): Promise<void> {
  const categories = await listCategoriesForUpdate(context);
  const { id } = await getTicketCategory(context, categoryId);
  if (categories.length === 1) throw new ApiError('last_ticket_category', 'A company needs one category.');
  await updateCategoryRow(context, id, { deletedAt: context.clock.now() });
  emitCategoriesChanged(context);
}
