import { answerConfirmation } from '@/components/overlays/confirmation.store';
import { hideToast } from '@/components/overlays/toast.store';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { Profile } from '@/infrastructure/api/generated';
import {
  getTokenSession,
  replaceTokenSession,
  type SessionEndReason,
  TokenSession,
} from '@/infrastructure/api/token-session';
import { getCacheKeyPrefix } from '@/infrastructure/cache/cache-persistence';
import { resetAppLock } from '@/infrastructure/lock/app-lock.store';
import type { Cleanup, SessionService } from '@/infrastructure/session-service';
import { removeStoredValues } from '@/infrastructure/storage/device-storage';
import { eraseOfflineCopies } from '../documents/offline-copies.store';
import { getCurrentProfile, useSessionStore } from './session.store';
import { readStoredSession, removeProfile, removeRefreshToken, saveRefreshToken } from './session-storage';

let sessionServices: SessionService[] = [];
const serviceCleanups: Cleanup[] = [];

export function stopSessionServices(): void {
  for (const cleanup of serviceCleanups.splice(0).reverse()) cleanup();
  replaceTokenSession(null);
  // Their actions refer to the records of the session that has ended.
  hideToast();
  answerConfirmation(false);
}

/** Keeps the member's outbox and drafts, for the next time that member signs in. */
export async function removeSessionData(memberId: string): Promise<void> {
  await Promise.all([
    removeRefreshToken(memberId),
    removeStoredValues(getCacheKeyPrefix(memberId)),
    getAdapters().fileTransfer.clearDownloads(),
    getAdapters().fileTransfer.clearMediaFiles(),
    eraseOfflineCopies(memberId),
  ]);
}

export async function deactivateSession(endReason: SessionEndReason | null): Promise<void> {
  stopSessionServices();
  useSessionStore.setState({ isSignedIn: false, endReason });
  resetAppLock();
  await Promise.all([removeProfile(), removeSessionData(getCurrentProfile().member.id)]);
}

export async function activateSession(
  profile: Profile,
  tokens: { refreshToken: string; accessToken?: string },
): Promise<void> {
  stopSessionServices();
  useSessionStore.setState({ profile });
  replaceTokenSession(
    new TokenSession({
      ...tokens,
      saveRefreshToken: (refreshToken) => saveRefreshToken(profile.member.id, refreshToken),
      onEnded: (reason) => void deactivateSession(reason),
    }),
  );
  for (const startService of sessionServices) serviceCleanups.push(await startService(profile.member.id));

  // The server can end the session while the services start, since they already send requests.
  if (!getTokenSession()) return stopSessionServices();
  useSessionStore.setState(({ isSignedIn: wasSignedIn, companySwitchCount }) => ({
    isSignedIn: true,
    endReason: null,
    companySwitchCount: wasSignedIn ? companySwitchCount + 1 : companySwitchCount,
  }));
}

export async function restoreSession(services: SessionService[]): Promise<void> {
  sessionServices = services;
  const storedSession = await readStoredSession();
  useSessionStore.setState({ isSignedIn: false, endReason: null });
  resetAppLock();
  if (storedSession) await activateSession(storedSession.profile, { refreshToken: storedSession.refreshToken });
}
