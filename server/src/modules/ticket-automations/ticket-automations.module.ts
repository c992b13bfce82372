import type { ServerModule } from '../../infrastructure/server-module.ts';
import { createTicketAction } from './create-ticket.action.ts';
import { categorySource } from './ticket-fields.ts';
import { ticketActions } from './ticket.actions.ts';
import { ticketConditions } from './ticket.conditions.ts';
import { ticketSubject, ticketVariables } from './ticket.subject.ts';
import { ticketTemplates } from './ticket.templates.ts';
import { ticketTriggers } from './ticket.triggers.ts';

export const ticketAutomationsModule: ServerModule = {
  automationDefinitions: {
    subjects: [ticketSubject],
    triggers: ticketTriggers,
    conditions: ticketConditions,
    actions: [...ticketActions, createTicketAction],
    variables: ticketVariables,
    optionSources: [categorySource],
    templates: ticketTemplates,
  },
};
