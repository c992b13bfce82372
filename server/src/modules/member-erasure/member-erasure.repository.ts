import type { Context } from '../../infrastructure/context.ts';

/** Locks the account, so that concurrent erasures in two companies cannot each leave it to the other. */
export async function findUserIdForUpdate(context: Context, memberId: string): Promise<string | undefined> {
  const user = await context.database
    .selectFrom('users')
    .innerJoin('members', 'members.authUserId', 'users.id')
    .select('users.id')
    .where('members.companyId', '=', context.companyId)
    .where('members.id', '=', memberId)
    .forUpdate('users')
    .executeTakeFirst();
  return user?.id;
}

export async function deleteUserWithoutMemberships(context: Context, userId: string): Promise<void> {
  await context.database
    .deleteFrom('users')
    .where('id', '=', userId)
    .where((builder) => builder.not(builder.exists(builder.selectFrom('members').where('authUserId', '=', userId))))
    .execute();
}
