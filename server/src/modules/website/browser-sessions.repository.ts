import type { UnscopedContext } from '../../infrastructure/context.ts';

interface ExtendedSession {
  id: string;
  userId: string;
  memberId: string | null;
  email: string;
}

/** Returns undefined when no unexpired session has `refreshTokenHash`. */
export function extendSession(
  context: UnscopedContext,
  refreshTokenHash: string,
  expiresAt: Date,
): Promise<ExtendedSession | undefined> {
  return context.database
    .updateTable('authSessions')
    .from('users')
    .set({ expiresAt, refreshedAt: context.clock.now() })
    .whereRef('users.id', '=', 'authSessions.userId')
    .where('refreshTokenHash', '=', refreshTokenHash)
    .where('expiresAt', '>', context.clock.now())
    .returning(['authSessions.id', 'userId', 'memberId', 'email'])
    .executeTakeFirst();
}
