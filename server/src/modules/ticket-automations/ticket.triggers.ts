import { minutesInDay } from 'date-fns/constants';
import type { DomainEvent } from '../../infrastructure/events/domain-event.ts';
import type { Explanation } from '../automations/automations.schemas.ts';
import { defineEventTrigger, defineTimerTrigger } from '../automations/definitions/trigger.ts';

const DEADLINE_TEXTS = {
  first_response: { en: 'First response, due at {{time}}', es: 'Primera respuesta, con plazo a las {{time}}' },
  resolution: { en: 'Resolution, due at {{time}}', es: 'Resolución, con plazo a las {{time}}' },
};

function describeDeadline({ data }: DomainEvent<'ticket.deadline_near' | 'ticket.deadline_missed'>): Explanation {
  return { text: DEADLINE_TEXTS[data.deadline], time: data.dueAt };
}

export const ticketTriggers = [
  defineEventTrigger({
    type: 'ticket.created',
    recordType: 'ticket',
    icon: 'help-buoy',
    tone: 'violet',
    label: { en: 'A request is raised', es: 'Se abre una solicitud' },
    summary: { en: 'a request is raised', es: 'se abre una solicitud' },
    eventTypes: ['ticket.created'],
  }),
  defineEventTrigger({
    type: 'ticket.commented',
    recordType: 'ticket',
    icon: 'chatbox',
    tone: 'violet',
    label: { en: 'A request gets a comment', es: 'Se comenta una solicitud' },
    summary: { en: 'a request gets a comment', es: 'se comenta una solicitud' },
    eventTypes: ['ticket.commented'],
    // A reaction to an internal note would tell the raiser that the note exists.
    matchesEvent: ({ data }) => data.visibility === 'public',
  }),
  defineEventTrigger({
    type: 'ticket.status_changed',
    recordType: 'ticket',
    icon: 'swap-horizontal',
    tone: 'violet',
    label: { en: 'A request’s status changes', es: 'Cambia el estado de una solicitud' },
    summary: { en: 'a request’s status changes', es: 'cambia el estado de una solicitud' },
    eventTypes: ['ticket.status_changed'],
  }),
  defineEventTrigger({
    type: 'ticket.priority_changed',
    recordType: 'ticket',
    icon: 'arrow-up',
    tone: 'violet',
    label: { en: 'A request’s priority changes', es: 'Cambia la prioridad de una solicitud' },
    summary: { en: 'a request’s priority changes', es: 'cambia la prioridad de una solicitud' },
    eventTypes: ['ticket.priority_changed'],
  }),
  defineEventTrigger({
    type: 'ticket.deadline_near',
    recordType: 'ticket',
    icon: 'timer',
    tone: 'warning',
    label: { en: 'A deadline is near', es: 'Se acerca un plazo' },
    summary: { en: 'a request is nearly overdue', es: 'una solicitud está a punto de vencer' },
    eventTypes: ['ticket.deadline_near'],
    isRootCause: true,
    describeEvent: describeDeadline,
  }),
  defineEventTrigger({
    type: 'ticket.deadline_missed',
    recordType: 'ticket',
    icon: 'flame',
    tone: 'danger',
    label: { en: 'A deadline is missed', es: 'Se incumple un plazo' },
    summary: { en: 'a request is overdue', es: 'una solicitud vence' },
    eventTypes: ['ticket.deadline_missed'],
    isRootCause: true,
    describeEvent: describeDeadline,
  }),
  defineTimerTrigger({
    type: 'ticket.unchanged',
    recordType: 'ticket',
    icon: 'hourglass',
    tone: 'warning',
    label: { en: 'A request has not changed', es: 'Una solicitud no ha cambiado' },
    summary: { en: 'a request has not changed {{minutes}}', es: 'una solicitud no cambia {{minutes}}' },
    eventTypes: [
      'ticket.created',
      'ticket.assigned',
      'ticket.status_changed',
      'ticket.priority_changed',
      'ticket.category_changed',
      'ticket.commented',
    ],
    defaultMinutes: 3 * minutesInDay,
    getStartTime: ({ status, lastActivityAt }) => (status === 'closed' ? null : lastActivityAt),
  }),
];
