import { createHash, randomBytes } from 'node:crypto';

export function createSecretToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so an unsalted fast hash is enough to make a leaked table useless. */
export function hashSecretToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
