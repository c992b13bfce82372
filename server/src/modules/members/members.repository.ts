import { type Insertable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import {
  type Operand,
  type Placeholders,
  PreparedQuery,
  type QueryContext,
} from '../../infrastructure/database/prepared-query.ts';
import { updateRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { DB, Members } from '../../infrastructure/database/schema.generated.ts';
import { selectTextOrderedPage } from '../../infrastructure/database/text-ordered-page.repository.ts';
import type { Page, PageQuery } from '../../infrastructure/http/pagination.ts';
import type { Member } from './members.schemas.ts';

function buildMemberQuery(
  context: QueryContext,
  publicUrl: Operand<string>,
): SelectQueryBuilder<DB, 'members', Member> {
  return context.database
    .selectFrom('members')
    .select(['id', 'companyId', 'name', 'email', 'role', 'status'])
    .select(sql<string[]>`array(select team_id from team_members where member_id = members.id)`.as('teamIds'))
    .select(sql<string | null>`${publicUrl} || '/avatars/' || avatar_key`.as('avatarUrl'))
    .where('companyId', '=', context.companyId);
}

const memberQuery = new PreparedQuery((context, input: Placeholders<{ memberId: string; publicUrl: string }>) =>
  buildMemberQuery(context, input.publicUrl).where('id', '=', input.memberId),
);

export function findMember(context: Context, memberId: string): Promise<Member | undefined> {
  return memberQuery.executeTakeFirst(context, { memberId, publicUrl: context.config.PUBLIC_URL });
}

export function findUnerasedMember(context: Context, memberId: string): Promise<Member | undefined> {
  return buildMemberQuery(context, context.config.PUBLIC_URL)
    .where('id', '=', memberId)
    .where('erasedAt', 'is', null)
    .executeTakeFirst();
}

export function selectMemberPage(context: Context, query: PageQuery): Promise<Page<Member>> {
  return selectTextOrderedPage(
    buildMemberQuery(context, context.config.PUBLIC_URL).where('erasedAt', 'is', null),
    'name',
    query,
  );
}

/** Includes the admins. */
export async function selectManagerIds(context: Context): Promise<string[]> {
  const managers = await context.database
    .selectFrom('members')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('role', '>=', 'manager')
    .where('status', '=', 'active')
    .execute();
  return managers.map(({ id }) => id);
}

export async function hasActiveAdmin(context: Context): Promise<boolean> {
  const query = buildMemberQuery(context, context.config.PUBLIC_URL)
    .where('role', '=', 'admin')
    .where('status', '=', 'active');
  return (await query.limit(1).executeTakeFirst()) !== undefined;
}

export function insertMember(
  context: Context,
  values: Omit<Insertable<Members>, 'companyId' | 'createdAt'>,
): Promise<{ id: string }> {
  return context.database
    .insertInto('members')
    .values({ ...values, companyId: context.companyId, createdAt: context.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateMemberRow(context: Context, memberId: string, values: Updateable<Members>): Promise<void> {
  await updateRowById(context, 'members', memberId, values);
}
