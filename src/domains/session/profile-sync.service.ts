import { getProfile, type Profile } from '@/infrastructure/api/generated';
import { useCacheStore } from '@/infrastructure/cache/cache.store';
import type { Query } from '@/infrastructure/cache/query';
import { getQueryController, observeQuery } from '@/infrastructure/cache/query-registry';
import { combineCleanups, type SessionService } from '@/infrastructure/session-service';
import { useSessionStore } from './session.store';
import { saveProfile } from './session-storage';

/** Keeps the session's profile current, so that a changed role shows without a new sign-in. */
export const profileSyncService: SessionService = (memberId) => {
  const profileQuery: Query<Profile> = {
    key: 'profile',
    dependsOn: [{ resource: 'member', id: memberId }],
    fetchData: () => getProfile(),
  };
  const controller = getQueryController(profileQuery);

  function copyProfileToSession(): void {
    const profile = controller.getData();
    if (!profile || profile === useSessionStore.getState().profile) return;
    useSessionStore.setState({ profile });
    void saveProfile(profile);
  }

  return combineCleanups(useCacheStore.subscribe(copyProfileToSession), observeQuery(profileQuery));
};
