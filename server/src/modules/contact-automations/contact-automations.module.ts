import type { ServerModule } from '../../infrastructure/server-module.ts';
import { contactActions } from './contact.actions.ts';
import { contactConditions, listCustomFieldConditions } from './contact.conditions.ts';
import { contactSubject, contactVariables } from './contact.subject.ts';
import { contactTemplates, contactTriggers } from './contact.triggers.ts';

export const contactAutomationsModule: ServerModule = {
  automationDefinitions: {
    subjects: [contactSubject],
    triggers: contactTriggers,
    conditions: contactConditions,
    conditionSources: [listCustomFieldConditions],
    actions: contactActions,
    variables: contactVariables,
    templates: contactTemplates,
  },
};
