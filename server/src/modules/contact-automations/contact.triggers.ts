import type { TemplateDefinition } from '../automations/definitions/template.ts';
import { defineEventTrigger } from '../automations/definitions/trigger.ts';

export const contactTriggers = [
  defineEventTrigger({
    type: 'contact.created',
    recordType: 'contact',
    icon: 'person-add',
    tone: 'teal',
    label: { en: 'A contact is created', es: 'Se crea un contacto' },
    summary: { en: 'a contact is created', es: 'se crea un contacto' },
    eventTypes: ['contact.created'],
  }),
  defineEventTrigger({
    type: 'contact.stage_changed',
    recordType: 'contact',
    icon: 'trending-up',
    tone: 'teal',
    label: { en: 'A contact’s stage changes', es: 'Cambia la etapa de un contacto' },
    summary: { en: 'a contact’s stage changes', es: 'cambia la etapa de un contacto' },
    eventTypes: ['contact.stage_changed'],
  }),
];

export const contactTemplates: TemplateDefinition[] = [
  {
    key: 'announce_new_customers',
    icon: 'trophy',
    tone: 'success',
    name: { en: 'Announce new customers', es: 'Anunciar clientes nuevos' },
    trigger: { type: 'contact.stage_changed' },
    conditions: [{ type: 'contact.stage', operator: 'is', value: ['customer'] }],
    actions: [
      {
        type: 'contact.notify',
        params: { recipients: ['owner', 'managers'] },
        textParams: { message: { en: 'We have a new customer.', es: 'Tenemos un cliente nuevo.' } },
      },
    ],
  },
];
