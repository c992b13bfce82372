import { create } from 'zustand';
import { revokeRefreshToken, startSession } from '@/domains/session/session.service';
import { type Credentials, logIn, type LoginResult, selectCompany } from '@/infrastructure/api/generated';

/** The sign-in that waits for a company to be picked. Its tokens stay out of navigation params and storage. */
export const usePendingLoginStore = create<{ login: LoginResult | null }>(() => ({ login: null }));

export async function signIn(credentials: Credentials): Promise<'signed_in' | 'several_companies' | 'no_company'> {
  const { data: login } = await logIn({ body: credentials });
  if (login.companies.length === 0) {
    revokeRefreshToken(login.refreshToken);
    return 'no_company';
  }
  if (login.companies.length > 1) {
    usePendingLoginStore.setState({ login });
    return 'several_companies';
  }
  await startSession(login);
  return 'signed_in';
}

/** Ends the session without a company, which would otherwise stay among the account's signed-in devices. */
export function discardPendingLogin(): void {
  revokeRefreshToken(usePendingLoginStore.getState().login?.refreshToken);
  usePendingLoginStore.setState({ login: null });
}

export async function completeSignIn(login: LoginResult, companyId: string): Promise<void> {
  const { data: tokens } = await selectCompany({ body: { companyId }, auth: login.accessToken });
  await startSession(tokens);
  discardPendingLogin();
}
