import type { ServerModule } from '../../infrastructure/server-module.ts';
import { hasRole } from '../members/members.policy.ts';
import { EXPORT_HOLDER_TYPE } from './contact-exports.repository.ts';
import { exportContactsRoute } from './contact-exports.routes.ts';

export const contactExportsModule: ServerModule = {
  routes: [exportContactsRoute],
  downloadPolicies: [{ holderType: EXPORT_HOLDER_TYPE, canDownload: ({ actor }) => hasRole(actor, 'manager') }],
};
