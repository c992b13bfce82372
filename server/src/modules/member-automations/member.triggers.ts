import { defineEventTrigger } from '../automations/definitions/trigger.ts';

export const memberTriggers = [
  defineEventTrigger({
    type: 'member.joined',
    recordType: 'member',
    icon: 'person-add',
    tone: 'teal',
    label: { en: 'A colleague joins', es: 'Se incorpora alguien' },
    summary: { en: 'a colleague joins', es: 'se incorpora alguien' },
    eventTypes: ['member.joined'],
  }),
];
