import { isDeepStrictEqual } from 'node:util';
import { createDefaultValues, removeRepeatedAddresses } from '../contacts/contact-values.service.ts';
import {
  type ContactAddress,
  type ContactDetail,
  type ContactValues,
  MAX_ADDRESS_COUNT,
} from '../contacts/contacts.schemas.ts';
import { truncateText } from './parsing/cell-text.ts';
import { RowRejectionError } from './parsing/row-rejection.ts';
import type { RowAddress, RowValues } from './parsing/row-values.ts';

/** What importing one row does. */
export interface ContactChange {
  outcome: 'created' | 'updated' | 'unchanged';
  /** Undefined when the row creates the contact. */
  contact: ContactDetail | undefined;
  values: ContactValues;
  addedTagNames: string[];
}

/** A new contact without a name is named after its company or its first address. */
export function getDisplayName({ name, org, addresses }: RowValues): string {
  return name ?? org ?? truncateText(addresses[0]?.value ?? '');
}

function mergeAddresses(storedAddresses: ContactAddress[], row: RowValues, type: RowAddress['type']): ContactAddress[] {
  const rowAddresses = row.addresses.filter((address) => address.type === type);
  const addresses = removeRepeatedAddresses([...storedAddresses, ...rowAddresses]);
  if (addresses.length > Math.max(MAX_ADDRESS_COUNT, storedAddresses.length))
    throw new RowRejectionError('too_many_values');
  return addresses.map(({ value, label }) => ({
    value,
    label: rowAddresses.find((address) => address.value === value)?.label ?? label,
  }));
}

/** A row adds addresses and tags, replaces the values that it has, and never clears one. */
export function buildContactChange(
  row: RowValues,
  contact: ContactDetail | undefined,
  tagIdsByName: Map<string, string>,
): ContactChange {
  const current = contact ?? createDefaultValues(getDisplayName(row));
  const { name = current.name, org = current.org, stage = current.stage, ownerId = current.ownerId } = row;
  const values = {
    name,
    org,
    stage,
    ownerId,
    phones: mergeAddresses(current.phones, row, 'phone'),
    emails: mergeAddresses(current.emails, row, 'email'),
    customFields: { ...current.customFields, ...row.customFields },
  };
  if (!contact) return { outcome: 'created', contact, values, addedTagNames: row.tagNames };

  const addedTagNames = row.tagNames.filter(
    (tagName) => !contact.tagIds.includes(tagIdsByName.get(tagName.toLowerCase()) ?? ''),
  );
  const isUnchanged = addedTagNames.length === 0 && isDeepStrictEqual({ ...contact, ...values }, contact);
  return { outcome: isUnchanged ? 'unchanged' : 'updated', contact, values, addedTagNames };
}
