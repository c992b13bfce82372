import type {
  LocalNotification,
  LocalNotifier,
  NotificationPermission,
} from '@/infrastructure/adapters/local-notifier';
import type { Cleanup } from '@/infrastructure/session-service';

/** An in-memory notification centre that tests can inspect and tap. */
export class FakeLocalNotifier implements LocalNotifier {
  permission: NotificationPermission = { isGranted: false, canRequest: true };
  /** The user's answer to the permission prompt. */
  isPromptAccepted = true;
  /** One entry per banner, oldest first. */
  shownNotifications: LocalNotification[] = [];
  scheduledNotifications: (LocalNotification & { triggerAt: Date })[] = [];
  private tapHandler: ((data: unknown) => void) | undefined;
  private launchTapData: unknown;

  /** With `launchTapData`, the app starts as if by a tap on a notification with that data. */
  constructor(launchTapData?: unknown) {
    this.launchTapData = launchTapData;
  }

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<NotificationPermission> {
    if (this.permission.canRequest) this.permission = { isGranted: this.isPromptAccepted, canRequest: false };
    return this.getPermission();
  }

  showNotification(notification: LocalNotification): Promise<void> {
    this.shownNotifications.push(notification);
    return Promise.resolve();
  }

  async scheduleNotification(notification: LocalNotification, triggerAt: Date): Promise<void> {
    await this.cancelScheduledNotification(notification.id);
    this.scheduledNotifications.push({ ...notification, triggerAt });
  }

  listScheduledIds(): Promise<string[]> {
    return Promise.resolve(this.scheduledNotifications.map(({ id }) => id));
  }

  cancelScheduledNotification(id: string): Promise<void> {
    this.scheduledNotifications = this.scheduledNotifications.filter((notification) => notification.id !== id);
    return Promise.resolve();
  }

  dismissShownNotifications(): Promise<void> {
    this.shownNotifications = [];
    return Promise.resolve();
  }

  onTap(handler: (data: unknown) => void): Cleanup {
    this.tapHandler = handler;
    if (this.launchTapData) handler(this.launchTapData);
    this.launchTapData = undefined;
    return () => (this.tapHandler = undefined);
  }

  triggerScheduledNotifications(): void {
    this.shownNotifications.push(...this.scheduledNotifications.splice(0));
  }

  tapLatestNotification(): void {
    this.tapHandler?.(this.shownNotifications.pop()?.data);
  }
}
