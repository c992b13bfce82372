import type { UnscopedContext } from '../../infrastructure/context.ts';

/** Also deletes the user's reset tokens and other sessions, whose ids it returns. Call it in a transaction. */
export async function updatePasswordHash(
  { database }: UnscopedContext,
  userId: string,
  passwordHash: string,
  keptSessionId: string | null,
): Promise<string[]> {
  // The update waits for sign-ins that hold the row's share lock. Only a later statement sees their sessions.
  await database.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await database.deleteFrom('emailTokens').where('userId', '=', userId).execute();
  const sessions = await database
    .deleteFrom('authSessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .returning('id')
    .execute();
  return sessions.map(({ id }) => id);
}
