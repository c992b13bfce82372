import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './ticket-comments.routes.ts';
import { canDownloadCommentFiles } from './ticket-comments.service.ts';

export const ticketCommentsModule: ServerModule = {
  routes: Object.values(routes),
  downloadPolicies: [{ holderType: 'ticket_comment', canDownload: canDownloadCommentFiles }],
};
