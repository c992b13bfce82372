import { client } from '../generated/client.gen.ts';
import { getErrorCode } from './api-error.ts';
import { getSession, refreshSession } from './session.ts';

const REQUEST_TIMEOUT_MS = 60_000;

function fetchWithTimeout(request: Request): Promise<Response> {
  return fetch(request, { signal: AbortSignal.any([request.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]) });
}

async function isTokenRefused(response: Response): Promise<boolean> {
  if (response.status !== 401 && response.status !== 403) return false;
  const code = getErrorCode(await response.clone().json());
  return code === 'unauthenticated' || code === 'session_revoked' || code === 'member_disabled';
}

async function fetchWithTokenRefresh(request: Request): Promise<Response> {
  const requestSession = getSession();
  const response = await fetchWithTimeout(request.clone());
  if (!requestSession || !request.headers.has('Authorization') || !(await isTokenRefused(response))) return response;

  const session = await refreshSession();
  // Another tab may have switched the account or the company, where this request must not be repeated.
  if (session?.email !== requestSession.email || session.memberId !== requestSession.memberId) return response;
  request.headers.set('Authorization', `Bearer ${session.accessToken}`);
  return fetchWithTimeout(request);
}

export function configureApiClient(): void {
  client.setConfig({
    baseUrl: window.location.origin,
    auth: () => getSession()?.accessToken,
    fetch: (input, init) => fetchWithTokenRefresh(new Request(input, init)),
  });
}
