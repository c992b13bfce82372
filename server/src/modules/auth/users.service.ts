import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { RateLimit } from '../../infrastructure/http/rate-limiter.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import type { Credentials } from './auth.schemas.ts';
import { findUserByEmail, type UserRow } from './users.repository.ts';

export const LOGIN_WINDOW_SECONDS = 15 * 60;

async function isPasswordCorrect(user: UserRow | undefined, password: string): Promise<boolean> {
  if (user) return verify(user.passwordHash, password);
  // Hashing takes as long as verifying, so the response time does not reveal that the email is unknown.
  await hash(password);
  return false;
}

function getAccountLimit({ config }: Runtime): RateLimit {
  return { name: 'login_account', maxCount: config.LOGIN_ATTEMPTS_PER_ACCOUNT, windowSeconds: LOGIN_WINDOW_SECONDS };
}

export function resetLoginAttempts(runtime: Runtime, email: string): Promise<void> {
  return runtime.rateLimiter.resetAttempts(getAccountLimit(runtime), email);
}

export async function verifyCredentials(runtime: Runtime, { email, password }: Credentials): Promise<UserRow> {
  await runtime.rateLimiter.consumeAttempt(getAccountLimit(runtime), email);

  const user = await findUserByEmail(runtime, email);
  if (!(await isPasswordCorrect(user, password)) || !user) {
    throw new ApiError('invalid_credentials', 'Email or password is incorrect.');
  }

  await resetLoginAttempts(runtime, email);
  return user;
}
