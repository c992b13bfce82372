import { type Insertable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context, UnscopedContext } from '../../infrastructure/context.ts';
import { deleteRowById, updateRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { DB, Invitations } from '../../infrastructure/database/schema.generated.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  textCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import type { Invitation } from './invitations.schemas.ts';

export type InvitationRow = Invitation & { inviterId: string; acceptedAt: Date | null };

const existingTeamIds = sql<string[]>`array(
  select id from teams where company_id = invitations.company_id and id = any(invitations.team_ids)
)`;

function buildInvitationQuery(context: UnscopedContext): SelectQueryBuilder<DB, 'invitations', InvitationRow> {
  // Otherwise a removed admin could return through an invitation to another address of theirs.
  const isInviterAdmin = sql`exists (
    select from members where id = invitations.inviter_id and role = 'admin' and status = 'active'
  )`;
  return context.database
    .selectFrom('invitations')
    .select(['id', 'companyId', 'email', 'name', 'role', 'inviterId', 'expiresAt', 'acceptedAt'])
    .select(existingTeamIds.as('teamIds'))
    .select(sql<boolean>`expires_at <= ${context.clock.now()} or not ${isInviterAdmin}`.as('isExpired'));
}

function buildPendingQuery(context: Context): SelectQueryBuilder<DB, 'invitations', InvitationRow> {
  return buildInvitationQuery(context).where('companyId', '=', context.companyId).where('acceptedAt', 'is', null);
}

export function findInvitationByToken(context: UnscopedContext, tokenHash: string): Promise<InvitationRow | undefined> {
  return buildInvitationQuery(context).where('tokenHash', '=', tokenHash).executeTakeFirst();
}

export function findPendingInvitation(context: Context, invitationId: string): Promise<InvitationRow | undefined> {
  return buildPendingQuery(context).where('id', '=', invitationId).executeTakeFirst();
}

export function selectPendingInvitations(context: Context, emails: string[]): Promise<InvitationRow[]> {
  return buildPendingQuery(context)
    .where(sql<boolean>`email = any(${emails})`)
    .execute();
}

export async function selectPendingInvitationPage(
  context: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<Invitation>> {
  let query = buildPendingQuery(context).orderBy('email');
  if (cursor) {
    const [email] = decodeCursor(cursor, textCursorSchema);
    query = query.where('email', '>', email);
  }
  return createPage(await query.limit(limit + 1).execute(), limit, ({ email, id }) => [email, id]);
}

/** Returns those of `emails` that belong to a member, active or disabled. */
export async function selectMemberEmails(context: Context, emails: string[]): Promise<string[]> {
  const members = await context.database
    .selectFrom('members')
    .select('email')
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`email = any(${emails})`)
    .execute();
  return members.map(({ email }) => email);
}

/** Replaces the pending invitation to the same email, if there is one. */
export async function upsertInvitation(
  context: Context,
  values: Omit<Insertable<Invitations>, 'companyId'>,
): Promise<void> {
  await context.database
    .insertInto('invitations')
    .values({ ...values, companyId: context.companyId })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'email']).where('acceptedAt', 'is', null).doUpdateSet(values),
    )
    .execute();
}

export async function markInvitationAccepted(context: Context, invitationId: string, memberId: string): Promise<void> {
  await updateRowById(context, 'invitations', invitationId, { memberId, acceptedAt: context.clock.now() });
}

export async function deleteInvitation(context: Context, invitationId: string): Promise<void> {
  await deleteRowById(context, 'invitations', invitationId);
}
