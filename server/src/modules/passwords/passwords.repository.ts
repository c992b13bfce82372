import type { UnscopedContext } from '../../infrastructure/context.ts';

/** In one statement, also deletes the user's reset tokens and other sessions. Returns the ids of those sessions. */
export async function updatePasswordHash(
  context: UnscopedContext,
  userId: string,
  passwordHash: string,
  keptSessionId: string | null,
): Promise<string[]> {
  const sessions = await context.database
    .with('updatedUser', (query) => query.updateTable('users').set({ passwordHash }).where('id', '=', userId))
    .with('deletedTokens', (query) => query.deleteFrom('emailTokens').where('userId', '=', userId))
    .deleteFrom('authSessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .returning('id')
    .execute();
  return sessions.map(({ id }) => id);
}
