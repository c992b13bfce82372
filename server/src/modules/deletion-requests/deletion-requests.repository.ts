import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { createPage, decodeCursor, type Page, timeCursorSchema } from '../../infrastructure/http/pagination.ts';
import type { MailRecipient } from '../mail/mail-content.ts';
import type { DeletionRequest, DeletionRequestQuery } from './deletion-requests.schemas.ts';

function buildRequestQuery(context: Context): SelectQueryBuilder<DB, 'deletionRequests' | 'members', DeletionRequest> {
  return context.database
    .selectFrom('deletionRequests')
    .innerJoin('members', 'members.id', 'deletionRequests.memberId')
    .select(['deletionRequests.id', 'deletionRequests.status', 'memberId', 'requestedAt', 'completedAt'])
    .select(['members.name as memberName', 'members.email as memberEmail', 'members.role as memberRole'])
    .where('deletionRequests.companyId', '=', context.companyId);
}

export function findDeletionRequestOfMember(context: Context, memberId: string): Promise<DeletionRequest | undefined> {
  return buildRequestQuery(context).where('memberId', '=', memberId).executeTakeFirst();
}

export function findDeletionRequest(context: Context, requestId: string): Promise<DeletionRequest | undefined> {
  return buildRequestQuery(context).where('deletionRequests.id', '=', requestId).executeTakeFirst();
}

export async function selectDeletionRequestPage(
  context: Context,
  { status, cursor, limit }: DeletionRequestQuery,
): Promise<Page<DeletionRequest>> {
  let query = buildRequestQuery(context).orderBy('requestedAt', 'desc').orderBy('deletionRequests.id', 'desc');
  if (status) query = query.where('deletionRequests.status', '=', status);
  if (cursor) {
    const [requestedAt, id] = decodeCursor(cursor, timeCursorSchema);
    query = query.where(sql<boolean>`(requested_at, deletion_requests.id) < (${requestedAt}, ${id})`);
  }
  return createPage(await query.limit(limit + 1).execute(), limit, ({ requestedAt, id }) => [requestedAt, id]);
}

/** Returns false when the member already has a request. */
export async function insertDeletionRequest(context: Context, memberId: string): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await context.database
    .insertInto('deletionRequests')
    .values({ companyId: context.companyId, memberId, requestedAt: context.clock.now() })
    .onConflict((conflict) => conflict.column('memberId').doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

/** Returns undefined unless the request was pending. */
export function markDeletionRequestDone(
  context: Context,
  requestId: string,
): Promise<{ memberId: string } | undefined> {
  return context.database
    .updateTable('deletionRequests')
    .set({ status: 'done', completedAt: context.clock.now() })
    .where('companyId', '=', context.companyId)
    .where('id', '=', requestId)
    .where('status', '=', 'pending')
    .returning('memberId')
    .executeTakeFirst();
}

export function selectMailRecipients(
  context: Context,
  filter: { 'members.id': string } | { role: 'admin'; status: 'active' },
): Promise<MailRecipient[]> {
  return context.database
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.authUserId')
    .select(['users.email', 'users.language'])
    .where((builder) => builder.and({ ...filter, companyId: context.companyId }))
    .execute();
}
