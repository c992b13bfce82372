import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { selectContactFields } from './contact-fields.repository.ts';
import type { ContactField } from './contact-fields.schemas.ts';
import { getFieldById } from './contact-fields.service.ts';

type CustomFieldValue = string | number;

const calendarDaySchema = z.iso.date();

export function isValidFieldValue(field: ContactField, value: CustomFieldValue): boolean {
  switch (field.type) {
    case 'text':
      return typeof value === 'string';
    case 'number':
      return typeof value === 'number';
    case 'date':
      return calendarDaySchema.safeParse(value).success;
    case 'choice':
      return field.choices.some((choice) => choice === value);
  }
}

/** Returns `currentValues` with `changes` applied. Null or an empty string clears a field. */
export async function applyCustomFieldChanges(
  context: Context,
  currentValues: Record<string, CustomFieldValue>,
  changes: Record<string, CustomFieldValue | null>,
): Promise<Record<string, CustomFieldValue>> {
  const changedEntries = Object.entries(changes).filter(([fieldId, value]) => value !== currentValues[fieldId]);
  if (changedEntries.length === 0) return currentValues;

  const fields = await selectContactFields(context);
  const values = new Map(Object.entries(currentValues));
  for (const [fieldId, value] of changedEntries) {
    if (value === null || value === '') {
      values.delete(fieldId);
      continue;
    }
    const field = getFieldById(fields, fieldId);
    if (!isValidFieldValue(field, value)) {
      throw new ApiError('invalid_input', `customFields.${fieldId}: expected a value of the type ${field.type}.`);
    }
    values.set(fieldId, value);
  }
  return Object.fromEntries(values);
}
