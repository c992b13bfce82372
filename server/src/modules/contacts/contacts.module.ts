import { handleJob } from '../../infrastructure/jobs/job.ts';
import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as activityRoutes from './contact-activity.routes.ts';
import { mountContactArchiveHandler } from './contact-archive.handler.ts';
import { purgeContactJob } from './contact-deletion.service.ts';
import { purgeDeletedContact } from './contact-erasure.service.ts';
import * as lifecycleRoutes from './contact-lifecycle.routes.ts';
import * as routes from './contacts.routes.ts';

export const contactsModule: ServerModule = {
  routes: Object.values({ ...routes, ...activityRoutes, ...lifecycleRoutes }),
  mountHandlers: mountContactArchiveHandler,
  jobHandlers: [handleJob(purgeContactJob, (context, { contactId }) => purgeDeletedContact(context, contactId))],
};
