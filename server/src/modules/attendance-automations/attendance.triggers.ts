import { defineEventTrigger } from '../automations/definitions/trigger.ts';

export const attendanceTriggers = [
  defineEventTrigger({
    type: 'member.checked_in',
    recordType: 'member',
    icon: 'log-in',
    tone: 'success',
    label: { en: 'A colleague checks in', es: 'Alguien ficha la entrada' },
    summary: { en: 'a colleague checks in', es: 'alguien ficha la entrada' },
    eventTypes: ['member.checked_in'],
  }),
  defineEventTrigger({
    type: 'member.checked_out',
    recordType: 'member',
    icon: 'log-out',
    tone: 'teal',
    label: { en: 'A colleague checks out', es: 'Alguien ficha la salida' },
    summary: { en: 'a colleague checks out', es: 'alguien ficha la salida' },
    eventTypes: ['member.checked_out'],
  }),
  defineEventTrigger({
    type: 'member.late',
    recordType: 'member',
    icon: 'alarm',
    tone: 'warning',
    label: { en: 'A colleague is late', es: 'Alguien llega tarde' },
    summary: { en: 'a colleague is over 5 minutes late', es: 'alguien se retrasa más de 5 minutos' },
    eventTypes: ['member.late'],
    describeEvent: ({ data }) => ({
      text: { en: 'The shift began at {{time}}', es: 'El turno empezó a las {{time}}' },
      time: data.shiftStart,
    }),
  }),
  defineEventTrigger({
    type: 'member.check_out_missed',
    recordType: 'member',
    icon: 'moon',
    tone: 'warning',
    label: { en: 'A check-out is missing', es: 'Falta un fichaje de salida' },
    summary: { en: 'a colleague forgets to check out', es: 'alguien olvida fichar la salida' },
    eventTypes: ['member.check_out_missed'],
    describeEvent: ({ data }) => ({
      text: { en: 'Checked in at {{time}}', es: 'Fichó la entrada a las {{time}}' },
      time: data.checkInAt,
    }),
  }),
];
