import { createContext, use } from 'react';
import type { Profile } from '../generated/index.ts';

export const ProfileContext = createContext<Profile | null>(null);

/** The signed-in member and their company. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile() requires a CompanyLayout ancestor.');
  return profile;
}
