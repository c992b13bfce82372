import type { Updateable } from 'kysely';
import type { RequestContext, UnscopedContext } from '../../infrastructure/context.ts';
import type { Users } from '../../infrastructure/database/schema.generated.ts';

export async function updateOwnUser(context: RequestContext, values: Updateable<Users>): Promise<void> {
  await context.database.updateTable('users').set(values).where('id', '=', context.userId).execute();
}

export async function findAvatarObjectKey(context: UnscopedContext, avatarKey: string): Promise<string | undefined> {
  const file = await context.database
    .selectFrom('members')
    .innerJoin('files', 'files.storageKey', 'members.avatarKey')
    .select('files.objectKey')
    .where('members.avatarKey', '=', avatarKey)
    .executeTakeFirst();
  return file?.objectKey ?? undefined;
}

export async function selectOwnAvatarKeyForUpdate(context: RequestContext): Promise<string | null> {
  const { avatarKey } = await context.database
    .selectFrom('members')
    .select('avatarKey')
    .where('companyId', '=', context.companyId)
    .where('id', '=', context.actor.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return avatarKey;
}
