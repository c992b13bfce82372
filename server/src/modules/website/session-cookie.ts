import { parse } from 'cookie';
import { milliseconds } from 'date-fns';
import type { CookieOptions } from 'express';
import type { PublicContext } from '../../infrastructure/http/route.ts';

const COOKIE_NAME = 'kontor_refresh_token';

export const BROWSER_IDLE_TIMEOUT_MS = milliseconds({ days: 14 });

function getCookieOptions({ config }: PublicContext): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', secure: config.PUBLIC_URL.startsWith('https:'), path: '/auth/browser' };
}

export function readSessionCookie({ request }: PublicContext): string | undefined {
  return parse(request.headers.cookie ?? '')[COOKIE_NAME];
}

export function writeSessionCookie(context: PublicContext, refreshToken: string): void {
  context.response.cookie(COOKIE_NAME, refreshToken, { ...getCookieOptions(context), maxAge: BROWSER_IDLE_TIMEOUT_MS });
}

export function clearSessionCookie(context: PublicContext): void {
  context.response.clearCookie(COOKIE_NAME, getCookieOptions(context));
}
