import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import type { ContactDetail, ContactField } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { isStandardFieldKey, STANDARD_FIELD_KEYS, type StandardFieldKey } from './contact-field-keys';
import { formatAddress } from './contact-format';
import { contactFieldsQuery } from './contact-queries';

export interface ContactFieldDisplay {
  customFields: ContactField[];
  fieldKeys: string[];
  /** Undefined for a custom field that was deleted. */
  getLabel: (fieldKey: string) => string | undefined;
  /** Undefined for an empty field. */
  getText: (contact: ContactDetail, fieldKey: string) => string | undefined;
}

export function useContactFieldDisplay(): ContactFieldDisplay {
  const { t } = useTranslation();
  const { formatNumber, formatFullDate } = useFormatters();
  const customFields = useQuery(contactFieldsQuery).data ?? [];
  const customFieldsById = new Map(customFields.map((field) => [field.id, field]));

  function getStandardText(contact: ContactDetail, fieldKey: StandardFieldKey): string | undefined {
    if (fieldKey === 'stage') return t(`contacts.stages.${contact.stage}`);
    if (fieldKey === 'ownerId') return contact.ownerName ?? undefined;
    if (fieldKey === 'name' || fieldKey === 'org') return contact[fieldKey] ?? undefined;
    return contact[fieldKey].map(({ value }) => formatAddress(value)).join(', ') || undefined;
  }

  function getCustomText(contact: ContactDetail, fieldId: string): string | undefined {
    const value = contact.customFields[fieldId];
    if (typeof value === 'number') return formatNumber(value);
    return value && customFieldsById.get(fieldId)?.type === 'date' ? formatFullDate(parseISO(value)) : value;
  }

  return {
    customFields,
    fieldKeys: [...STANDARD_FIELD_KEYS, ...customFieldsById.keys()],
    getLabel: (key) => (isStandardFieldKey(key) ? t(`contacts.fields.${key}`) : customFieldsById.get(key)?.name),
    getText: (contact, key) => (isStandardFieldKey(key) ? getStandardText(contact, key) : getCustomText(contact, key)),
  };
}
