import type { ServerModule } from '../../infrastructure/server-module.ts';
import { mentionSubscriber } from './notes.jobs.ts';
import { canDownloadNoteFiles } from './notes.policy.ts';
import * as routes from './notes.routes.ts';

export const notesModule: ServerModule = {
  routes: Object.values(routes),
  downloadPolicies: [{ holderType: 'note', canDownload: canDownloadNoteFiles }],
  subscribers: [mentionSubscriber],
};
