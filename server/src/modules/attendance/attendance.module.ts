import { handleJob } from '../../infrastructure/jobs/job.ts';
import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './attendance.routes.ts';
import { flagOpenSession, flagSessionJob } from './missing-check-out.service.ts';

export const attendanceModule: ServerModule = {
  routes: Object.values(routes),
  jobHandlers: [handleJob(flagSessionJob, (context, { memberId }) => flagOpenSession(context, memberId))],
};
