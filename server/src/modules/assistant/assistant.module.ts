import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './assistant.routes.ts';
import { editedProposalSubscriber } from './assistant.subscribers.ts';

export const assistantModule: ServerModule = { routes: Object.values(routes), subscribers: [editedProposalSubscriber] };
