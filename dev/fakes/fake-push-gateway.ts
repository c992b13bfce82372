import { socketPushGateway } from '@/infrastructure/adapters/native/socket-push-gateway';
import type { PushGateway } from '@/infrastructure/adapters/push-gateway';
import type { PushMessage } from '@/infrastructure/api/generated';
import { type Cleanup, combineCleanups } from '@/infrastructure/session-service';

/** Relays the pushes of the connected server, and lets a test emit its own. */
export class FakePushGateway implements PushGateway {
  readonly register = socketPushGateway.register;
  readonly unregister = socketPushGateway.unregister;
  private readonly handlers = new Set<(message: PushMessage) => void>();

  onReceive(handler: (message: PushMessage) => void): Cleanup {
    this.handlers.add(handler);
    return combineCleanups(socketPushGateway.onReceive(handler), () => this.handlers.delete(handler));
  }

  emitPush(message: PushMessage): void {
    for (const handler of this.handlers) handler(message);
  }
}
