import { listReminders, type Reminder } from '@/infrastructure/api/generated';
import { useCacheStore } from '@/infrastructure/cache/cache.store';
import type { Query } from '@/infrastructure/cache/query';
import { getQueryController, observeQuery } from '@/infrastructure/cache/query-registry';
import { combineCleanups, type SessionService } from '@/infrastructure/session-service';
import { usePermissionStore } from './notification-permission.store';
import { eraseLocalNotifications, scheduleReminders } from './notification-scheduler';

// Not persisted: after an offline start, the system's schedule stays as it is.
const remindersQuery: Query<{ items: Reminder[] }> = {
  key: 'reminders',
  dependsOn: [
    { resource: 'notification_prefs' },
    { resource: 'conversation' },
    { resource: 'calendar_event' },
    { resource: 'course' },
    { resource: 'course_enrollments' },
  ],
  fetchData: () => listReminders(),
};

/** Keeps the member's reminders scheduled on the phone, so that they trigger while the app is closed. */
export const remindersService: SessionService = () => {
  const controller = getQueryController(remindersQuery);

  function synchronizeSchedule(): void {
    const reminders = controller.getData();
    if (reminders) void scheduleReminders(reminders.items);
  }

  return combineCleanups(
    useCacheStore.subscribe((entries, previousEntries) => {
      if (entries[remindersQuery.key] !== previousEntries[remindersQuery.key]) synchronizeSchedule();
    }),
    usePermissionStore.subscribe((permission, previousPermission) => {
      if (permission.isGranted && !previousPermission.isGranted) synchronizeSchedule();
    }),
    observeQuery(remindersQuery),
    () => void eraseLocalNotifications(),
  );
};
