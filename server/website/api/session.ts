import { queryOptions } from '@tanstack/react-query';
import {
  type BrowserSession,
  type Credentials,
  logInBrowser,
  logOutBrowser,
  refreshBrowserSession,
  selectBrowserCompany,
} from '../generated/index.ts';
import { accountQueryClient } from './query-client.ts';

/** Null when signed out. It refetches on focus, which picks up a sign-out or a company switch in another tab. */
export const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: async () => (await refreshBrowserSession()).data.session,
  refetchOnMount: false,
});

export function getSession(): BrowserSession | null {
  return accountQueryClient.getQueryData(sessionQuery.queryKey) ?? null;
}

export async function setSession(session: BrowserSession | null): Promise<void> {
  // A refresh that is in flight carries the previous cookie.
  await accountQueryClient.cancelQueries(sessionQuery);
  accountQueryClient.setQueryData(sessionQuery.queryKey, session);
}

/** Concurrent callers share one request. */
export function refreshSession(): Promise<BrowserSession | null> {
  return accountQueryClient.query(sessionQuery);
}

export async function signIn(credentials: Credentials): Promise<void> {
  await setSession((await logInBrowser({ body: credentials })).data);
}

export async function switchCompany(companyId: string): Promise<void> {
  await setSession((await selectBrowserCompany({ body: { companyId } })).data);
}

export async function signOut(): Promise<void> {
  await logOutBrowser();
  await setSession(null);
}
