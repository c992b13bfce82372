import { lockAutomations } from '../automations/automations.service.ts';
import { createBooleanType, createChoiceType, defineCondition } from '../automations/definitions/condition.ts';
import type { SubjectDefinition } from '../automations/definitions/subject.ts';
import { defineVariable } from '../automations/definitions/variable.ts';
import { isOpenAt } from '../business-hours/business-time.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { getIsoWeekday, WEEKDAY_LABELS } from './weekdays.ts';

/** The subject of schedule triggers. The evaluator adds the company's record to every subject. */
export const companySubject: SubjectDefinition = {
  type: 'company',
  icon: 'calendar',
  tone: 'success',
  label: { en: 'General', es: 'General' },
  singularName: { en: 'scheduled run', es: 'ejecución programada' },
  pluralName: { en: 'scheduled runs', es: 'ejecuciones programadas' },
  relatedRecordTypes: [],
  lockRecords: lockAutomations,
  findState: () => Promise.resolve({ records: {} }),
  listSummaries: async (context) => {
    const { id, name } = await selectCurrentCompany(context);
    return [{ id, title: name, subtitle: { en: 'Scheduled run', es: 'Ejecución programada' } }];
  },
};

export const companyConditions = [
  defineCondition({
    type: 'company.business_hours',
    recordType: 'company',
    icon: 'moon',
    label: { en: 'Business hours', es: 'Horario de atención' },
    summary: { en: 'the time', es: 'la hora' },
    valueType: createBooleanType({
      true: { en: 'it is inside business hours', es: 'estamos dentro del horario de atención' },
      false: { en: 'it is outside business hours', es: 'estamos fuera del horario de atención' },
    }),
    getValue: ({ businessHours, now }) => isOpenAt(businessHours, now),
    findProblem: ({ businessHours }, value) =>
      value === 'false' && businessHours.isAlwaysOpen
        ? { en: 'Your business hours say you never close', es: 'Tu horario de atención dice que nunca cierras' }
        : undefined,
  }),
  defineCondition({
    type: 'company.weekday',
    recordType: 'company',
    icon: 'calendar',
    label: { en: 'Weekday', es: 'Día de la semana' },
    summary: { en: 'the day', es: 'el día' },
    valueType: createChoiceType({ labels: WEEKDAY_LABELS }),
    getValue: ({ businessHours, now }) => getIsoWeekday(now, businessHours.timeZone),
  }),
];

export const companyVariables = [
  defineVariable({
    name: 'company.name',
    recordType: 'company',
    label: { en: 'Your company', es: 'Tu empresa' },
    getValue: ({ name }) => name,
  }),
];
