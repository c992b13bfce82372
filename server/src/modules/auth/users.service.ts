import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '../../infrastructure/http/api-error.ts';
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

export async function verifyCredentials(runtime: Runtime, { email, password }: Credentials): Promise<UserRow> {
  const accountLimit = {
    name: 'login_account',
    maxCount: runtime.config.LOGIN_ATTEMPTS_PER_ACCOUNT,
    windowSeconds: LOGIN_WINDOW_SECONDS,
  };
  await runtime.rateLimiter.consumeAttempt(accountLimit, email);

  const user = await findUserByEmail(runtime, email);
  if (!(await isPasswordCorrect(user, password)) || !user) {
    throw new ApiError('invalid_credentials', 'Email or password is incorrect.');
  }

  await runtime.rateLimiter.resetAttempts(accountLimit, email);
  return user;
}
