import { type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import { deleteRowById, updateRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { CannedResponses, DB } from '../../infrastructure/database/schema.generated.ts';
import { selectTextOrderedPage } from '../../infrastructure/database/text-ordered-page.repository.ts';
import type { Page, PageQuery } from '../../infrastructure/http/pagination.ts';
import { hasRole } from '../members/members.policy.ts';
import type { CannedResponse, CannedResponseInput, NewCannedResponse } from './canned-responses.schemas.ts';

/** Selects the shared responses and the actor's personal ones. Managers can edit all that they see. */
function buildVisibleResponseQuery(context: RequestContext): SelectQueryBuilder<DB, 'cannedResponses', CannedResponse> {
  const { actor } = context;
  return context.database
    .selectFrom('cannedResponses')
    .select(['id', 'shortcut', 'body', 'isShared', 'authorId'])
    .select(sql<boolean>`author_id = ${actor.id} or ${hasRole(actor, 'manager')}`.as('canEdit'))
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`(is_shared or author_id = ${actor.id})`);
}

export function findCannedResponse(context: RequestContext, id: string): Promise<CannedResponse | undefined> {
  return buildVisibleResponseQuery(context).where('id', '=', id).executeTakeFirst();
}

export function findCannedResponseByShortcut(
  context: RequestContext,
  { shortcut, isShared }: CannedResponseInput,
): Promise<CannedResponse | undefined> {
  return buildVisibleResponseQuery(context)
    .where('shortcut', '=', shortcut)
    .where('isShared', '=', isShared)
    .executeTakeFirst();
}

export function selectCannedResponsePage(context: RequestContext, query: PageQuery): Promise<Page<CannedResponse>> {
  return selectTextOrderedPage(buildVisibleResponseQuery(context), 'shortcut', query);
}

export async function insertCannedResponse(context: RequestContext, values: NewCannedResponse): Promise<void> {
  await context.database
    .insertInto('cannedResponses')
    .values({ ...values, companyId: context.companyId, authorId: context.actor.id, createdAt: context.clock.now() })
    .execute();
}

export async function updateCannedResponseRow(
  context: RequestContext,
  id: string,
  values: Updateable<CannedResponses>,
): Promise<void> {
  await updateRowById(context, 'cannedResponses', id, values);
}

export async function deleteCannedResponseRow(context: RequestContext, id: string): Promise<void> {
  await deleteRowById(context, 'cannedResponses', id);
}
