import { subscribeToSocketEvent } from '@/infrastructure/realtime/socket-events';
import { combineCleanups, type SessionService } from '@/infrastructure/session-service';
import { receiveCustomerMessage } from './messages.service';

export const inboxRealtimeService: SessionService = () =>
  combineCleanups(
    subscribeToSocketEvent('inbox:new', receiveCustomerMessage),
    subscribeToSocketEvent('message:updated', receiveCustomerMessage),
  );
