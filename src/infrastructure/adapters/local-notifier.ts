import type { Cleanup } from '../session-service';

export interface NotificationPermission {
  isGranted: boolean;
  /** False once only the system's settings can grant it. */
  canRequest: boolean;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Android lists each channel by name in the system's settings. */
  channel: { id: string; name: string };
  /** Passed to the tap handler. */
  data: Record<string, unknown>;
}

/** The system's notification centre. */
export interface LocalNotifier {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: (channel: LocalNotification['channel']) => Promise<NotificationPermission>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  scheduleNotification: (notification: LocalNotification, triggerAt: Date) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  cancelScheduledNotification: (id: string) => Promise<void>;
  dismissShownNotifications: () => Promise<void>;
  /** Also reports the tap that launched the app, once. */
  onTap: (handler: (data: unknown) => void) => Cleanup;
}
