import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './channels.routes.ts';
import { notifyChannelBrokenSubscriber } from './channels.subscribers.ts';

export const channelsModule: ServerModule = {
  routes: Object.values(routes),
  subscribers: [notifyChannelBrokenSubscriber],
};
