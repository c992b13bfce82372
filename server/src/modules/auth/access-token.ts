import { webcrypto } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { Dependencies } from '../../infrastructure/runtime.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';
const AUDIENCE = 'kontor:session';

// Importing the key costs more than verifying a token, so it is done once per secret.
const signingKeys = new Map<string, Promise<webcrypto.CryptoKey>>();

function getSigningKey(secret: string): Promise<webcrypto.CryptoKey> {
  const signingKey =
    signingKeys.get(secret) ??
    webcrypto.subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]);
  signingKeys.set(secret, signingKey);
  return signingKey;
}

export async function signAccessToken({ config, clock }: Dependencies, sessionId: string): Promise<string> {
  return new SignJWT({ sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(AUDIENCE)
    .setExpirationTime(addMinutes(clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES))
    .sign(await getSigningKey(config.TOKEN_SECRET));
}

/** Returns the id of the session that the token was issued for. */
export async function verifyAccessToken({ config, clock }: Dependencies, accessToken: string): Promise<string> {
  const signingKey = await getSigningKey(config.TOKEN_SECRET);
  try {
    const options = { algorithms: [ALGORITHM], audience: AUDIENCE, currentDate: clock.now() };
    const { payload } = await jwtVerify<{ sessionId: string }>(accessToken, signingKey, options);
    return payload.sessionId;
  } catch {
    throw new ApiError('unauthenticated', 'The access token is invalid or has expired.');
  }
}
