/** Keeps the app's content out of the system's app switcher. */
export interface AppSwitcherProtection {
  enableProtection: () => Promise<void>;
  disableProtection: () => Promise<void>;
}
