import { create } from 'zustand';
import type { MemberRole, Profile } from '@/infrastructure/api/generated';
import type { SessionEndReason } from '@/infrastructure/api/token-session';
import { hasRole } from '../members/member-roles';

interface SessionState {
  isSignedIn: boolean;
  /** Outlives the session in memory, because its screens render once more while they unmount. */
  profile: Profile | null;
  /** Why the server ended the last session; null after a sign-out by the member. */
  endReason: SessionEndReason | null;
  companySwitchCount: number;
}

export const useSessionStore = create<SessionState>(() => ({
  isSignedIn: false,
  profile: null,
  endReason: null,
  companySwitchCount: 0,
}));

function selectProfile({ profile }: SessionState): Profile {
  if (!profile) throw new Error('The profile was read before a member signed in.');
  return profile;
}

export function getCurrentProfile(): Profile {
  return selectProfile(useSessionStore.getState());
}

export function useProfile(): Profile {
  return useSessionStore(selectProfile);
}

export function useHasRole(minimumRole: MemberRole): boolean {
  return hasRole(useProfile().member, minimumRole);
}
