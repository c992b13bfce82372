import type { ServerModule } from '../../infrastructure/server-module.ts';
import { ratingRequestEvent } from './ratings.events.ts';
import { ratingRequestSubscriber } from './ratings.jobs.ts';
import * as routes from './ratings.routes.ts';

export const ratingsModule: ServerModule = {
  routes: Object.values(routes),
  socketEvents: [ratingRequestEvent],
  subscribers: [ratingRequestSubscriber],
};
