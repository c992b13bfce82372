import { io } from 'socket.io-client';
import { getApiUrl } from '../api/api-client';
import { getTokenSession } from '../api/token-session';
import { subscribeToResume } from '../network/network.store';
import type { SessionService } from '../session-service';
import { setActiveSocket } from './socket-emitter';
import { dispatchServerEvent, notifySubscribers } from './socket-events';

const HANDSHAKE_RETRY_DELAY_MS = 2000;

export const socketService: SessionService = () => {
  const session = getTokenSession();
  if (!session) throw new Error('socketService was started without a token session.');

  let handshakeToken = '';
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = io(getApiUrl(), {
    transports: ['websocket'],
    forceNew: true,
    auth: (sendHandshake) => {
      // When the refresh fails, the server refuses the empty token and `connect_error` schedules a retry.
      void session
        .getAccessToken()
        .catch(() => '')
        .then((token) => {
          handshakeToken = token;
          sendHandshake({ token });
        });
    },
  });

  setActiveSocket(socket);
  socket.onAny(dispatchServerEvent);
  socket.on('connect', () => notifySubscribers('connect'));

  // Socket.IO reconnects by itself after a network failure, but not after the server refuses or closes the socket.
  socket.on('connect_error', (error) => {
    if (socket.active) return;
    retryTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
    if (error.message === 'unauthenticated') session.discardAccessToken(handshakeToken);
    session.handleErrorCode(error.message);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });

  // iOS closes a suspended app's sockets without an event, so `connected` cannot be trusted after a resume.
  const unsubscribeFromResume = subscribeToResume(() => socket.disconnect().connect());

  return () => {
    setActiveSocket(null);
    unsubscribeFromResume();
    clearTimeout(retryTimer);
    socket.disconnect();
  };
};
