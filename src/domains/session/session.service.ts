import { getProfile, logOut, selectCompany, type TokenPair } from '@/infrastructure/api/generated';
import { getTokenSession } from '@/infrastructure/api/token-session';
import { readStoredEntries } from '@/infrastructure/outbox/outbox.store';
import { getMemberKeyPrefix, removeStoredValues } from '@/infrastructure/storage/device-storage';
import { eraseLocalFiles } from '../attachments/local-files.service';
import { getCurrentProfile } from './session.store';
import { activateSession, deactivateSession, removeSessionData } from './session-lifecycle';
import { saveProfile, saveRefreshToken } from './session-storage';

/** Does not wait for the server: offline, the erased token is useless and its session expires unused. */
export function revokeRefreshToken(refreshToken: string | undefined): void {
  if (refreshToken) void logOut({ body: { refreshToken }, throwOnError: false });
}

/** Signs in with tokens that are scoped to a company. */
export async function startSession({ accessToken, refreshToken }: TokenPair): Promise<void> {
  const { data: profile } = await getProfile({ auth: accessToken });
  await saveRefreshToken(profile.member.id, refreshToken);
  await saveProfile(profile);
  await activateSession(profile, { accessToken, refreshToken });
}

/** Moves the signed-in account to a session in another of its companies. */
export async function replaceSession(tokens: TokenPair): Promise<void> {
  const previousMemberId = getCurrentProfile().member.id;
  const previousSession = getTokenSession();

  await startSession(tokens);

  revokeRefreshToken(previousSession?.refreshToken);
  await removeSessionData(previousMemberId);
}

/** `companyId` must differ from the current company. */
export async function switchCompany(companyId: string): Promise<void> {
  const { data: tokens } = await selectCompany({ body: { companyId } });
  await replaceSession(tokens);
}

function listOwnMemberIds(): string[] {
  return getCurrentProfile().companies.map(({ memberId }) => memberId);
}

/** Counts over all of the account's companies, since a sign-out erases them all. */
export async function countUnsentEntries(): Promise<number> {
  return (await Promise.all(listOwnMemberIds().map(readStoredEntries))).flat().length;
}

export async function signOut(): Promise<void> {
  const memberIds = listOwnMemberIds();
  revokeRefreshToken(getTokenSession()?.refreshToken);
  await deactivateSession(null);
  await Promise.all(memberIds.map((memberId) => removeStoredValues(getMemberKeyPrefix(memberId))));
  await eraseLocalFiles(memberIds);
}
