import type { ServerModule } from '../../infrastructure/server-module.ts';
import { runDigestScheduler } from './digest-scheduler.ts';
import * as routes from './digests.routes.ts';

export const digestsModule: ServerModule = { routes: Object.values(routes), runBackgroundService: runDigestScheduler };
