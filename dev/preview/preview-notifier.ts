import type { NotificationPermission } from '@/infrastructure/adapters/local-notifier';
import { FakeLocalNotifier } from '../fakes/fake-local-notifier';

declare global {
  interface Window {
    /** Set by a browser test that starts the app as a tap on a notification does. */
    kontorLaunchTapData?: unknown;
    /** Lets browser tests read and tap notifications. */
    kontorNotifier: FakeLocalNotifier;
  }
}

const PERMISSION_KEY = 'kontor.notification-permission';

/** Keeps the permission across a reload, as a phone does across a restart. The app prompts for it only once. */
class PreviewNotifier extends FakeLocalNotifier {
  constructor(launchTapData?: unknown) {
    super(launchTapData);
    const storedPermission = localStorage.getItem(PERMISSION_KEY);
    if (storedPermission) this.permission = JSON.parse(storedPermission) as NotificationPermission;
  }

  override async requestPermission(): Promise<NotificationPermission> {
    const permission = await super.requestPermission();
    localStorage.setItem(PERMISSION_KEY, JSON.stringify(permission));
    return permission;
  }
}

export const previewNotifier = new PreviewNotifier(window.kontorLaunchTapData);

window.kontorNotifier = previewNotifier;
