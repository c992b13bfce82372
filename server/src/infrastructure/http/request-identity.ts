import type { Request } from 'express';
import { ApiError } from './api-error.ts';

export function getBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthenticated', 'The Authorization header has no bearer token.');
  return token;
}

/** Behind a proxy this is the client's address only when TRUSTED_PROXY_COUNT is set. */
export function getClientAddress(request: Request): string {
  return request.ip ?? 'disconnected';
}
