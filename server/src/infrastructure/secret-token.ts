import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

export function createSecretToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so an unsalted fast hash is enough to make a leaked table useless. */
export function hashSecretToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Compares in constant time. Hashing gives both values the equal length that timingSafeEqual requires. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecretToken(actual)), Buffer.from(hashSecretToken(expected)));
}
