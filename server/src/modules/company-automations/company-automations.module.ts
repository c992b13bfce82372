import type { ServerModule } from '../../infrastructure/server-module.ts';
import { companyConditions, companySubject, companyVariables } from './company.subject.ts';
import { defineNotifyAction } from './notify.action.ts';
import { companyOptionSources } from './option-sources.ts';
import { scheduleTemplates, scheduleTriggers } from './schedule.triggers.ts';
import { webhookAction } from './webhook.action.ts';
import { getWebhookSecretRoute } from './webhook.routes.ts';

export const companyAutomationsModule: ServerModule = {
  routes: [getWebhookSecretRoute],
  automationDefinitions: {
    subjects: [companySubject],
    triggers: scheduleTriggers,
    conditions: companyConditions,
    actions: [
      defineNotifyAction({
        recordType: 'company',
        notificationType: 'automation_reminder',
        roles: {},
        getTarget: (_company, automation) => ({ entityId: automation.id, subject: automation.name }),
      }),
      webhookAction,
    ],
    variables: companyVariables,
    optionSources: companyOptionSources,
    templates: scheduleTemplates,
  },
};
