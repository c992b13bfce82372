import { addDays, addHours } from 'date-fns';
import { ACCOUNT_SCOPE } from '../../infrastructure/account-scope.ts';
import type { MemberScope } from '../../infrastructure/context.ts';
import { runInTransaction } from '../../infrastructure/database/transaction.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { getSessionRoom } from '../../infrastructure/realtime/rooms.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { createSecretToken, hashSecretToken } from '../../infrastructure/secret-token.ts';
import { signAccessToken, verifyAccessToken } from './access-token.ts';
import type { TokenPair } from './auth.schemas.ts';
import {
  deleteSessionByRefreshToken,
  findSessionById,
  findSessionByRefreshToken,
  insertSession,
  rotateRefreshToken,
  type Session,
} from './sessions.repository.ts';
import { findPasswordHashForShare } from './users.repository.ts';

const IDLE_TIMEOUT_DAYS = 60;
const UNSCOPED_IDLE_TIMEOUT_HOURS = 1;

/** What the request was authenticated against: the account's password, or one of its sessions. */
export type IdentityProof = { userId: string; passwordHash: string } | { userId: string; sessionId: string };

function getExpiryTime(now: Date, hasCompany: boolean): Date {
  return hasCompany ? addDays(now, IDLE_TIMEOUT_DAYS) : addHours(now, UNSCOPED_IDLE_TIMEOUT_HOURS);
}

function requireUsableSession(session: Session | undefined): Session {
  if (!session) throw new ApiError('session_revoked', 'The session has ended.');
  if (session.member && session.member.status !== 'active') {
    throw new ApiError('member_disabled', 'The member is disabled.');
  }
  return session;
}

export async function createSession(runtime: Runtime, userId: string, memberId: string | null): Promise<TokenPair> {
  const now = runtime.clock.now();
  const refreshToken = createSecretToken();
  const session = await insertSession(runtime, {
    userId,
    memberId,
    refreshTokenHash: hashSecretToken(refreshToken),
    createdAt: now,
    refreshedAt: now,
    expiresAt: getExpiryTime(now, memberId !== null),
  });
  return { accessToken: await signAccessToken(runtime, session.id), refreshToken };
}

/** Checks `proof` again under the account's row lock, so that no session outlives a concurrent password change. */
export function createVerifiedSession(
  runtime: Runtime,
  proof: IdentityProof,
  memberId: string | null,
): Promise<TokenPair> {
  return runInTransaction(runtime, ACCOUNT_SCOPE, async (context) => {
    const currentPasswordHash = await findPasswordHashForShare(context, proof.userId);
    if ('sessionId' in proof) {
      requireUsableSession(await findSessionById(context, proof.sessionId));
    } else if (proof.passwordHash !== currentPasswordHash) {
      throw new ApiError('invalid_credentials', 'The password has changed since it was verified.');
    }
    return createSession(context, proof.userId, memberId);
  });
}

/** The presented token stays valid until its successor is used, so a lost response signs nobody out. */
export async function refreshSession(runtime: Runtime, presentedToken: string): Promise<TokenPair> {
  const presentedTokenHash = hashSecretToken(presentedToken);
  const session = requireUsableSession(await findSessionByRefreshToken(runtime, presentedTokenHash));

  const refreshToken = createSecretToken();
  const isRotated = await rotateRefreshToken(runtime, presentedTokenHash, {
    refreshTokenHash: hashSecretToken(refreshToken),
    expiresAt: getExpiryTime(runtime.clock.now(), session.member !== null),
  });
  if (!isRotated) throw new ApiError('session_revoked', 'The refresh token has been superseded.');
  return { accessToken: await signAccessToken(runtime, session.id), refreshToken };
}

export async function endSession(runtime: Runtime, refreshToken: string): Promise<void> {
  const session = await deleteSessionByRefreshToken(runtime, hashSecretToken(refreshToken));
  if (session) runtime.socketServer.in(getSessionRoom(session.id)).disconnectSockets();
}

export async function authenticateSession(runtime: Runtime, accessToken: string): Promise<Session> {
  const sessionId = await verifyAccessToken(runtime, accessToken);
  return requireUsableSession(await findSessionById(runtime, sessionId));
}

/** Reads the member's current role and status, so that a change applies to the next request. */
export async function authenticateMember(runtime: Runtime, accessToken: string): Promise<MemberScope> {
  const { id: sessionId, userId, member } = await authenticateSession(runtime, accessToken);
  if (!member) throw new ApiError('company_not_selected', 'Call POST /auth/select-company first.');
  const { id, name, role, companyId } = member;
  return { companyId, userId, sessionId, actor: { type: 'member', id, name, role } };
}
