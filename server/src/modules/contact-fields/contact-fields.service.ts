import type { Context } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getInboxRoom } from '../../infrastructure/realtime/rooms.ts';
import {
  deleteContactFieldWithValues,
  insertContactField,
  selectContactFields,
  updateContactFieldRow,
} from './contact-fields.repository.ts';
import type { ContactField, ContactFieldChanges } from './contact-fields.schemas.ts';

const MAX_FIELD_COUNT = 30;

async function listFieldsForUpdate(context: Context): Promise<ContactField[]> {
  await acquireAdvisoryLock(context, 'contact_fields');
  return selectContactFields(context);
}

export function getFieldById(fields: ContactField[], fieldId: string): ContactField {
  const field = fields.find(({ id }) => id === fieldId);
  return requireRecord(field, 'Contact field');
}

function validateField(field: ContactField, fields: ContactField[]): ContactField {
  if (fields.some(({ id, name }) => id !== field.id && name.toLowerCase() === field.name.toLowerCase())) {
    throw new ApiError('contact_field_name_conflict', 'name belongs to another contact field.');
  }
  if (field.type !== 'choice') return { ...field, choices: [] };
  if (field.choices.length === 0) throw new ApiError('invalid_input', 'choices: expected at least 1 choice.');
  return { ...field, choices: [...new Set(field.choices)] };
}

function emitFieldChanged(context: Context, fieldId: string): void {
  emitResourceChanged(context, getInboxRoom(context.companyId), { resource: 'contact_field', id: fieldId });
}

export async function createContactField(context: Context, newField: ContactField): Promise<ContactField> {
  const fields = await listFieldsForUpdate(context);
  const existingField = fields.find(({ id }) => id === newField.id);
  if (existingField) return existingField;
  if (fields.length >= MAX_FIELD_COUNT) {
    throw new ApiError('contact_field_limit_reached', `A company has at most ${MAX_FIELD_COUNT} contact fields.`);
  }

  const field = validateField(newField, fields);
  await insertContactField(context, field);
  emitFieldChanged(context, field.id);
  return field;
}

/** Contacts keep a value whose choice was removed, until someone edits that value. */
export async function updateContactField(
  context: Context,
  fieldId: string,
  changes: ContactFieldChanges,
): Promise<ContactField> {
  const fields = await listFieldsForUpdate(context);
  const field = validateField({ ...getFieldById(fields, fieldId), ...changes }, fields);
  await updateContactFieldRow(context, field);
  emitFieldChanged(context, fieldId);
  return field;
}

export async function deleteContactField(context: Context, fieldId: string): Promise<void> {
  const field = getFieldById(await listFieldsForUpdate(context), fieldId);
  await deleteContactFieldWithValues(context, field.id);
  emitFieldChanged(context, field.id);
}
