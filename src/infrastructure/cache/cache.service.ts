import { subscribeToResume } from '../network/network.store';
import { subscribeToSocketEvent } from '../realtime/socket-events';
import { combineCleanups, type SessionService } from '../session-service';
import { loadPersistedCache } from './cache-persistence';
import { clearQueries, handleRemoteChange, invalidateQueries, pollQueries } from './query-registry';

// Socket events are delivered at most once; this bounds how long a lost one leaves the screen stale.
const REFETCH_INTERVAL_MS = 60_000;

export const cacheService: SessionService = async (memberId) => {
  await loadPersistedCache(memberId);
  const refetchTimer = setInterval(pollQueries, REFETCH_INTERVAL_MS);

  return combineCleanups(
    subscribeToSocketEvent('resource:changed', handleRemoteChange),
    subscribeToSocketEvent('connect', invalidateQueries),
    subscribeToResume(invalidateQueries),
    () => clearInterval(refetchTimer),
    clearQueries,
  );
};
