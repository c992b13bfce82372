import { useAvatarPhotosStore } from '@/components/display/avatar-photos.store';
import type { Member } from '@/infrastructure/api/generated';
import { getCachedData, useCacheStore } from '@/infrastructure/cache/cache.store';
import { getQueryController } from '@/infrastructure/cache/query-registry';
import { subscribeToSocketEvent } from '@/infrastructure/realtime/socket-events';
import { combineCleanups, type SessionService } from '@/infrastructure/session-service';
import { membersQuery } from './members.service';

function copyPhotosFromCache(): void {
  const members = getCachedData(membersQuery.key) as Member[] | undefined;
  if (!members) return;
  useAvatarPhotosStore.setState(Object.fromEntries(members.map(({ id, avatarUrl }) => [id, avatarUrl])), true);
}

function refetchMembers(): void {
  void getQueryController(membersQuery).refetch();
}

/** Gives every `Avatar` its member's photo. It does not observe the query, which would refetch it every minute. */
export const memberPhotosService: SessionService = () => {
  const stopService = combineCleanups(
    useCacheStore.subscribe((entries, previousEntries) => {
      if (entries[membersQuery.key] !== previousEntries[membersQuery.key]) copyPhotosFromCache();
    }),
    subscribeToSocketEvent('connect', refetchMembers),
    subscribeToSocketEvent('resource:changed', ({ resource }) => {
      if (resource === 'member') refetchMembers();
    }),
    () => useAvatarPhotosStore.setState({}, true),
  );
  // Creating the controller loads the persisted list, so photos also show offline.
  getQueryController(membersQuery);
  return stopService;
};
