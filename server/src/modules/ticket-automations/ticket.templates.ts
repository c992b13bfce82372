import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { TemplateDefinition } from '../automations/definitions/template.ts';

export const ticketTemplates: TemplateDefinition[] = [
  {
    key: 'escalate_urgent_tickets',
    icon: 'flame',
    tone: 'danger',
    name: { en: 'Escalate urgent requests', es: 'Escalar solicitudes urgentes' },
    trigger: { type: 'ticket.deadline_missed' },
    conditions: [{ type: 'ticket.priority', operator: 'is', value: ['urgent'] }],
    actions: [{ type: 'ticket.assign' }, { type: 'ticket.notify', params: { recipients: ['managers'] } }],
  },
  {
    key: 'route_tickets',
    icon: 'git-branch',
    tone: 'violet',
    name: { en: 'Route requests to a team', es: 'Enviar solicitudes a un equipo' },
    trigger: { type: 'ticket.created' },
    conditions: [{ type: 'ticket.category', operator: 'is' }],
    actions: [{ type: 'ticket.assign_in_team', params: { strategy: 'round_robin' } }],
  },
  {
    key: 'remind_ticket_raiser',
    icon: 'hourglass',
    tone: 'warning',
    name: { en: 'Nudge waiting requests', es: 'Recordar solicitudes en espera' },
    trigger: { type: 'ticket.unchanged', params: { minutes: 3 * minutesInDay } },
    conditions: [{ type: 'ticket.status', operator: 'is', value: ['waiting'] }],
    actions: [
      {
        type: 'ticket.add_comment',
        params: { visibility: 'public' },
        textParams: {
          body: {
            en: 'Hi {{raiser.firstName}}, we still need your answer to carry on with this.',
            es: 'Hola, {{raiser.firstName}}. Seguimos necesitando tu respuesta para continuar.',
          },
        },
      },
    ],
  },
  {
    key: 'weekly_ticket',
    icon: 'repeat',
    tone: 'teal',
    name: { en: 'Weekly safety check', es: 'Revisión semanal de seguridad' },
    trigger: { type: 'schedule.weekly', params: { weekdays: ['1'], minuteOfDay: 8 * minutesInHour } },
    actions: [
      {
        type: 'ticket.create',
        params: { priority: 'normal' },
        textParams: { title: { en: 'Test the fire alarm', es: 'Probar la alarma de incendios' } },
      },
    ],
  },
];
