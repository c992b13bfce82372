import { handleJob } from '../../infrastructure/jobs/job.ts';
import type { ServerModule } from '../../infrastructure/server-module.ts';
import { hasRole } from '../members/members.policy.ts';
import { deleteExportFiles, EXPORT_HOLDER_TYPE } from './contact-exports.repository.ts';
import { exportContactsRoute } from './contact-exports.routes.ts';
import { deleteExportJob } from './contact-exports.service.ts';

export const contactExportsModule: ServerModule = {
  routes: [exportContactsRoute],
  downloadPolicies: [{ holderType: EXPORT_HOLDER_TYPE, canDownload: ({ actor }) => hasRole(actor, 'manager') }],
  jobHandlers: [handleJob(deleteExportJob, (context, { storageKey }) => deleteExportFiles(context, storageKey))],
};
