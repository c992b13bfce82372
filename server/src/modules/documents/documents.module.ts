import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as directoryRoutes from './directories.routes.ts';
import * as documentRoutes from './documents.routes.ts';
import { canViewDocument } from './documents.service.ts';

export const documentsModule: ServerModule = {
  routes: [...Object.values(documentRoutes), ...Object.values(directoryRoutes)],
  downloadPolicies: [{ holderType: 'document', canDownload: canViewDocument }],
};
