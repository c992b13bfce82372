import type { PushMessage } from '../api/generated';
import type { Cleanup } from '../session-service';

/** The transport that brings the server's pushes to this device. */
export interface PushGateway {
  /** Ties the device's token to the current session. The server deletes it when the session ends. */
  register: (token: string) => Promise<void>;
  unregister: () => Promise<void>;
  onReceive: (handler: (message: PushMessage) => void) => Cleanup;
}
