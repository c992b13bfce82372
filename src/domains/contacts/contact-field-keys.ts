import type { ContactDetail } from '@/infrastructure/api/generated';

/** A field key is one of these or the id of a custom field. */
export const STANDARD_FIELD_KEYS = ['name', 'org', 'phones', 'emails', 'stage', 'ownerId'] as const;

export type StandardFieldKey = (typeof STANDARD_FIELD_KEYS)[number];

export function isStandardFieldKey(fieldKey: string): fieldKey is StandardFieldKey {
  return STANDARD_FIELD_KEYS.some((key) => key === fieldKey);
}

export function getFieldValue(contact: ContactDetail, fieldKey: string): unknown {
  return isStandardFieldKey(fieldKey) ? contact[fieldKey] : contact.customFields[fieldKey];
}
