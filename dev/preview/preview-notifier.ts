import { FakeLocalNotifier } from '../fakes/fake-local-notifier';

declare global {
  interface Window {
    /** Set by a browser test that starts the app as a tap on a notification does. */
    kontorLaunchTapData?: unknown;
    /** Lets browser tests read and tap notifications. */
    kontorNotifier: FakeLocalNotifier;
  }
}

export const previewNotifier = new FakeLocalNotifier(window.kontorLaunchTapData);

window.kontorNotifier = previewNotifier;
