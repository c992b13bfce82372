import { subMinutes } from 'date-fns/subMinutes';
import { z } from 'zod';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import { getContactErasureCount } from '@/infrastructure/api/generated';
import { purgeStaleData } from '@/infrastructure/cache/query-registry';
import { subscribeToSocketEvent } from '@/infrastructure/realtime/socket-events';
import { combineCleanups, type SessionService } from '@/infrastructure/session-service';
import { getMemberKeyPrefix, readStoredValue, writeStoredValue } from '@/infrastructure/storage/device-storage';
import { removeOrphanedDrafts } from './orphaned-drafts.service';

// A newer file may be in use for another contact: a recording in progress, or a photo under review.
const MIN_MEDIA_AGE_MINUTES = 10;

async function clearCachedCopies(): Promise<void> {
  const { fileTransfer, localNotifier } = getAdapters();
  await Promise.all([
    purgeStaleData(),
    localNotifier.dismissShownNotifications(),
    fileTransfer.clearMediaFiles(subMinutes(new Date(), MIN_MEDIA_AGE_MINUTES)),
    fileTransfer.clearDownloads(),
  ]);
}

/**
 * Removes the phone's copies of erased contacts. The server keeps no id of an erased record, only a count of erasures,
 * so a phone that was offline at the time detects one by comparing that count on each connection.
 */
export const erasureSyncService: SessionService = (memberId) => {
  const countKey = `${getMemberKeyPrefix(memberId)}contact-erasure-count`;
  const abortController = new AbortController();
  const { signal } = abortController;

  async function removeErasedData(): Promise<void> {
    const handledCount = (await readStoredValue(countKey, z.number())) ?? 0;
    const { count } = (await getContactErasureCount({ signal })).data;
    if (count === handledCount) return;

    await removeOrphanedDrafts(signal);
    await clearCachedCopies();
    if (!signal.aborted) await writeStoredValue(countKey, count);
  }

  function startRemoval(): void {
    // After a failure the stored count is unchanged, so the next connection retries.
    removeErasedData().catch(() => undefined);
  }

  return combineCleanups(
    subscribeToSocketEvent('connect', startRemoval),
    subscribeToSocketEvent('resource:changed', ({ resource }) => {
      if (resource === 'contact_erasure') startRemoval();
    }),
    () => abortController.abort(),
  );
};
