import { Server } from 'socket.io';

/** A real Socket.IO server that sends the app whatever events a test scripts. */
export function attachFakeSocketServer(httpServer) {
  const socketServer = new Server(httpServer, { transports: ['websocket'], serveClient: false });
  const receivedEvents = [];
  let getRefusalCode = (_token) => undefined;

  socketServer.use((socket, next) => {
    const refusalCode = getRefusalCode(socket.handshake.auth.token);
    next(refusalCode && new Error(refusalCode));
  });
  socketServer.on('connection', (socket) => socket.onAny((name, payload) => receivedEvents.push([name, payload])));

  async function waitForConnection() {
    if (socketServer.sockets.sockets.size === 0)
      await new Promise((resolve) => socketServer.once('connection', resolve));
  }

  return {
    /** The `[name, payload]` pairs that the app has emitted. */
    receivedEvents,
    waitForConnection,
    /** Emits `[name, payload]` pairs in order, once the app is connected. */
    replayEvents: async (...events) => {
      await waitForConnection();
      for (const [name, payload] of events) socketServer.emit(name, payload);
    },
    /** `getCode` maps a handshake's token to an error code, or to undefined to accept it. */
    refuseHandshakes: (getCode) => {
      getRefusalCode = getCode;
    },
    disconnectAll: () => socketServer.disconnectSockets(),
    close: () => socketServer.close(),
  };
}
