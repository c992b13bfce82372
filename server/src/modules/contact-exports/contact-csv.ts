import { BYTE_ORDER_MARK, type CsvFormat, formatCsvLines } from '../../infrastructure/csv.ts';
import type { ContactField } from '../contact-fields/contact-fields.schemas.ts';
import { listNumberCandidates } from '../contact-imports/parsing/localized-values.ts';
import { buildAddressCells, buildAddressHeaders, VALUE_SEPARATOR } from '../contact-imports/parsing/table.ts';
import type { ContactDetail } from '../contacts/contacts.schemas.ts';

export interface CsvLayout extends CsvFormat {
  phoneCount: number;
  emailCount: number;
  fields: ContactField[];
  tags: { id: string; name: string }[];
  owners: { id: string; email: string }[];
}

function formatFieldValue(value: string | number | undefined, { decimalSeparator }: CsvLayout): string {
  if (typeof value !== 'number') return value ?? '';
  const text = String(value).replace('.', decimalSeparator);
  // 1.234 can also mean 1234, but 1.2340 cannot.
  return listNumberCandidates(text, 'unspecified').length > 1 ? `${text}0` : text;
}

function formatTagNames(tagNames: string[]): string {
  const hasSeparatorInName = tagNames.some((name) => /[,;|\n]/.test(name));
  return hasSeparatorInName ? tagNames.map((name) => `${name} ${VALUE_SEPARATOR}`).join(' ') : tagNames.join(', ');
}

export function formatHeaderLine(layout: CsvLayout): string {
  const headers = [
    'Name',
    'Company',
    ...buildAddressHeaders('Phone', layout.phoneCount),
    ...buildAddressHeaders('Email', layout.emailCount),
    'Stage',
    'Owner',
    'Tags',
    ...layout.fields.map(({ name }) => name),
  ];
  return BYTE_ORDER_MARK + formatCsvLines([headers], layout);
}

export function formatContactLines(contacts: ContactDetail[], layout: CsvLayout): string {
  const rows = contacts.map((contact) => [
    contact.name,
    contact.org ?? '',
    ...buildAddressCells(contact.phones, layout.phoneCount),
    ...buildAddressCells(contact.emails, layout.emailCount),
    contact.stage,
    layout.owners.find(({ id }) => id === contact.ownerId)?.email ?? '',
    formatTagNames(layout.tags.filter(({ id }) => contact.tagIds.includes(id)).map(({ name }) => name)),
    ...layout.fields.map(({ id }) => formatFieldValue(contact.customFields[id], layout)),
  ]);
  return formatCsvLines(rows, layout);
}
