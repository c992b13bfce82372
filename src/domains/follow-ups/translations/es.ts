import type { TranslationOf } from '@/infrastructure/i18n/i18n';
import type { en } from './en';

export const es: TranslationOf<typeof en> = {
  action: 'Seguimiento',
  title: 'Seguimiento con {{name}}',
  due: 'Seguimiento pendiente',
  dueBanner: 'Toca hacer el seguimiento.',
  scheduledFor: 'Seguimiento: {{time}}',
  snoozedUntil: 'Pospuesta hasta: {{time}}',
  presets: { inOneHour: 'En 1 hora', tomorrow: 'Mañana', nextWeek: 'La próxima semana' },
  pickTime: 'Elegir fecha y hora',
  customer: 'el cliente',
  snooze: 'Posponer hasta entonces',
  snoozeHint: 'Se reabre antes si {{name}} escribe',
  conditional: 'Solo si no hay respuesta',
  conditionalHint: 'Se cancela si {{name}} escribe',
  submit: 'Programar seguimiento',
  cancel: 'Cancelar el seguimiento',
  markDone: 'Completar',
};
