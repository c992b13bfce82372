import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { Profile } from '@/infrastructure/api/generated';
import { zProfile } from '@/infrastructure/api/generated/zod.gen';
import { readStoredValue, removeStoredValue, writeStoredValue } from '@/infrastructure/storage/device-storage';

const PROFILE_KEY = 'profile';

// Keyed by member, so that a crash during a company switch cannot pair one company's token with another's profile.
function getRefreshTokenKey(memberId: string): string {
  return `kontor.refresh-token.${memberId}`;
}

export function saveRefreshToken(memberId: string, refreshToken: string): Promise<void> {
  return getAdapters().secureStorage.setItem(getRefreshTokenKey(memberId), refreshToken);
}

export function removeRefreshToken(memberId: string): Promise<void> {
  return getAdapters().secureStorage.removeItem(getRefreshTokenKey(memberId));
}

export function saveProfile(profile: Profile): Promise<void> {
  return writeStoredValue(PROFILE_KEY, profile);
}

export function removeProfile(): Promise<void> {
  return removeStoredValue(PROFILE_KEY);
}

export async function readStoredSession(): Promise<{ profile: Profile; refreshToken: string } | undefined> {
  const profile = await readStoredValue(PROFILE_KEY, zProfile);
  if (!profile) return undefined;
  const refreshToken = await getAdapters().secureStorage.getItem(getRefreshTokenKey(profile.member.id));
  return refreshToken ? { profile, refreshToken } : undefined;
}
