import { TZDate } from '@date-fns/tz';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { z } from 'zod';
import { createMultipleChoiceField, type Field } from '../automations/definitions/field.ts';
import type { TemplateDefinition } from '../automations/definitions/template.ts';
import { defineScheduleTrigger } from '../automations/definitions/trigger.ts';
import { getIsoWeekday, WEEKDAY_LABELS } from './weekdays.ts';

const DEFAULT_MINUTE_OF_DAY = 9 * minutesInHour;

const minuteOfDayField: Field<number> = {
  descriptor: {
    kind: 'time',
    label: { en: 'Time', es: 'Hora' },
    hint: { en: 'In your company’s time zone.', es: 'En la zona horaria de tu empresa.' },
    defaultValue: DEFAULT_MINUTE_OF_DAY,
  },
  schema: z.int().min(0).lt(minutesInDay),
};

function getNextTime(
  { minuteOfDay, weekdays = Object.keys(WEEKDAY_LABELS) }: { minuteOfDay: number; weekdays?: string[] },
  timeZone: string,
  after: Date,
): Date {
  const start = new TZDate(after, timeZone);
  const hours = Math.floor(minuteOfDay / minutesInHour);
  const minutes = minuteOfDay % minutesInHour;
  // `weekdays` is never empty, so the loop ends within eight days.
  for (let day = start.getDate(); ; day += 1) {
    const time = new Date(new TZDate(start.getFullYear(), start.getMonth(), day, hours, minutes, timeZone).getTime());
    if (time > after && weekdays.includes(getIsoWeekday(time, timeZone))) return time;
  }
}

export const scheduleTriggers = [
  defineScheduleTrigger({
    type: 'schedule.daily',
    icon: 'sunny',
    tone: 'success',
    label: { en: 'Every day', es: 'Cada día' },
    summary: { en: 'it is {{minuteOfDay}} on any day', es: 'son las {{minuteOfDay}} de cualquier día' },
    fields: { minuteOfDay: minuteOfDayField },
    getNextTime,
  }),
  defineScheduleTrigger({
    type: 'schedule.weekly',
    icon: 'calendar',
    tone: 'success',
    label: { en: 'Every week', es: 'Cada semana' },
    summary: { en: 'it is {{minuteOfDay}} on {{weekdays}}', es: 'son las {{minuteOfDay}} del {{weekdays}}' },
    fields: {
      weekdays: createMultipleChoiceField({ en: 'Days', es: 'Días' }, { labels: WEEKDAY_LABELS }),
      minuteOfDay: minuteOfDayField,
    },
    getNextTime,
  }),
];

export const scheduleTemplates: TemplateDefinition[] = [
  {
    key: 'weekly_reminder',
    icon: 'calendar',
    tone: 'success',
    name: { en: 'Friday reminder', es: 'Recordatorio del viernes' },
    trigger: { type: 'schedule.weekly', params: { weekdays: ['5'], minuteOfDay: 15 * minutesInHour } },
    actions: [
      {
        type: 'company.notify',
        params: { recipients: ['managers'] },
        textParams: {
          message: {
            en: 'Check that nobody is left waiting over the weekend.',
            es: 'Comprueba que nadie se quede esperando el fin de semana.',
          },
        },
      },
    ],
  },
];
