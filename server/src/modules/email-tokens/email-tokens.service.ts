import { secondsInHour } from 'date-fns/constants';
import type { EmailTokenPurpose } from '../../infrastructure/database/schema.generated.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { getClientAddress } from '../../infrastructure/http/request-identity.ts';
import type { PublicContext } from '../../infrastructure/http/route.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { createSecretToken, hashSecretToken } from '../../infrastructure/secret-token.ts';
import {
  deleteEmailTokens,
  type EmailTokenRow,
  findUnexpiredEmailToken,
  insertEmailToken,
} from './email-tokens.repository.ts';

/** Counts a request for a link, whether or not `email` has an account, so that a 429 reveals nothing. */
export async function consumeLinkAttempt(
  { config, rateLimiter, request }: PublicContext,
  email: string,
): Promise<void> {
  await rateLimiter.consumeAttempt(
    { name: 'email_link_address', maxCount: config.EMAIL_LINKS_PER_ADDRESS, windowSeconds: secondsInHour },
    getClientAddress(request),
  );
  await rateLimiter.consumeAttempt(
    { name: 'email_link_account', maxCount: config.EMAIL_LINKS_PER_ACCOUNT, windowSeconds: secondsInHour },
    email,
  );
}

export async function issueEmailToken(runtime: Runtime, values: Omit<EmailTokenRow, 'tokenHash'>): Promise<string> {
  const token = createSecretToken();
  await insertEmailToken(runtime, { ...values, tokenHash: hashSecretToken(token) });
  return token;
}

export async function getEmailToken(
  runtime: Runtime,
  purpose: EmailTokenPurpose,
  token: string,
): Promise<EmailTokenRow> {
  const row = await findUnexpiredEmailToken(runtime, purpose, hashSecretToken(token));
  if (!row) throw new ApiError('link_expired', 'token: unknown, used or expired.');
  return row;
}

/** Invalidates every link sent to the token's email address. Of concurrent callers, one succeeds. */
export async function consumeEmailToken(runtime: Runtime, { email, tokenHash }: EmailTokenRow): Promise<void> {
  const deletedHashes = await deleteEmailTokens(runtime, email);
  if (!deletedHashes.includes(tokenHash)) throw new ApiError('link_expired', 'token: already used.');
}
