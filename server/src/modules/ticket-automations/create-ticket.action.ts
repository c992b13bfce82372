import { randomUUID } from 'node:crypto';
import { defineAction, DONE } from '../automations/definitions/action.ts';
import { createMessageField, createTextField, makeOptional } from '../automations/definitions/field.ts';
import type { Subject } from '../automations/definitions/subject.ts';
import { createTicket } from '../tickets/ticket-creation.service.ts';
import type { NewTicketLink } from '../tickets/ticket-input.schemas.ts';
import { categoryField, priorityField } from './ticket-fields.ts';

const MAX_TITLE_LENGTH = 200;

function buildLink({ contactId, conversationId }: Subject, excerpt: string): NewTicketLink | undefined {
  if (conversationId) return { conversationId, excerpt };
  return contactId ? { contactId, excerpt } : undefined;
}

/** Erasing a contact deletes a ticket's link but not the ticket, so only the link's excerpt takes variables. */
export const createTicketAction = defineAction({
  type: 'ticket.create',
  recordType: 'company',
  icon: 'help-buoy',
  label: { en: 'Create a request', es: 'Crear una solicitud' },
  summary: { en: 'create a request', es: 'crea una solicitud' },
  fields: {
    title: createTextField({ en: 'Title', es: 'Título' }, { maxLength: MAX_TITLE_LENGTH }),
    categoryId: categoryField,
    priority: priorityField,
    details: makeOptional(createMessageField({ en: 'Details', es: 'Detalles' })),
  },
  execute: async (context, { subject, params: { details = '', ...values } }) => {
    const link = buildLink(subject, details);
    await createTicket(context, { ...values, id: randomUUID(), description: link ? '' : details, link });
    return DONE;
  },
});
