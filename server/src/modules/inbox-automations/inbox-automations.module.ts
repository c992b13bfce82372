import type { ServerModule } from '../../infrastructure/server-module.ts';
import { conversationActions } from './conversation.actions.ts';
import { conversationConditions } from './conversation.conditions.ts';
import { conversationSubject, conversationVariables } from './conversation.subject.ts';
import { conversationTemplates } from './conversation.templates.ts';
import { conversationTriggers } from './conversation.triggers.ts';
import { replyActions } from './reply.actions.ts';
import { statusActions } from './status.actions.ts';

export const inboxAutomationsModule: ServerModule = {
  automationDefinitions: {
    subjects: [conversationSubject],
    triggers: conversationTriggers,
    conditions: conversationConditions,
    actions: [...replyActions, ...conversationActions, ...statusActions],
    variables: conversationVariables,
    templates: conversationTemplates,
  },
};
