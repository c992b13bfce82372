import { createChoiceType, createListType, defineCondition } from '../automations/definitions/condition.ts';

export const ROLE_LABELS = {
  member: { en: 'Member', es: 'Miembro' },
  agent: { en: 'Agent', es: 'Agente' },
  manager: { en: 'Manager', es: 'Responsable' },
  admin: { en: 'Admin', es: 'Admin' },
};

export const memberConditions = [
  defineCondition({
    type: 'member.role',
    recordType: 'member',
    icon: 'id-card',
    label: { en: 'Colleague’s role', es: 'Rol de la persona' },
    summary: { en: 'their role', es: 'su rol' },
    valueType: createChoiceType({ labels: ROLE_LABELS }),
    getValue: ({ role }) => role,
  }),
  defineCondition({
    type: 'member.teams',
    recordType: 'member',
    icon: 'people',
    label: { en: 'Colleague’s teams', es: 'Equipos de la persona' },
    summary: { en: 'their teams', es: 'sus equipos' },
    valueType: createListType({ source: 'teams' }),
    getValue: ({ teamIds }) => teamIds,
  }),
];
