import type { ServerModule } from '../../infrastructure/server-module.ts';
import { groupSource, postToGroupAction } from './post-to-group.action.ts';

export const chatAutomationsModule: ServerModule = {
  automationDefinitions: { actions: [postToGroupAction], optionSources: [groupSource] },
};
