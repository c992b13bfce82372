import type { ContactAddress, ContactDetail } from '@/infrastructure/api/generated';

const TYPE_PARAMETERS = { mobile: ';TYPE=CELL', work: ';TYPE=WORK', home: ';TYPE=HOME' };

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

function formatAddressLine(property: 'TEL' | 'EMAIL', { value, label }: ContactAddress): string {
  return `${property}${label ? TYPE_PARAMETERS[label] : ''}:${escapeText(value)}`;
}

/** A vCard 3.0 with the public details only: no tag, custom field or note leaves the company. */
export function formatVcard({ name, org, phones, emails }: ContactDetail): string {
  const [givenName = '', ...familyNames] = name.split(/\s+/);
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${escapeText(name)}`,
    `N:${escapeText(familyNames.join(' '))};${escapeText(givenName)};;;`,
    ...(org === null ? [] : [`ORG:${escapeText(org)}`]),
    ...phones.map((phone) => formatAddressLine('TEL', phone)),
    ...emails.map((email) => formatAddressLine('EMAIL', email)),
    'END:VCARD',
  ];
  return `${lines.join('\r\n')}\r\n`;
}
