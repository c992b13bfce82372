import { handleJob } from '../../infrastructure/jobs/job.ts';
import type { ServerModule } from '../../infrastructure/server-module.ts';
import { checkLateness, checkLatenessJob } from './lateness.service.ts';
import * as routes from './shifts.routes.ts';

export const shiftsModule: ServerModule = {
  routes: Object.values(routes),
  jobHandlers: [handleJob(checkLatenessJob, (context, { shiftId }) => checkLateness(context, shiftId))],
};
