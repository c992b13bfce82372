import isDeepEqual from 'fast-deep-equal';
import { getFieldValue } from '@/domains/contacts/contact-field-keys';
import { createContactQuery } from '@/domains/contacts/contact-queries';
import { type ContactDetail, getContact, updateContact } from '@/infrastructure/api/generated';
import { parseRequestError } from '@/infrastructure/api/request-error';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';
import { findQueryController } from '@/infrastructure/cache/query-registry';
import type { ContactChanges } from './contact-form-values';

/** Someone else saved the fields `fieldKeys` while this member was editing them. */
export interface EditConflict {
  latestContact: ContactDetail;
  changes: ContactChanges;
  fieldKeys: string[];
}

function listChangedFieldKeys({ customFields, ...standardFields }: ContactChanges): string[] {
  return Object.keys({ ...standardFields, ...customFields });
}

function omitKeys<TValue>(record: Record<string, TValue>, keys: string[]): Record<string, TValue> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));
}

export function applyChanges(contact: ContactDetail, changes: ContactChanges): ContactDetail {
  const customFields: ContactDetail['customFields'] = {};
  for (const [fieldId, value] of Object.entries({ ...contact.customFields, ...changes.customFields })) {
    if (value !== null) customFields[fieldId] = value;
  }
  return { ...contact, ...changes, customFields };
}

export function omitConflictingChanges({ changes, fieldKeys }: EditConflict): ContactChanges {
  return { ...omitKeys(changes, fieldKeys), customFields: omitKeys(changes.customFields ?? {}, fieldKeys) };
}

/** Saves `changes` on top of edits to other fields. Returns the conflict, unsaved, when a field has a third value. */
export async function saveContactChanges(
  baseContact: ContactDetail,
  changes: ContactChanges,
): Promise<EditConflict | undefined> {
  const path = { contactId: baseContact.id };
  try {
    const request = updateContact({ path, body: { ...changes, version: baseContact.version } });
    const contact = await runMutation({ request, changes: { resource: 'contact', id: baseContact.id } });
    findQueryController(createContactQuery(contact.id))?.updateData(() => contact);
    return undefined;
  } catch (error) {
    if (parseRequestError(error).code !== 'contact_version_conflict') throw error;
  }

  const { data: latestContact } = await getContact({ path });
  const expectedVersions = [baseContact, applyChanges(baseContact, changes)];
  const fieldKeys = listChangedFieldKeys(changes).filter(
    (key) =>
      !expectedVersions.some((contact) => isDeepEqual(getFieldValue(contact, key), getFieldValue(latestContact, key))),
  );
  return fieldKeys.length > 0 ? { latestContact, changes, fieldKeys } : saveContactChanges(latestContact, changes);
}
