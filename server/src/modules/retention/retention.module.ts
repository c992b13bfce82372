import type { ServerModule } from '../../infrastructure/server-module.ts';
import { runRetentionScheduler } from './retention.service.ts';

export const retentionModule: ServerModule = { runBackgroundService: runRetentionScheduler };
