import { getLocales } from 'expo-localization';
import isDeepEqual from 'fast-deep-equal';
import { t } from 'i18next';
import { z } from 'zod';
import { formatAddress } from '@/domains/contacts/contact-format';
import { createEmailInputSchema, createNameInputSchema } from '@/domains/contacts/contact-input-schemas';
import type { ContactAddress, ContactDetail, ContactField, ContactUpdate } from '@/infrastructure/api/generated';
import { zContactAddress, zContactStage } from '@/infrastructure/api/generated/zod.gen';

export type ContactChanges = Omit<ContactUpdate, 'version' | 'phones' | 'emails'> &
  Partial<Pick<ContactDetail, 'phones' | 'emails'>>;

export interface ContactFormValues extends Pick<ContactDetail, 'name' | 'phones' | 'emails' | 'stage' | 'ownerId'> {
  org: string;
  /** The text of each custom field, by id. */
  customFields: Record<string, string | undefined>;
}

export const EMPTY_ADDRESS: ContactAddress = { value: '', label: null };

/** The numeric keypad follows the phone's region, not the app's language. */
function getDecimalSeparator(): string {
  return getLocales()[0].decimalSeparator ?? '.';
}

/** Returns NaN for anything but digits, a sign and the decimal separator, so that "1,000" is never read as 1. */
function parseNumber(text: string): number {
  const separator = getDecimalSeparator();
  return /^-?\d{1,15}$/.test(text.replace(separator, '')) ? Number(text.replace(separator, '.')) : NaN;
}

export function createContactFormSchema(fields: ContactField[]): z.ZodType<ContactFormValues, ContactFormValues> {
  const textSchema = z.string().trim().optional();
  const numberSchema = textSchema.refine(
    (text) => !text || !isNaN(parseNumber(text)),
    t('contactRecord.form.invalidNumber'),
  );
  return z.object({
    name: createNameInputSchema(),
    org: z.string().trim(),
    phones: z.array(zContactAddress.extend({ value: z.string().trim() })),
    emails: z.array(zContactAddress.extend({ value: createEmailInputSchema() })),
    stage: zContactStage,
    ownerId: z.string().nullable(),
    customFields: z.object(
      Object.fromEntries(fields.map(({ id, type }) => [id, type === 'number' ? numberSchema : textSchema])),
    ),
  });
}

function convertToAddressInputs(addresses: ContactAddress[] = []): ContactAddress[] {
  return addresses.length === 0
    ? [EMPTY_ADDRESS]
    : addresses.map(({ value, label }) => ({ value: formatAddress(value), label }));
}

function convertToInputText(value: string | number = ''): string {
  return typeof value === 'number' ? String(value).replace('.', getDecimalSeparator()) : value;
}

export function convertToFormValues(contact: ContactDetail | undefined, fields: ContactField[]): ContactFormValues {
  return {
    name: contact?.name ?? '',
    org: contact?.org ?? '',
    phones: convertToAddressInputs(contact?.phones),
    emails: convertToAddressInputs(contact?.emails),
    stage: contact?.stage ?? 'lead',
    ownerId: contact?.ownerId ?? null,
    customFields: Object.fromEntries(fields.map(({ id }) => [id, convertToInputText(contact?.customFields[id])])),
  };
}

/** Returns only the edited fields, so that saving never writes back a stale value of another field. */
export function getFormChanges(
  initial: ContactFormValues,
  values: ContactFormValues,
  fields: ContactField[],
): ContactChanges {
  const changes: ContactChanges = {};
  if (values.name !== initial.name) changes.name = values.name;
  if (values.org !== initial.org) changes.org = values.org || null;
  if (values.stage !== initial.stage) changes.stage = values.stage;
  if (values.ownerId !== initial.ownerId) changes.ownerId = values.ownerId;
  for (const listName of ['phones', 'emails'] as const) {
    if (!isDeepEqual(values[listName], initial[listName]))
      changes[listName] = values[listName].filter(({ value }) => value !== '');
  }
  for (const { id, type } of fields) {
    const text = values.customFields[id] ?? '';
    if (text === (initial.customFields[id] ?? '')) continue;
    const value = type === 'number' ? parseNumber(text) : text;
    changes.customFields = { ...changes.customFields, [id]: text === '' ? null : value };
  }
  return changes;
}
