import { handleJob } from '../../infrastructure/jobs/job.ts';
import type { ServerModule } from '../../infrastructure/server-module.ts';
import { downloadMedia, downloadMediaJob } from './media-download.service.ts';
import { mountWebhookHandlers } from './webhook.handlers.ts';
import { whatsappLimitsSchema } from './whatsapp-limits.schemas.ts';
import * as routes from './whatsapp.routes.ts';

export const whatsappModule: ServerModule = {
  routes: Object.values(routes),
  publishedSchemas: { WhatsappLimits: whatsappLimitsSchema },
  mountHandlers: mountWebhookHandlers,
  jobHandlers: [
    handleJob(downloadMediaJob, (context, { messageId, retryCount }) => downloadMedia(context, messageId, retryCount), {
      isTransactional: false,
    }),
  ],
};
