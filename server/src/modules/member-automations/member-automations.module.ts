import type { ServerModule } from '../../infrastructure/server-module.ts';
import { defineNotifyAction } from '../company-automations/notify.action.ts';
import { memberConditions } from './member.conditions.ts';
import { memberSubject, memberVariables } from './member.subject.ts';
import { memberTriggers } from './member.triggers.ts';

const notifyAction = defineNotifyAction({
  recordType: 'member',
  notificationType: 'automation_member',
  roles: { member: { label: { en: 'the colleague', es: 'esa persona' }, getMemberId: ({ id }) => id } },
  getTarget: ({ id, name }) => ({ entityId: id, subject: name, sourceId: id }),
});

export const memberAutomationsModule: ServerModule = {
  automationDefinitions: {
    subjects: [memberSubject],
    triggers: memberTriggers,
    conditions: memberConditions,
    actions: [notifyAction],
    variables: memberVariables,
  },
};
