import { AppState } from 'react-native';
import { z } from 'zod';
import { handleAppStateChange, useAppLockStore } from '@/infrastructure/lock/app-lock.store';
import type { SessionService } from '@/infrastructure/session-service';
import { getMemberKeyPrefix, readStoredValue, writeStoredValue } from '@/infrastructure/storage/device-storage';
import { getCurrentProfile } from '../session/session.store';

/** One key for each of the account's companies: the setting survives a company switch, and a sign-out erases it. */
function listSettingKeys(): string[] {
  return getCurrentProfile().companies.map(({ memberId }) => `${getMemberKeyPrefix(memberId)}is-lock-enabled`);
}

export async function setLockEnabled(isEnabled: boolean): Promise<void> {
  await Promise.all(listSettingKeys().map((key) => writeStoredValue(key, isEnabled)));
  useAppLockStore.setState({ isEnabled });
}

/** Stopping it keeps the lock's state, because a company switch can complete in the background or behind the lock. */
export const appLockService: SessionService = async () => {
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const storedSettings = await Promise.all(listSettingKeys().map((key) => readStoredValue(key, z.boolean())));
  if (storedSettings.includes(true)) await setLockEnabled(true);

  return () => appStateSubscription.remove();
};
