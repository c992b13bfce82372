import { z } from 'zod';
import type { LocalizedText, Operator, ParamValue } from '../automations.schemas.ts';
import type { ActualValue } from '../runs.schemas.ts';
import type { EntryDefinition } from './entry.ts';
import {
  type ChoiceSettings,
  createChoiceField,
  createMultipleChoiceField,
  createTextField,
  type Field,
} from './field.ts';
import { type AutomationRecords, getRecord, type RecordType, type Subject } from './subject.ts';

const VALUE_LABEL = { en: 'Value', es: 'Valor' };

/** These operators take no expected value. */
export const PRESENCE_OPERATORS: Operator[] = ['is_set', 'is_not_set'];

/** The operators that fit a kind of value, and the field for the expected value. */
export interface ValueType {
  operators: Operator[];
  field: Field;
}

interface ConditionSettings {
  valueType: ValueType;
  /** Says why the company's settings keep the condition from matching `value`. */
  findProblem?: (company: AutomationRecords['company'], value: ParamValue | undefined) => LocalizedText | undefined;
}

export interface ConditionDefinition extends EntryDefinition, ConditionSettings {
  getValue: (subject: Subject) => ActualValue;
}

export const TEXT_TYPE: ValueType = {
  operators: ['contains', 'not_contains', 'equals', 'not_equals', 'starts_with', ...PRESENCE_OPERATORS],
  field: createTextField(
    { en: 'Words', es: 'Palabras' },
    {
      maxLength: 500,
      hint: {
        en: 'Separate alternatives with commas. Capitals and accents don’t matter.',
        es: 'Separa las alternativas con comas. Las mayúsculas y los acentos no importan.',
      },
    },
  ),
};

export const NUMBER_TYPE: ValueType = {
  operators: ['equals', 'at_least', 'at_most', ...PRESENCE_OPERATORS],
  field: { descriptor: { kind: 'number', label: { en: 'Number', es: 'Número' } }, schema: z.number() },
};

export const DATE_TYPE: ValueType = {
  operators: ['equals', 'before', 'after', ...PRESENCE_OPERATORS],
  field: { descriptor: { kind: 'date', label: { en: 'Date', es: 'Fecha' } }, schema: z.iso.date() },
};

/** For a record that has one of the options. */
export function createChoiceType({ isNullable, ...settings }: ChoiceSettings & { isNullable?: boolean }): ValueType {
  return {
    operators: ['is', 'is_not', ...(isNullable ? PRESENCE_OPERATORS : [])],
    field: createMultipleChoiceField(VALUE_LABEL, settings),
  };
}

/** For a record that has any number of the options. */
export function createListType(settings: ChoiceSettings): ValueType {
  return {
    operators: ['has_any', 'has_all', 'has_none', ...PRESENCE_OPERATORS],
    field: createMultipleChoiceField(VALUE_LABEL, settings),
  };
}

/** Each label is a whole clause, such as "the message has an attachment". */
export function createBooleanType(labels: Record<'true' | 'false', LocalizedText>): ValueType {
  return { operators: ['is'], field: createChoiceField(VALUE_LABEL, { labels, defaultValue: 'true' }) };
}

export function defineCondition<TType extends RecordType>(
  definition: EntryDefinition<TType> &
    ConditionSettings & {
      getValue: (record: AutomationRecords[TType]) => ActualValue | boolean;
    },
): ConditionDefinition {
  return {
    ...definition,
    getValue: (subject) => {
      const value = definition.getValue(getRecord(subject, definition.recordType));
      return typeof value === 'boolean' ? String(value) : value;
    },
  };
}
