import { handleJob } from '../../infrastructure/jobs/job.ts';
import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './delivery.routes.ts';
import { notifyDeliveryFailedSubscriber } from './delivery.subscribers.ts';
import { deliverNextReply } from './delivery-attempt.service.ts';
import { deliverReplyJob } from './delivery-queue.service.ts';

export const deliveryModule: ServerModule = {
  routes: Object.values(routes),
  subscribers: [notifyDeliveryFailedSubscriber],
  jobHandlers: [
    handleJob(deliverReplyJob, (context, { conversationId }) => deliverNextReply(context, conversationId), {
      isTransactional: false,
    }),
  ],
};
