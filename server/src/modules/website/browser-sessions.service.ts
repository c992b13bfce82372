import { addMilliseconds } from 'date-fns';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { PublicContext } from '../../infrastructure/http/route.ts';
import { hashSecretToken } from '../../infrastructure/secret-token.ts';
import { signAccessToken } from '../auth/access-token.ts';
import type { TokenPair } from '../auth/auth.schemas.ts';
import { endSession } from '../auth/sessions.service.ts';
import { selectMemberships } from '../auth/users.repository.ts';
import { extendSession } from './browser-sessions.repository.ts';
import type { BrowserSession } from './browser-sessions.schemas.ts';
import {
  BROWSER_IDLE_TIMEOUT_MS,
  clearSessionCookie,
  readSessionCookie,
  writeSessionCookie,
} from './session-cookie.ts';

// The token does not rotate: tabs share the cookie, and concurrent rotations would invalidate each other's.
async function renewSession(context: PublicContext, refreshToken: string): Promise<BrowserSession | null> {
  const expiresAt = addMilliseconds(context.clock.now(), BROWSER_IDLE_TIMEOUT_MS);
  const session = await extendSession(context, hashSecretToken(refreshToken), expiresAt);
  if (!session) return null;

  const { id, userId, memberId, email } = session;
  const companies = (await selectMemberships(context, userId)).filter(({ status }) => status === 'active');
  const isMemberDisabled = memberId !== null && !companies.some((company) => company.memberId === memberId);
  if (isMemberDisabled) return null;

  writeSessionCookie(context, refreshToken);
  return { accessToken: await signAccessToken(context, id), email, memberId, companies };
}

async function endCookieSession(context: PublicContext): Promise<void> {
  const refreshToken = readSessionCookie(context);
  if (refreshToken) await endSession(context, refreshToken);
}

/** Replaces the browser's session with a new one, whose refresh token goes into the cookie and not the body. */
export async function startBrowserSession(
  context: PublicContext,
  { refreshToken }: TokenPair,
): Promise<BrowserSession> {
  await endCookieSession(context);
  const session = await renewSession(context, refreshToken);
  if (!session) throw new ApiError('session_revoked', 'The session has ended.');
  return session;
}

/** Returns null when the browser is signed out. */
export async function refreshBrowserSession(context: PublicContext): Promise<BrowserSession | null> {
  const refreshToken = readSessionCookie(context);
  return refreshToken ? renewSession(context, refreshToken) : null;
}

export async function endBrowserSession(context: PublicContext): Promise<void> {
  await endCookieSession(context);
  clearSessionCookie(context);
}
