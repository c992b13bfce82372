import { defineRoute } from '../auth/define-route.ts';
import { attachmentSchema } from '../files/files.schemas.ts';
import { exportContacts } from './contact-exports.service.ts';

export const exportContactsRoute = defineRoute({
  operationId: 'exportContacts',
  method: 'post',
  path: '/contact-exports',
  minimumRole: 'manager',
  isTransactional: false,
  response: attachmentSchema,
  handler: (context) => exportContacts(context),
});
