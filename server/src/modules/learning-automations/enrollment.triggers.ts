import { defineEventTrigger } from '../automations/definitions/trigger.ts';

export const enrollmentTriggers = [
  defineEventTrigger({
    type: 'enrollment.completed',
    recordType: 'enrollment',
    icon: 'ribbon',
    tone: 'success',
    label: { en: 'A course is completed', es: 'Se completa un curso' },
    summary: { en: 'someone completes a course', es: 'alguien completa un curso' },
    eventTypes: ['enrollment.completed'],
  }),
  defineEventTrigger({
    type: 'enrollment.overdue',
    recordType: 'enrollment',
    icon: 'alert-circle',
    tone: 'danger',
    label: { en: 'A course is overdue', es: 'Vence un curso' },
    summary: { en: 'someone’s course is overdue', es: 'vence el curso de alguien' },
    eventTypes: ['enrollment.overdue'],
    isRootCause: true,
  }),
];
