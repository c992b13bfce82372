import type { Insertable, Selectable } from 'kysely';
import type { UnscopedContext } from '../../infrastructure/context.ts';
import type { MemberRole, MemberStatus, Users } from '../../infrastructure/database/schema.generated.ts';

export type UserRow = Selectable<Users>;

export interface Membership {
  id: string;
  name: string;
  memberId: string;
  role: MemberRole;
  status: MemberStatus;
}

export function insertUser(context: UnscopedContext, values: Insertable<Users>): Promise<UserRow> {
  return context.database.insertInto('users').values(values).returningAll().executeTakeFirstOrThrow();
}

/** Returns undefined when the email already has an account. */
export function insertUserIfAbsent(
  context: UnscopedContext,
  values: Omit<Insertable<Users>, 'createdAt'>,
): Promise<UserRow | undefined> {
  return context.database
    .insertInto('users')
    .values({ ...values, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function selectUser(context: UnscopedContext, userId: string): Promise<UserRow> {
  return context.database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

export function findUserByEmail(context: UnscopedContext, email: string): Promise<UserRow | undefined> {
  return context.database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export async function findPasswordHashForShare(context: UnscopedContext, userId: string): Promise<string | undefined> {
  const query = context.database.selectFrom('users').select('passwordHash').where('id', '=', userId);
  return (await query.forShare().executeTakeFirst())?.passwordHash;
}

/** Lists the user's companies, each with the user's member record in it. */
export function selectMemberships(context: UnscopedContext, userId: string): Promise<Membership[]> {
  return context.database
    .selectFrom('members')
    .innerJoin('companies', 'companies.id', 'members.companyId')
    .select(['companies.id', 'companies.name', 'members.id as memberId', 'members.role', 'members.status'])
    .where('members.authUserId', '=', userId)
    .orderBy('companies.name')
    .execute();
}
