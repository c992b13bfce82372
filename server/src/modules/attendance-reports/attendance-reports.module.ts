import type { ServerModule } from '../../infrastructure/server-module.ts';
import { hasRole } from '../members/members.policy.ts';
import * as routes from './reports.routes.ts';
import { TIMESHEET_HOLDER_TYPE } from './timesheet.repository.ts';

export const attendanceReportsModule: ServerModule = {
  routes: Object.values(routes),
  downloadPolicies: [{ holderType: TIMESHEET_HOLDER_TYPE, canDownload: ({ actor }) => hasRole(actor, 'manager') }],
};
