import type { Context } from '../../infrastructure/context.ts';
import {
  type ConditionDefinition,
  createChoiceType,
  createListType,
  DATE_TYPE,
  defineCondition,
  NUMBER_TYPE,
  TEXT_TYPE,
  type ValueType,
} from '../automations/definitions/condition.ts';
import { selectContactFields } from '../contact-fields/contact-fields.repository.ts';
import type { ContactField } from '../contact-fields/contact-fields.schemas.ts';
import { STAGE_LABELS } from './contact.subject.ts';

export const contactConditions = [
  defineCondition({
    type: 'contact.stage',
    recordType: 'contact',
    icon: 'pricetag',
    label: { en: 'Contact stage', es: 'Etapa del contacto' },
    summary: { en: 'the contact’s stage', es: 'la etapa del contacto' },
    valueType: createChoiceType({ labels: STAGE_LABELS }),
    getValue: ({ stage }) => stage,
  }),
  defineCondition({
    type: 'contact.tags',
    recordType: 'contact',
    icon: 'pricetags',
    label: { en: 'Contact tags', es: 'Etiquetas del contacto' },
    summary: { en: 'the contact’s tag list', es: 'la lista de etiquetas del contacto' },
    valueType: createListType({ source: 'tags' }),
    getValue: ({ tagIds }) => tagIds,
  }),
  defineCondition({
    type: 'contact.owner',
    recordType: 'contact',
    icon: 'person-circle',
    label: { en: 'Contact owner', es: 'Responsable del contacto' },
    summary: { en: 'the contact’s owner', es: 'el responsable del contacto' },
    valueType: createChoiceType({ source: 'agents', isNullable: true }),
    getValue: ({ ownerId }) => ownerId,
  }),
  defineCondition({
    type: 'contact.company',
    recordType: 'contact',
    icon: 'business',
    label: { en: 'Contact company', es: 'Empresa del contacto' },
    summary: { en: 'the contact’s company', es: 'la empresa del contacto' },
    valueType: TEXT_TYPE,
    getValue: ({ org }) => org,
  }),
  defineCondition({
    type: 'contact.email_domain',
    recordType: 'contact',
    icon: 'at',
    label: { en: 'Email domain', es: 'Dominio del correo' },
    summary: { en: 'the email domain', es: 'el dominio del correo' },
    valueType: TEXT_TYPE,
    getValue: ({ emails }) => emails.map(({ value }) => value.slice(value.lastIndexOf('@') + 1)),
  }),
];

function getValueType({ type, choices }: ContactField): ValueType {
  if (type !== 'choice') return { text: TEXT_TYPE, number: NUMBER_TYPE, date: DATE_TYPE }[type];
  return createChoiceType({ labels: Object.fromEntries(choices.map((choice) => [choice, choice])), isNullable: true });
}

export async function listCustomFieldConditions(context: Context): Promise<ConditionDefinition[]> {
  return (await selectContactFields(context)).map((field) =>
    defineCondition({
      type: `contact.custom_field:${field.id}`,
      recordType: 'contact',
      icon: 'list',
      label: { en: field.name, es: field.name },
      summary: { en: field.name, es: field.name },
      valueType: getValueType(field),
      getValue: ({ customFields }) => customFields[field.id] ?? null,
    }),
  );
}
