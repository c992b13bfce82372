import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { Dependencies } from '../../infrastructure/runtime.ts';

const ALGORITHM = 'HS256';

/** The one thing that a signed URL permits. It is also the URL's second path segment. */
export type FileOperation = 'upload' | 'original' | 'thumbnail' | 'contact-archive';

interface FileClaims {
  companyId: string;
  /** A storage key; for `contact-archive`, a contact's id. */
  resourceId: string;
}

/** The URL is its own credential, so that image views, media players and native uploaders need no header. */
export async function createSignedUrl(
  { config, companyId }: Context,
  operation: FileOperation,
  resourceId: string,
  expiresAt: Date,
): Promise<string> {
  const token = await new SignJWT({ companyId, resourceId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(`kontor:file:${operation}`)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(config.TOKEN_SECRET));
  return `${config.PUBLIC_URL}/file-content/${operation}/${token}`;
}

export async function verifyFileToken(
  { config, clock }: Dependencies,
  operation: FileOperation,
  token: string,
): Promise<FileClaims> {
  try {
    const options = { algorithms: [ALGORITHM], audience: `kontor:file:${operation}`, currentDate: clock.now() };
    return (await jwtVerify<FileClaims>(token, Buffer.from(config.TOKEN_SECRET), options)).payload;
  } catch {
    throw new ApiError('not_found', 'The file URL is invalid or has expired.');
  }
}
