import { subscribeToSocketEvent } from '@/infrastructure/realtime/socket-events';
import { combineCleanups, type SessionService } from '@/infrastructure/session-service';
import { applyCustomerMessage } from './messages.service';

export const inboxRealtimeService: SessionService = () =>
  combineCleanups(
    subscribeToSocketEvent('inbox:new', applyCustomerMessage),
    subscribeToSocketEvent('message:updated', applyCustomerMessage),
  );
