import { createChoiceType, defineCondition, TEXT_TYPE } from '../automations/definitions/condition.ts';
import { categorySource, PRIORITY_LABELS, TARGET_STATUS_LABELS } from './ticket-fields.ts';

export const ticketConditions = [
  defineCondition({
    type: 'ticket.category',
    recordType: 'ticket',
    icon: 'grid',
    label: { en: 'Category', es: 'Categoría' },
    summary: { en: 'the category', es: 'la categoría' },
    valueType: createChoiceType({ source: categorySource.name }),
    getValue: ({ categoryId }) => categoryId,
  }),
  defineCondition({
    type: 'ticket.priority',
    recordType: 'ticket',
    icon: 'flag',
    label: { en: 'Priority', es: 'Prioridad' },
    summary: { en: 'the priority', es: 'la prioridad' },
    valueType: createChoiceType({ labels: PRIORITY_LABELS }),
    getValue: ({ priority }) => priority,
  }),
  defineCondition({
    type: 'ticket.status',
    recordType: 'ticket',
    icon: 'swap-horizontal',
    label: { en: 'Status', es: 'Estado' },
    summary: { en: 'the status', es: 'el estado' },
    valueType: createChoiceType({ labels: { new: { en: 'New', es: 'Nueva' }, ...TARGET_STATUS_LABELS } }),
    getValue: ({ status }) => status,
  }),
  defineCondition({
    type: 'ticket.text',
    recordType: 'ticket',
    icon: 'text',
    label: { en: 'Title or description', es: 'Título o descripción' },
    summary: { en: 'its text', es: 'su texto' },
    valueType: TEXT_TYPE,
    getValue: ({ title, description }) => `${title}\n${description}`,
  }),
  defineCondition({
    type: 'ticket.assignee',
    recordType: 'ticket',
    icon: 'person',
    label: { en: 'Assignee', es: 'Persona asignada' },
    summary: { en: 'the assignee', es: 'la persona asignada' },
    valueType: createChoiceType({ source: 'members', isNullable: true }),
    getValue: ({ assigneeId }) => assigneeId,
  }),
  defineCondition({
    type: 'ticket.raiser_team',
    recordType: 'ticket',
    icon: 'people',
    label: { en: 'Raiser’s team', es: 'Equipo de quien la abrió' },
    summary: { en: 'the raiser’s team', es: 'el equipo de quien la abrió' },
    valueType: createChoiceType({ source: 'teams' }),
    getValue: ({ raiserTeamIds }) => raiserTeamIds,
  }),
];
