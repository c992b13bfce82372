import { isFuture } from 'date-fns/isFuture';
import isDeepEqual from 'fast-deep-equal';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { LocalNotification } from '@/infrastructure/adapters/local-notifier';
import type { PushMessage, Reminder } from '@/infrastructure/api/generated';
import { createLocalNotification } from './notification-content';
import { requestPermissionAtFirstUse } from './notification-permission.store';

interface ScheduleEntry {
  notification: LocalNotification;
  triggerAt: string;
}

/** What was scheduled and not cancelled, by id. An entry that the system no longer lists has triggered. */
const submittedEntries = new Map<string, ScheduleEntry>();
let operationQueue: Promise<unknown> = Promise.resolve();

/** Each operation reads and then changes the system's schedule, so they run one at a time. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  const result = operationQueue.then(operation);
  operationQueue = Promise.allSettled([result]);
  return result;
}

async function cancelEntriesExcept(keptIds: string[]): Promise<void> {
  const { localNotifier } = getAdapters();
  for (const id of await localNotifier.listScheduledIds()) {
    if (keptIds.includes(id)) continue;
    await localNotifier.cancelScheduledNotification(id);
    submittedEntries.delete(id);
  }
}

/** Makes the system's schedule equal to `reminders`. */
export function scheduleReminders(reminders: Reminder[]): Promise<void> {
  return enqueueOperation(async () => {
    const entries = reminders.map((reminder) => ({
      notification: createLocalNotification(reminder),
      triggerAt: reminder.triggerAt,
    }));
    await cancelEntriesExcept(entries.map(({ notification }) => notification.id));

    const newEntries = entries.filter(
      (entry) => isFuture(entry.triggerAt) && !isDeepEqual(entry, submittedEntries.get(entry.notification.id)),
    );
    if (newEntries.length === 0 || !(await requestPermissionAtFirstUse())) return;
    for (const entry of newEntries) {
      await getAdapters().localNotifier.scheduleNotification(entry.notification, new Date(entry.triggerAt));
      submittedEntries.set(entry.notification.id, entry);
    }
  });
}

/** A push and a reminder with the same id announce the same event: only the earlier of the two is shown. */
export function showPush(message: PushMessage): Promise<void> {
  return enqueueOperation(async () => {
    const { localNotifier } = getAdapters();
    const notification = createLocalNotification(message);

    if (submittedEntries.delete(notification.id)) {
      const hasTriggered = !(await localNotifier.listScheduledIds()).includes(notification.id);
      if (hasTriggered) return;
      await localNotifier.cancelScheduledNotification(notification.id);
    }
    if (await requestPermissionAtFirstUse()) await localNotifier.showNotification(notification);
  });
}

export function eraseLocalNotifications(): Promise<void> {
  return enqueueOperation(async () => {
    submittedEntries.clear();
    await cancelEntriesExcept([]);
    await getAdapters().localNotifier.dismissShownNotifications();
  });
}
