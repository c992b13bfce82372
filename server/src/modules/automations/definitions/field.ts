import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { LocalizedText } from '../automations.schemas.ts';
import type { FieldDescriptor } from '../catalogue.schemas.ts';

const MAX_DURATION_MINUTES = 365 * minutesInDay;
const MAX_SELECTED_COUNT = 50;

/** One parameter of a definition: what the editor shows for it, and what the API accepts. */
export interface Field<TValue = unknown> {
  descriptor: FieldDescriptor;
  schema: z.ZodType<TValue>;
}

export type Fields = Record<string, Field>;

export type ParamsOf<TFields extends Fields> = { [Name in keyof TFields]: z.output<TFields[Name]['schema']> };

export interface ChoiceSettings<TValue extends string = string> {
  /** The fixed options, by value. */
  labels?: Record<TValue, LocalizedText | string>;
  /** The name of an option source, whose values are UUIDs. */
  source?: string;
}

export function createChoiceField<TValue extends string = string>(
  label: LocalizedText,
  { labels, ...settings }: ChoiceSettings<TValue> & { defaultValue?: NoInfer<TValue> },
): Field<TValue> {
  const options = Object.entries<LocalizedText | string>(labels ?? {}).map(([value, text]) => ({ value, label: text }));

  function isValidValue(value: unknown): boolean {
    const isSourceValue = settings.source !== undefined && z.uuid().safeParse(value).success;
    return isSourceValue || options.some((option) => option.value === value);
  }

  return {
    descriptor: { ...settings, kind: 'choice', label, options },
    schema: z.custom<TValue>(isValidValue, "expected one of the field's options"),
  };
}

export function createMultipleChoiceField<TValue extends string = string>(
  label: LocalizedText,
  settings: ChoiceSettings<TValue>,
): Field<TValue[]> {
  const { descriptor, schema } = createChoiceField(label, settings);
  return { descriptor: { ...descriptor, isMultiple: true }, schema: z.array(schema).min(1).max(MAX_SELECTED_COUNT) };
}

export function createTextField(
  label: LocalizedText,
  settings: Pick<FieldDescriptor, 'hint' | 'isMultiline' | 'hasVariables'> & { maxLength: number },
): Field<string> {
  return { descriptor: { ...settings, kind: 'text', label }, schema: z.string().trim().min(1).max(settings.maxLength) };
}

/** The action receives the text with its variables replaced. */
export function createMessageField(label: LocalizedText, maxLength = 4000): Field<string> {
  return createTextField(label, { maxLength, isMultiline: true, hasVariables: true });
}

/** A number of minutes. A `delay` may be zero. */
export function createMinutesField(kind: 'duration' | 'delay', defaultValue: number): Field<number> {
  const minValue = kind === 'delay' ? 0 : 1;
  const label = kind === 'delay' ? { en: 'Due in', es: 'Vence en' } : { en: 'How long', es: 'Cuánto tiempo' };
  return {
    descriptor: { kind, label, defaultValue, minValue, maxValue: MAX_DURATION_MINUTES },
    schema: z.int().min(minValue).max(MAX_DURATION_MINUTES),
  };
}

export function makeOptional<TValue>({ descriptor, schema }: Field<TValue>): Field<TValue | undefined> {
  return { descriptor: { ...descriptor, isOptional: true }, schema: schema.optional() };
}

export function createParamsSchema(fields: Fields): z.ZodType {
  return z.strictObject(Object.fromEntries(Object.entries(fields).map(([name, { schema }]) => [name, schema])));
}
