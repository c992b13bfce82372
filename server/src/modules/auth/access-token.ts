import { addMinutes, getUnixTime } from 'date-fns';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { Dependencies } from '../../infrastructure/runtime.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';
const AUDIENCE = 'kontor:session';

interface Claims {
  sessionId: string;
  exp: number;
}

// Only the signature check is cached. Expiry, the session and the member are checked on every request.
const verifiedClaims = new LRUCache<string, Claims>({ max: 20_000 });

export function signAccessToken({ config, clock }: Dependencies, sessionId: string): Promise<string> {
  return new SignJWT({ sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(AUDIENCE)
    .setExpirationTime(addMinutes(clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES))
    .sign(Buffer.from(config.TOKEN_SECRET));
}

async function verifySignature({ config, clock }: Dependencies, accessToken: string): Promise<Claims | undefined> {
  try {
    const options = { algorithms: [ALGORITHM], audience: AUDIENCE, currentDate: clock.now() };
    const { payload } = await jwtVerify<Claims>(accessToken, Buffer.from(config.TOKEN_SECRET), options);
    verifiedClaims.set(accessToken, payload);
    return payload;
  } catch {
    return undefined;
  }
}

/** Returns the id of the session that the token was issued for. */
export async function verifyAccessToken(dependencies: Dependencies, accessToken: string): Promise<string> {
  const claims = verifiedClaims.get(accessToken) ?? (await verifySignature(dependencies, accessToken));
  if (!claims || claims.exp <= getUnixTime(dependencies.clock.now())) {
    throw new ApiError('unauthenticated', 'The access token is invalid or has expired.');
  }
  return claims.sessionId;
}
