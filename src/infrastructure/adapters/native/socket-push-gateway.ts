import { Platform } from 'react-native';
import { registerDeviceToken, unregisterDeviceToken } from '../../api/generated';
import { subscribeToSocketEvent } from '../../realtime/socket-events';
import type { PushGateway } from '../push-gateway';

/** Receives over the session's socket. With no push vendor, nothing wakes an app that is closed or suspended. */
export const socketPushGateway: PushGateway = {
  register: async (token) => {
    await registerDeviceToken({ body: { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' } });
  },
  unregister: async () => {
    await unregisterDeviceToken();
  },
  onReceive: (handler) => subscribeToSocketEvent('notification:new', handler),
};
