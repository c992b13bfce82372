import { createHandshakeMiddleware } from '../../infrastructure/realtime/socket-server.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { getVisitorRoom, WEBCHAT_NAMESPACE } from './webchat.events.ts';
import { authenticateVisitor, type VisitorScope } from './webchat-sessions.service.ts';

export function attachVisitorSockets(runtime: Runtime): void {
  const namespace = runtime.socketServer.of(WEBCHAT_NAMESPACE);
  namespace.use(
    createHandshakeMiddleware(runtime.logger, async (socket, token) => {
      socket.data = await authenticateVisitor(runtime, token, socket.handshake.headers.origin);
    }),
  );
  namespace.on('connection', (socket) => {
    const { visitor } = socket.data as VisitorScope;
    void socket.join(getVisitorRoom(visitor.id));
  });
}
